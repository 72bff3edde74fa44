import { addMs, DAY_MS } from '@city/domain';

/** A file that nothing uses is kept for a day, in case its form is still being filled in. */
export const sweepTime = (now: Date) => addMs(now, DAY_MS);
