import type { InputOf, ParkingSession } from '@city/contract';
import {
  addMinutes,
  isCorrectable,
  normaliseCode,
  parkingFeeFils,
  PAYMENT_HOLD_MINUTES,
  stretchesOf,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { correctSubject, listPaymentsFor } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { readZoneTariff } from '../zones/index.ts';
import { markExpired } from './end-sessions.ts';
import { readSession } from './read-sessions.ts';
import { withPermits, type StaySale } from './stays.ts';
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
    await checkPrice(tx, session, { userId, vehicleId, zoneId });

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
      .set({ vehicle_id: vehicleId, zone_id: zoneId })
      .where('id', '=', id)
      .execute();
    const corrected = await readSession(tx, userId, id, now);
    await correctSubject(tx, id, corrected.plate, zoneId);
    return corrected;
  });
}

/** Prices the very minutes that were bought for the new vehicle and zone, permits included. */
async function checkPrice(
  tx: Database,
  session: ParkingSession,
  { userId, vehicleId, zoneId }: Record<'userId' | 'vehicleId' | 'zoneId', string>,
): Promise<void> {
  const quotedFrom = addMinutes(session.startsAt, -PAYMENT_HOLD_MINUTES);
  const { zone, tariff } = await readZoneTariff(tx, zoneId, quotedFrom);
  if (session.durationMinutes > zone.maxMinutes)
    throw new Refusal('correctionTooLong', { maxMinutes: zone.maxMinutes });

  const permits = await selectPermitDays(tx, { vehicleId, zoneId, now: quotedFrom }).execute();
  const payments = (await listPaymentsFor(tx, userId, session.id)).filter(
    ({ refundReason }) => !refundReason,
  );
  const amountFils = payments.reduce((sum, { createdAt, item }) => {
    const { durationMinutes } = item as StaySale['item'];
    return (
      sum + parkingFeeFils(stretchesOf(withPermits(tariff, permits), createdAt, durationMinutes))
    );
  }, 0);
  const isOtherZone = zoneId !== session.zone.id;
  if (amountFils > session.feeFils || (isOtherZone && amountFils < session.feeFils))
    throw new Refusal('correctionPriceDiffers', { amountFils });
}

async function takeVehicle(tx: Database, userId: string, id: string, now: Date): Promise<void> {
  await readVehicle(tx, userId, id);
  refuseIfInUse(await readVehicleUse(tx, id, now));
  // A session of its own that has only just run out would still count as an overlap.
  await markExpired(tx, now).where('vehicle_id', '=', id).execute();
}
