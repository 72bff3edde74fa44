import type { ParkingSession } from '@city/contract';
import { isCorrectable } from '@city/domain';
import { useByServerClock } from '../../../api/index.ts';
import { useStoppedAt } from '../stops.ts';

export function useIsCorrectable(session: ParkingSession | undefined): boolean {
  const stoppedAt = useStoppedAt(session);
  return useByServerClock((now) => !!session && isCorrectable(session, now)) && !stoppedAt;
}
