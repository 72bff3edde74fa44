import type { ParkingSession } from '@city/contract';
import { permitDaysFor, withPermits, type Tariff } from '@city/domain';
import { useHome } from '../dashboard/index.ts';
import { useTariffs } from '../zones/index.ts';

/** Gives what a session's vehicle pays in its zone, permits included, or undefined until that is known. */
export function useSessionTariffs(): (session: ParkingSession) => Tariff | undefined {
  const tariffOf = useTariffs();
  const permits = useHome()?.permits;
  return (session) => {
    const tariff = tariffOf(session.zone.id);
    return tariff && withPermits(tariff, permitDaysFor(session, permits ?? [], session.startsAt));
  };
}
