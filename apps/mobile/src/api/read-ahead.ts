import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { Copy } from '../storage/index.ts';
import { useIsOffline } from './connection-slice.ts';
import { readCopy, readTimeOf } from './saved-copies.ts';
import { useAppDispatch, type AppDispatch, type Services } from './thunks.ts';

/** Leaves a weak connection, and the limit on requests, to what the user is doing. */
const PAUSE_MS = 250;

interface Endpoint<Argument, Answer> {
  name: string;
  initiate(
    argument: Argument,
    options: { subscribe: false; forceRefetch: true },
  ): ThunkAction<PromiseLike<{ data?: Answer }>, never, Services, UnknownAction>;
}

/** Saves answers whose screens were never opened, so that they open with no signal. */
function createReader(dispatch: AppDispatch, signal: AbortSignal, changedAtMs: number) {
  async function read<Argument, Answer>(
    endpoint: Endpoint<Argument, Answer>,
    argument: Argument,
    isCurrent: (copy: Copy) => boolean,
  ) {
    const copy = await dispatch((_dispatch, _getState, { storage }) =>
      readCopy(storage, endpoint.name, argument),
    );
    if (signal.aborted) return undefined;
    if (copy && isCurrent(copy)) return copy.data as Answer;
    const { data } = await dispatch(
      endpoint.initiate(argument, { subscribe: false, forceRefetch: true }),
    );
    await new Promise((resume) => setTimeout(() => resume(undefined), PAUSE_MS));
    return data;
  }

  return {
    /** Unless it was saved after the change that prompted this. */
    list: <Answer>(endpoint: Endpoint<void, Answer>) =>
      read(endpoint, undefined, ({ readAtMs }) => readAtMs >= changedAtMs),

    /** The record behind each row, unless its copy agrees with the row. */
    async records(
      endpoint: Endpoint<{ params: { id: string } }, unknown>,
      rows: { id: string }[] = [],
    ) {
      for (const row of rows) {
        const agrees = ({ data }: Copy) =>
          JSON.stringify({ ...(data as object), ...row }) === JSON.stringify(data);
        await read(endpoint, { params: { id: row.id } }, agrees);
      }
    },
  };
}

export type ReadAhead<Shown> = (
  read: ReturnType<typeof createReader>,
  shown: Shown,
) => Promise<unknown>;

/** Runs `work` whenever the server's answer to a query has changed. */
export function useReadAhead<Shown>(
  query: { data?: Shown; fulfilledTimeStamp?: number },
  work: ReadAhead<Shown>,
): void {
  const dispatch = useAppDispatch();
  const shown = !useIsOffline() && query.fulfilledTimeStamp ? query.data : undefined;
  const run = useEffectEvent(work);

  useEffect(() => {
    if (!shown) return undefined;
    const stop = new AbortController();
    void run(createReader(dispatch, stop.signal, readTimeOf({ data: shown }) ?? Date.now()), shown);
    return () => stop.abort();
  }, [shown, dispatch]);
}
