import type { ParkingSession, ZoneSummary } from '@city/contract';
import {
  dubaiDate,
  durationsUpTo,
  endOfDubaiDay,
  endOfPermitTime,
  isFreeAt,
  minutesLeftToBuy,
  nextPaidMinute,
  pointsToEarn,
  priceStay,
  withPermits,
  type Instant,
  type Tariff,
  type Terms,
  type Validity,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { tariffIdOf, tariffOfZone, termsUnder } from '../zones/index.ts';

interface Circumstances {
  start: Instant;
  earnsPoints: boolean;
  /** Their days cost nothing. */
  permits: Validity[];
  /** For an extension: the session, with the terms that it began under. */
  session?: ParkingSession & { terms: Terms };
}

/** The zone's tariff since a session began, and the terms that price the session. */
export const readSessionTariff = (db: Database, sessionId: string) =>
  db
    .selectFrom('parking_sessions')
    .innerJoin('zones', 'zones.id', 'zone_id')
    .select((eb) => [
      tariffOfZone(eb.ref('starts_at'), tariffIdOf(eb.ref('tariff_version_id'))).as('tariff'),
      termsUnder(eb.ref('tariff_version_id')).as('terms'),
      'retired_at as retiredAt',
    ])
    .where('parking_sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow();

function whyFree(tariff: Tariff, start: Instant, permits: Validity[]) {
  const day = dubaiDate(start);
  const permit = permits.find(({ validFrom, validTo }) => validFrom <= day && day <= validTo);
  return permit
    ? { reason: 'permit' as const, until: endOfDubaiDay(permit.validTo).toISOString() }
    : { reason: 'freeHours' as const, until: nextPaidMinute(tariff, start) };
}

/** Quotes a stay that opens a session, or extends `session`. */
export function quoteStay<Stay extends { zone: ZoneSummary; durationMinutes: number }>(
  stay: Stay,
  zoneTariff: Tariff,
  { start, earnsPoints, permits, session }: Circumstances,
) {
  const { zone, durationMinutes } = stay;
  const availableMinutes = minutesLeftToBuy(zone.maxMinutes, session?.durationMinutes ?? 0);
  if (durationMinutes > availableMinutes)
    throw new Refusal('stayTooLong', { maxMinutes: zone.maxMinutes, availableMinutes });

  const tariff = withPermits(zoneTariff, permits);
  const { amountFils, stretches, capFils, versionId } = session
    ? priceStay(
        { ...tariff, versions: [session.terms] },
        session.startsAt,
        durationMinutes,
        session,
      )
    : priceStay(tariff, start, durationMinutes);
  const item = {
    ...stay,
    stretches,
    points: earnsPoints && amountFils > 0 ? pointsToEarn(amountFils, session) : 0,
    capFils: capFils ?? undefined,
    tariffVersionId: versionId ?? undefined,
    needsPermitUntil: endOfPermitTime(tariff, start, durationMinutes),
  };
  // Past the cap an extension costs nothing, yet in paid hours only the session covers the car.
  const needsSession = amountFils > 0 || (session && !isFreeAt(tariff, start, durationMinutes));
  return needsSession
    ? { amountFils, item }
    : { amountFils, item, nothingToPay: whyFree(tariff, start, permits) };
}

/** The price of one half hour from `start`, of two, and so on. */
export const feesByStep = (tariff: Tariff, start: Instant, limitMinutes: number) =>
  durationsUpTo(limitMinutes).map((minutes) => priceStay(tariff, start, minutes).amountFils);
