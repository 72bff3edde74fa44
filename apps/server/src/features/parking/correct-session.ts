import type { InputOf, ParkingSession } from '@city/contract';
import {
  addMinutes,
  dubaiDate,
  isCorrectable,
  normaliseCode,
  PAYMENT_HOLD_MINUTES,
  priceStay,
  termsOn,
  type Tariff,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { correctSubject } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { readZoneTariff } from '../zones/index.ts';
import { markExpired } from './end-sessions.ts';
import { readSessionTariff, withPermits } from './quote-stay.ts';
import { readSession } from './read-sessions.ts';
import { readVehicleUse, refuseIfInUse } from './vehicle-holds.ts';

/** Asking for what the session already has changes nothing, so a repeated request does no harm. */
export function correctSession(
  { db, clock }: Context,
  userId: string,
  id: string,
  wanted: InputOf<'POST /v1/parking/sessions/:id/correct'>['body'],
): Promise<ParkingSession> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const session = await readSession(tx, userId, id, now);
    const vehicleId = wanted.vehicleId?.toLowerCase() ?? session.vehicleId;
    const zoneId = normaliseCode(wanted.zoneId ?? session.zone.id);
    if (vehicleId === session.vehicleId && zoneId === session.zone.id) return session;

    if (!isCorrectable(session, now)) throw new Refusal('correctionClosed');
    // An extension under way was priced for the plate and zone as they are.
    refuseIfInUse({ ...(await readVehicleUse(tx, session.vehicleId, now)), sessionId: null });
    if (vehicleId !== session.vehicleId) await takeVehicle(tx, userId, vehicleId, now);
    const versionId = await checkPrice(tx, session, { vehicleId, zoneId });

    await tx
      .insertInto('parking_corrections')
      .values({
        session_id: id,
        former_vehicle_id: session.vehicleId,
        former_zone_id: session.zone.id,
        corrected_at: now,
      })
      .execute();
    await tx
      .updateTable('parking_sessions')
      .set({ vehicle_id: vehicleId, zone_id: zoneId, tariff_version_id: versionId })
      .where('id', '=', id)
      .execute();
    const corrected = await readSession(tx, userId, id, now);
    await correctSubject(tx, id, corrected.plate, zoneId);
    return corrected;
  });
}

/** Prices the session for the new vehicle and zone, and gives the version that then applies. */
async function checkPrice(
  tx: Database,
  session: ParkingSession,
  wanted: Record<'vehicleId' | 'zoneId', string>,
): Promise<number | null> {
  const { startsAt, durationMinutes, feeFils } = session;
  const quotedFrom = addMinutes(startsAt, -PAYMENT_HOLD_MINUTES);
  const { zone, tariff } = await readZoneTariff(tx, wanted.zoneId, quotedFrom);
  const begun = await readSessionTariff(tx, session.id);
  const isOtherZone = zone.id !== session.zone.id;
  const terms = isOtherZone ? termsOn(tariff, dubaiDate(startsAt)) : begun.terms;
  if (durationMinutes > terms.maxMinutes)
    throw new Refusal('correctionTooLong', { maxMinutes: terms.maxMinutes });

  const permits = await selectPermitDays(tx, { ...wanted, now: quotedFrom }).execute();
  const priceUnder = (one: Tariff, minutesEarlier = 0) =>
    priceStay(withPermits(one, permits), addMinutes(startsAt, -minutesEarlier), durationMinutes)
      .amountFils;
  const corrected = { ...tariff, versions: [terms] };
  const amountFils = priceUnder(corrected);
  // The fee was quoted in one of the minutes before its payment was confirmed.
  const quotes = Array.from({ length: PAYMENT_HOLD_MINUTES + 1 }, (_, earlier) =>
    priceUnder(corrected, earlier),
  );
  const isAlike = [feeFils, priceUnder({ ...begun.tariff, versions: [begun.terms] })].includes(
    amountFils,
  );
  if (!isAlike || feeFils < Math.min(...quotes))
    throw new Refusal('correctionPriceDiffers', { amountFils });
  return terms.versionId;
}

async function takeVehicle(tx: Database, userId: string, id: string, now: Date): Promise<void> {
  await readVehicle(tx, userId, id);
  refuseIfInUse(await readVehicleUse(tx, id, now));
  // A session of its own that has only just run out would still count as an overlap.
  await markExpired(tx, now).where('vehicle_id', '=', id).execute();
}
