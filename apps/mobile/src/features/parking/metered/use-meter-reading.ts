import type { ParkingSession } from '@city/contract';
import { addMinutes, readMeter, type Meter } from '@city/domain';
import { useByServerClock } from '../../../api/index.ts';

export type MeteredSession = ParkingSession & { meter: Meter };

export const isMetered = (session: ParkingSession): session is MeteredSession =>
  Boolean(session.meter);

/** The charge as of now, or as of the end. It renders again only when a half hour begins. */
export function useMeterReading({ meter, startsAt, endedAt }: MeteredSession) {
  const minutes = useByServerClock((now) => readMeter(meter, startsAt, endedAt ?? now).minutes);
  return readMeter(meter, startsAt, addMinutes(startsAt, minutes));
}
