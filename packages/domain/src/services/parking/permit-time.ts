import { addDays } from '../../basics/calendar.ts';
import { dubaiDate, type Instant } from '../../basics/time.ts';
import { isFreeAt, minuteAfter, spansFrom } from '../../places/paid-time.ts';
import type { Tariff } from '../../places/tariffs.ts';
import {
  isConcession,
  isPermitGranted,
  type PermitStatus,
  type PermitType,
  type Validity,
} from '../permits/rules.ts';

export const withPermits = (tariff: Tariff, permits: Validity[]): Tariff => ({
  ...tariff,
  freeDays: permits.map(({ validFrom, validTo }) => ({ firstDay: validFrom, lastDay: validTo })),
});

interface ListedPermit extends Record<keyof Validity | 'extendedTo' | 'vehicleId', string | null> {
  type: PermitType;
  status: PermitStatus;
  zone: { id: string } | null;
  awaitsRenewal: boolean;
}

/** Of a user's permits, the days that cover this vehicle in this zone. */
export const permitDaysFor = (
  { vehicleId, zone }: { vehicleId: string; zone: { id: string } },
  permits: ListedPermit[],
  now: Instant,
): Validity[] =>
  permits
    .filter((permit) => isPermitGranted(permit.status) && permit.vehicleId === vehicleId)
    .filter((permit) => isConcession(permit.type) || permit.zone?.id === zone.id)
    .flatMap(({ validFrom, validTo, extendedTo, awaitsRenewal }) => {
      // The wait for a renewal has no end yet, so it outlasts any stay.
      const lastDay = awaitsRenewal ? addDays(dubaiDate(now), 365) : (extendedTo ?? validTo);
      return validFrom && lastDay ? { validFrom, validTo: lastDay } : [];
    });

/** The end of the last minute of a stay that is free only because of a permit, if it has one. */
export function endOfPermitTime(tariff: Tariff, start: Instant, minutes: number) {
  if (!tariff.freeDays?.length) return undefined;
  const last = [...spansFrom(withPermits(tariff, []), start, minutes)]
    .filter(({ kind, from }) => kind !== 'free' && isFreeAt(tariff, minuteAfter(start, from)))
    .at(-1);
  return last && minuteAfter(start, last.to);
}
