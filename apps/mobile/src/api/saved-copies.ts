import { asFailure, serverNow } from '@city/client';
import { DAY_MS } from '@city/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query/react';
import { defineCopy, defineRecord, type Copy, type Storage } from '../storage/index.ts';
import { api } from './api.ts';
import { connectionSlice } from './connection-slice.ts';
import { hasWrittenSince } from './last-write.ts';
import type { Services } from './thunks.ts';

const SAVED_PAGES = 20;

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

/** The ETag that each answer came with, where its query notes one. */
export const etags = new WeakMap<object, string | undefined>();

const copyOf = (endpointName?: string, arg?: unknown) =>
  defineCopy(`${endpointName}/${JSON.stringify(arg ?? null)}`);

/** Frozen at the top, or the store would freeze each corner of each zone in turn. */
export function prepareForStore(answer: object, etag?: string): object {
  etags.set(answer, etag);
  return Object.freeze(answer);
}

const openReads = new Map<string, Promise<Copy | undefined>>();

/** Those who ask together share one reading, since a copy can run to megabytes. */
export async function readCopy(storage: Storage, endpointName?: string, arg?: unknown) {
  const copy = copyOf(endpointName, arg);
  const reading = openReads.get(copy.key) ?? storage.read(copy).catch(() => undefined);
  openReads.set(copy.key, reading);
  const saved = await reading;
  openReads.delete(copy.key);
  if (saved)
    restoredReadTimes.set(prepareForStore(saved.data as object, saved.etag), saved.readAtMs);
  return saved;
}

/** An unchanged copy is written again only to renew its date, and once a day is enough for that. */
const isRecentCopy = (data: unknown) => Date.now() - (readTimeOf({ data }) ?? 0) < DAY_MS;

/** A list's copy is written again with each page, and so must stay small. */
function savedPartOf(data: object) {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown, unknown>;
  return { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) };
}

/** Finds this query's answer inside the saved answers of others, which are given by name. */
type PartOf = Record<string, (whole: never, arg: never) => object | undefined>;

/** For a query of one record by its id, where a list's rows are whole records. */
export const rowOf =
  <Whole>(rowsOf: (whole: Whole) => { id: string }[]) =>
  (whole: Whole, { params }: { params: { id: string } }) =>
    rowsOf(whole).find(({ id }) => id === params.id);

type Endpoints = Record<
  string,
  {
    select(): (state: unknown) => {
      data?: object;
      isSuccess: boolean;
      startedTimeStamp?: number;
      fulfilledTimeStamp?: number;
    };
  }
>;

/** What the store holds for a query that takes no argument. */
export const heldQuery = (state: unknown, name: string) =>
  (api.endpoints as Endpoints)[name]?.select()(state);

/** A part of an answer that the server has just given, which is as good as asking again. */
function findFreshPart(state: unknown, partOf: PartOf, arg: unknown) {
  for (const [other, pick] of Object.entries(partOf)) {
    const {
      data,
      isSuccess,
      startedTimeStamp = 0,
      fulfilledTimeStamp,
    } = heldQuery(state, other) ?? {};
    if (hasWrittenSince(state, startedTimeStamp)) continue;
    const part = isSuccess && fulfilledTimeStamp && pick(data as never, arg as never);
    if (!part) continue;
    restoredReadTimes.set(prepareForStore(part), fulfilledTimeStamp);
    return part;
  }
  return undefined;
}

async function readLatestCopy(storage: Storage, partOf: PartOf, name?: string, arg?: unknown) {
  let latest = await readCopy(storage, name, arg);
  for (const [other, pick] of Object.entries(partOf)) {
    const whole = await readCopy(storage, other);
    const part = whole && pick(whole.data as never, arg as never);
    if (!part || whole.readAtMs <= (latest?.readAtMs ?? 0)) continue;
    latest = { data: part, readAtMs: whole.readAtMs };
    restoredReadTimes.set(prepareForStore(part), whole.readAtMs);
  }
  return latest;
}

type ShownAtOnce = 'always' | 'untilWrite' | 'never';

/** Typed as `object`, or a query would infer its argument and answer from it as unknown. */
const keepingCopy = (shownAtOnce: ShownAtOnce, partOf: PartOf = {}): object => ({
  async onQueryStarted(arg: unknown, lifecycle: Lifecycle): Promise<void> {
    const { dispatch, getState, getCacheEntry, queryFulfilled, requestId } = lifecycle;
    const { storage } = lifecycle.extra as Services;
    const { endpointName, data: previous } = getCacheEntry();
    const copy = copyOf(endpointName, arg);
    // No longer so once the user has signed out.
    const isCurrent = () => getCacheEntry().requestId === requestId;
    const isEmpty = () => isCurrent() && getCacheEntry().data === undefined;

    function show(value: unknown) {
      if (!value || !isEmpty()) return;
      const entry = { endpointName, arg, value };
      dispatch(api.util.upsertQueryEntries([entry] as never, { keepRequestState: true }));
    }

    async function restore({ evenIfOutdated = true } = {}) {
      const saved = isEmpty() && (await readLatestCopy(storage, partOf, endpointName, arg));
      if (saved && (evenIfOutdated || !hasWrittenSince(getState(), saved.readAtMs)))
        show(saved.data);
    }

    async function save({ data }: { data: unknown }) {
      if (!isCurrent() || data === previous || isRecentCopy(data)) return;
      const etag = etags.get(data as object);
      await Promise.all([
        data
          ? storage.write(copy, { data: savedPartOf(data), etag, readAtMs: Date.now() })
          : storage.remove(copy),
        storage.write(savedClockOffsetMs, serverNow(0).getTime()),
      ]);
    }

    const recover = ({ error }: { error: unknown }) =>
      asFailure(error).code === 'notFound' ? storage.remove(copy) : restore();

    const isOffline = connectionSlice.selectors.isOffline(getState() as never);
    if (!isOffline) show(findFreshPart(getState(), partOf, arg));
    // A full disk costs the copy, and must not cost the answer.
    await Promise.allSettled([
      isOffline || shownAtOnce !== 'never'
        ? restore({ evenIfOutdated: isOffline || shownAtOnce === 'always' })
        : Promise.resolve(),
      queryFulfilled.then(save, recover),
    ]);
  },
});

/** Spread into a query: it shows its last answer at once, from a cold start too, and then refreshes. */
export const opensFromCopy = (partOf?: PartOf) => keepingCopy('always', partOf);

/** The same, but not from a copy that is older than the user's own last change, which it could deny. */
export const opensFromCopyUntilWrite = (partOf?: PartOf) => keepingCopy('untilWrite', partOf);

/** Spread into a query: it shows its last answer only when no new one can be had. */
export const fallsBackOnCopy = (partOf?: PartOf) => keepingCopy('never', partOf);
