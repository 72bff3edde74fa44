/** Repeats the tests in the second language, on the second phone, and for every route and product. */
export const RUNS_SWEEPS = Boolean(process.env.SWEEPS);
