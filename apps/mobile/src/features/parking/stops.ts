import { asFailure, isTransient } from '@city/client';
import type { ParkingSession } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import {
  api,
  serverNow,
  task,
  useAppDispatch,
  useRetryWhile,
  type Thunk,
} from '../../api/index.ts';
import { defineUnsent } from '../../storage/index.ts';
import { useSession } from '../auth/index.ts';

const SEND_AGAIN_MS = 3 * SECOND_MS;

interface Stop {
  id: string;
  tappedAt: string;
}

const recordOf = (userId: string, sessionId = '') =>
  defineUnsent<Stop>(userId, `stop.${sessionId}`);

const stopsApi = api.enhanceEndpoints({ addTagTypes: ['stops'] }).injectEndpoints({
  endpoints: (build) => ({
    unsentStops: build.query({
      ...task(({ storage }, userId: string) => storage.readUnsent(recordOf(userId))),
      providesTags: ['stops'],
    }),
    keepStop: build.mutation({
      ...task(async ({ storage }, { userId, ...stop }: Stop & { userId: string }) => {
        await storage.write(recordOf(userId, stop.id), stop);
        return stop;
      }),
      invalidatesTags: ['stops'],
    }),
  }),
});

export function useUnsentStops() {
  const userId = useSession().profile?.id;
  return stopsApi.useUnsentStopsQuery(userId ?? skipToken, { refetchOnMountOrArgChange: false })
    .data;
}

/** When the driver ended the session, for as long as the server has not confirmed it. */
export const useStoppedAt = (session: ParkingSession | undefined) =>
  useUnsentStops()?.find(({ id }) => id === session?.id)?.tappedAt;

/**
 * Ends a session of either kind. The request is stored first and sent from there, so that it
 * outlasts a lost signal, a lost reply and a restart.
 */
export function useStop({ id }: ParkingSession) {
  const userId = useSession().profile?.id;
  const [keep, request] = stopsApi.useKeepStopMutation();
  return {
    request,
    stop: () => userId && keep({ userId, id, tappedAt: serverNow().toISOString() }),
  };
}

const sendStop =
  (userId: string, { id, tappedAt }: Stop): Thunk =>
  async (dispatch, _getState, { client, storage }) => {
    await client.call('POST /v1/parking/sessions/:id/stop', { params: { id }, body: { tappedAt } });
    dispatch(stopsApi.util.invalidateTags(['payments']));
    // Until the screens have read the session again, only the record says that it has stopped.
    const reads = await Promise.all(dispatch(stopsApi.util.getRunningQueriesThunk()));
    if (reads.some(({ error }) => error && isTransient(asFailure(error)))) return;
    await storage.remove(recordOf(userId, id));
    dispatch(stopsApi.util.invalidateTags(['stops']));
  };

export function useSendStops(): void {
  const dispatch = useAppDispatch();
  const userId = useSession().profile?.id ?? '';
  const stops = useUnsentStops() ?? [];
  useRetryWhile(stops.length > 0, SEND_AGAIN_MS, () =>
    Promise.allSettled(stops.map((stop) => dispatch(sendStop(userId, stop)))),
  );
}
