import type { ParkingSession } from '@city/contract';
import { sessionStatus, type SessionStatus } from '@city/domain';
import { useEffect } from 'react';
import { api, isServerTimeKnown, useAppDispatch, useByServerClock } from '../../api/index.ts';

/**
 * Turns to expired at the second that time runs out, with or without a connection, but never on a
 * guess at the time. The server is asked then, in case another phone has extended it.
 */
export function useSessionStatus(session: ParkingSession): SessionStatus {
  const dispatch = useAppDispatch();
  const status = useByServerClock((now) =>
    isServerTimeKnown() ? sessionStatus(session, now) : session.status,
  );
  const hasRunOut = status !== session.status;
  useEffect(() => {
    if (hasRunOut) dispatch(api.util.invalidateTags(['home']));
  }, [hasRunOut, dispatch]);
  return status;
}
