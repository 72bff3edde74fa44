import { SECOND_MS } from '@city/domain';
import { api } from './api.ts';
import type { Thunk } from './thunks.ts';

/** What may be out of date stands unremarked for this long. */
export const SLOW_MS = 2 * SECOND_MS;

/** Waits for the reads that a payment has set off, or until `Loaded` would say that they are slow. */
export const catchUpWithPayment: Thunk = async (dispatch, getState) => {
  const outdated = api.util.selectInvalidatedBy(getState() as never, ['payments']);
  const reads = dispatch(api.util.getRunningQueriesThunk()).filter((read) =>
    outdated.some(({ queryCacheKey }) => queryCacheKey === read.queryCacheKey),
  );
  await Promise.race([
    Promise.all(reads),
    new Promise((giveUp) => setTimeout(() => giveUp(undefined), SLOW_MS)),
  ]);
};
