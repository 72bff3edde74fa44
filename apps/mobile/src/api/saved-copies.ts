import { asFailure, serverNow } from '@city/client';
import type { UnknownAction } from '@reduxjs/toolkit';
import { defineCopy, defineRecord } from '../storage/index.ts';
import { api } from './api.ts';
import { connectionSlice } from './connection-slice.ts';
import type { Services } from './thunks.ts';

/** The part of RTK Query's lifecycle that is the same for every query. */
interface Lifecycle {
  dispatch: (action: UnknownAction) => unknown;
  getState: () => unknown;
  extra: unknown;
  requestId: string;
  queryFulfilled: PromiseLike<{ data: unknown }>;
  getCacheEntry: () => { data?: unknown; endpointName?: string; requestId?: string };
}

export const savedClockOffsetMs = defineRecord<number>('device', 'clock-offset');

/** When each restored answer was read, which RTK Query's cache has no place for. */
const restoredReadTimes = new WeakMap<object, number>();

/** By the device's clock. */
export const readTimeOf = (query: { data?: unknown; fulfilledTimeStamp?: number }) =>
  query.fulfilledTimeStamp ?? restoredReadTimes.get(query.data as object);

/** Typed as `object`, or a query would infer its argument and answer from it as unknown. */
const keepingCopy = (isShownAtOnce: boolean): object => ({
  async onQueryStarted(arg: unknown, lifecycle: Lifecycle): Promise<void> {
    const { dispatch, getState, getCacheEntry, queryFulfilled, requestId } = lifecycle;
    const { storage } = lifecycle.extra as Services;
    const { endpointName } = getCacheEntry();
    const copy = defineCopy(`${endpointName}/${JSON.stringify(arg ?? null)}`);
    // No longer so once the user has signed out.
    const isCurrent = () => getCacheEntry().requestId === requestId;
    const isEmpty = () => isCurrent() && getCacheEntry().data === undefined;

    async function restore() {
      const saved = isEmpty() && (await storage.read(copy));
      if (!saved || !isEmpty()) return;
      restoredReadTimes.set(saved.data as object, saved.readAtMs);
      const entry = { endpointName, arg, value: saved.data };
      dispatch(api.util.upsertQueryEntries([entry] as never, { keepRequestState: true }));
    }

    async function save({ data }: { data: unknown }) {
      if (!isCurrent()) return;
      await Promise.all([
        data ? storage.write(copy, { data, readAtMs: Date.now() }) : storage.remove(copy),
        storage.write(savedClockOffsetMs, serverNow(0).getTime()),
      ]);
    }

    const recover = ({ error }: { error: unknown }) =>
      asFailure(error).code === 'notFound' ? storage.remove(copy) : restore();

    const isOffline = connectionSlice.selectors.isOffline(getState() as never);
    // A full disk costs the copy, and must not cost the answer.
    await Promise.allSettled([
      isShownAtOnce || isOffline ? restore() : Promise.resolve(),
      queryFulfilled.then(save, recover),
    ]);
  },
});

/** Spread into a query: it shows its last answer at once, from a cold start too, and then refreshes. */
export const opensFromCopy = keepingCopy(true);

/** Spread into a query: it shows its last answer only when no new one can be had. */
export const fallsBackOnCopy = keepingCopy(false);
