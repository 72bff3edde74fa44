import type { CorrectionPlan, ParkingSession } from '@city/contract';
import {
  addMinutes,
  dubaiDate,
  endOfPermitTime,
  isCorrectable,
  normaliseCode,
  PAYMENT_HOLD_MINUTES,
  priceCorrection,
  priceStay,
  startOfDubaiDay,
  termsOn,
  withPermits,
  type Plate,
  type Tariff,
} from '@city/domain';
import { range } from 'd3-array';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { selectPermitDays } from '../../permits/index.ts';
import { anyVehicleOf, anyVehicleWith, readVehicle } from '../../vehicles/index.ts';
import { readZoneTariff } from '../../zones/index.ts';
import { lastReliedOn } from '../last-relied-on.ts';
import { readSessionTariff } from '../quote-stay.ts';
import { readSession } from '../read-sessions.ts';
import { readVehicleUse, refuseIfInUse } from '../vehicle-holds.ts';

const REFUNDING_CORRECTIONS_A_DAY = 2;

export type Wanted = Partial<Record<'vehicleId' | 'zoneId', string>>;

export const readWanted = (session: ParkingSession, wanted: Wanted) => ({
  vehicleId: wanted.vehicleId?.toLowerCase() ?? session.vehicleId,
  zoneId: normaliseCode(wanted.zoneId ?? session.zone.id),
});

/** The session's tariff as it was bought and as it would become, each with its vehicle's permits. */
async function readTariffs(db: Database, session: ParkingSession, wanted: Required<Wanted>) {
  const start = new Date(session.startsAt);
  const begun = await readSessionTariff(db, session.id);
  const place =
    wanted.zoneId === session.zone.id ? undefined : await readZoneTariff(db, wanted.zoneId, start);
  const moved = place
    ? { tariff: place.tariff, terms: termsOn(place.tariff, dubaiDate(start)) }
    : begun;
  const pricing = async ({ tariff, terms }: typeof moved, key: Required<Wanted>) =>
    withPermits(
      { ...tariff, versions: [terms] },
      await selectPermitDays(db, { ...key, now: start }).execute(),
    );
  return {
    zone: place?.zone ?? session.zone,
    terms: moved.terms,
    former: await pricing(begun, readWanted(session, {})),
    corrected: await pricing(moved, wanted),
  };
}

async function hasSpentRefunds(db: Database, userId: string, plate: Plate, now: Date) {
  const countFor = (anyVehicleId: Expression<string>) =>
    db
      .selectFrom('parking_corrections')
      .select(db.fn.countAll().as('count'))
      .where('former_vehicle_id', '=', anyVehicleId)
      .where('corrected_at', '>=', startOfDubaiDay(dubaiDate(now)))
      .where('was_refunding', '=', true);

  const { most } = await db
    .selectNoFrom(
      sql<number>`greatest(${countFor(anyVehicleOf(userId))}, ${countFor(anyVehicleWith(plate))})`.as(
        'most',
      ),
    )
    .executeTakeFirstOrThrow();
  return most >= REFUNDING_CORRECTIONS_A_DAY;
}

/** Checks that a session may move, and prices it in full for the new vehicle and zone. */
export async function planCorrection(
  db: Database,
  userId: string,
  session: ParkingSession,
  typed: Wanted,
  now: Date,
) {
  const wanted = readWanted(session, typed);
  const { plate } = await readVehicle(db, userId, wanted.vehicleId);
  if (!isCorrectable(session, now)) throw new Refusal('correctionClosed');
  // An extension under way was priced for the plate and zone as they are.
  refuseIfInUse({ ...(await readVehicleUse(db, session.vehicleId, now)), sessionId: null });
  if (wanted.vehicleId !== session.vehicleId)
    refuseIfInUse(await readVehicleUse(db, wanted.vehicleId, now));

  const { zone, terms, former, corrected } = await readTariffs(db, session, wanted);
  const priceUnder = (tariff: Tariff) => (minutes: number) =>
    priceStay(tariff, session.startsAt, minutes).amountFils;
  // The fee was quoted in one of the minutes before its payment was confirmed.
  const isFeeExplained = range(PAYMENT_HOLD_MINUTES + 1).some(
    (earlier) =>
      priceStay(former, addMinutes(session.startsAt, -earlier), session.durationMinutes)
        .amountFils <= session.feeFils,
  );
  const { isRefunding, ...money } = priceCorrection(session, {
    isFeeExplained,
    formerPriceOf: priceUnder(former),
    priceOf: priceUnder(corrected),
    maxMinutes: terms.maxMinutes,
    wasChecked: (await lastReliedOn(db, session, now)) !== undefined,
    hasSpentRefunds: await hasSpentRefunds(db, userId, session.plate, now),
  });
  const plan: CorrectionPlan = { zone, plate, vehicleId: wanted.vehicleId, ...money };
  return {
    plan,
    isRefunding,
    tariffVersionId: terms.versionId ?? undefined,
    needsPermitUntil: endOfPermitTime(corrected, session.startsAt, plan.durationMinutes),
  };
}

export async function previewCorrection(
  { db, clock }: Context,
  { userId, id }: OwnedKey,
  wanted: Wanted,
) {
  const now = clock.now();
  return (await planCorrection(db, userId, await readSession(db, userId, id, now), wanted, now))
    .plan;
}
