/** Repeats checks in the second language, on the second phone, and for every route, state and field. */
export const RUNS_SWEEPS = Boolean(process.env.SWEEPS);
