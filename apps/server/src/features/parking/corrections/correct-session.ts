import { isDeepStrictEqual } from 'node:util';
import type { CorrectionPlan, InputOf, ParkingSession } from '@city/contract';
import { addMinutes, pointsToTakeBack } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { inUserTransaction } from '../../../platform/database/locks.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { correctSubject, listPaymentsFor, refundPartOf } from '../../payments/index.ts';
import { recordPoints } from '../../rewards/index.ts';
import { markExpired } from '../end-sessions.ts';
import { chargeMeter, nextMeterEvent } from '../metered/run-meters.ts';
import { readSession } from '../read-sessions.ts';
import { updateSession } from '../update-session.ts';
import { planCorrection, readWanted } from './plan-correction.ts';

type Destination = Pick<CorrectionPlan, 'zone' | 'plate' | 'vehicleId' | 'durationMinutes'> & {
  tariffVersionId?: number;
  needsPermitUntil?: string;
  isRefunding?: boolean;
};

/** Moves the cover and the receipts' facts. The money is the caller's to move. */
export async function moveSession(
  tx: Database,
  session: ParkingSession,
  to: Destination,
  now: Date,
) {
  // A session of the other vehicle that has only just run out would still count as an overlap.
  await markExpired(tx, now).where('vehicle_id', '=', to.vehicleId).execute();
  await tx
    .insertInto('parking_corrections')
    .values({
      session_id: session.id,
      former_vehicle_id: session.vehicleId,
      former_zone_id: session.zone.id,
      corrected_at: now,
      was_refunding: to.isRefunding ?? false,
    })
    .execute();
  const endsAt = to.durationMinutes > 0 ? addMinutes(session.startsAt, to.durationMinutes) : now;
  await updateSession(tx, session.id, {
    vehicle_id: to.vehicleId,
    zone_id: to.zone.id,
    tariff_version_id: to.tariffVersionId ?? null,
    needs_permit_until: to.needsPermitUntil ?? null,
    ...(to.durationMinutes > 0 ? { ends_at: endsAt } : { status: 'ended', ended_at: now }),
  });
  await correctSubject(tx, session.id, to.plate, to.zone.id, endsAt);
  return endsAt;
}

async function refundDifference(
  tx: Database,
  userId: string,
  session: ParkingSession,
  amountFils: number,
  now: Date,
) {
  const feeFils = await refundPartOf(
    tx,
    { userId, id: session.id },
    { amountFils, reason: 'corrected' },
    now,
  );
  const points = pointsToTakeBack(session, { feeFils, pointsEarned: 0 });
  await updateSession(tx, session.id, {
    fee_fils: session.feeFils - feeFils,
    points_earned: session.pointsEarned - points,
  });
  const [latest] = await listPaymentsFor(tx, userId, session.id);
  await recordPoints(tx, { userId, lineId: found(latest).id }, -points, now);
}

/** Asking for what the session already has changes nothing, so a repeated request does no harm. */
export function correctSession(
  { db, clock }: Context,
  { userId, id }: OwnedKey,
  { refundFils = 0, ...wanted }: InputOf<'POST /v1/parking/sessions/:id/correct'>['body'],
): Promise<ParkingSession> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const session = await readSession(tx, userId, id, now);
    if (isDeepStrictEqual(readWanted(session, wanted), readWanted(session, {}))) return session;

    const { plan, ...rest } = await planCorrection(tx, userId, session, wanted, now);
    if (-plan.differenceFils < refundFils)
      throw new Refusal('correctionPriceDiffers', { amountFils: plan.priceFils });

    const endsAt = await moveSession(tx, session, { ...plan, ...rest }, now);
    if (plan.differenceFils < 0)
      await refundDifference(tx, userId, session, -plan.differenceFils, now);
    if (plan.meter) {
      await updateSession(tx, id, {
        meter: plan.meter,
        meter_due_at: nextMeterEvent({ ...session, endsAt }, now),
      });
      if (plan.durationMinutes === 0) await chargeMeter(tx, { userId, id }, now);
    }
    return readSession(tx, userId, id, now);
  });
}
