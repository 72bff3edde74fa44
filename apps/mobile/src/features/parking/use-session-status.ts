import type { ParkingSession } from '@city/contract';
import { sessionStatus, type SessionStatus } from '@city/domain';
import { useByServerClock } from '../../api/index.ts';

/** Turns to expired at the second that time runs out, with or without a connection. */
export function useSessionStatus(session: ParkingSession): SessionStatus {
  return useByServerClock((now) => sessionStatus(session, now));
}
