import { randomUUIDv7 } from 'node:crypto';
import { addMinutes, hasPassed, pointsToTakeBack, sum } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { found } from '../../platform/refusal.ts';
import { closeGapLeftBy, listPaymentsFor, type Sale } from '../payments/index.ts';
import { recordPoints } from '../rewards/index.ts';
import { insertSession } from './purchase-statements.ts';
import { readSession } from './read-sessions.ts';
import { updateSession } from './update-session.ts';

/** A stay is the time that one payment buys: a session's start, or an extension of it. */
export type StaySale =
  Sale<'parking'> | Sale<'parkingExtension'> | Sale<'meteredParking'> | Sale<'parkingCorrection'>;

/** The full time runs from the confirmation, however late that comes. */
export async function openSession(tx: Database, sale: StaySale, now: Date) {
  const { userId, item, amountFils } = sale;
  const id = randomUUIDv7();
  const covers = { from: now, until: addMinutes(now, item.durationMinutes) };
  const session = {
    id,
    user_id: userId,
    vehicle_id: item.vehicleId,
    zone_id: item.zone.id,
    tariff_version_id: item.tariffVersionId ?? null,
    needs_permit_until: item.needsPermitUntil ?? null,
    starts_at: now,
    ends_at: covers.until,
    fee_fils: amountFils,
    points_earned: item.points,
  };
  await Promise.all([insertSession(tx, session), recordPoints(tx, sale, item.points, now)]);
  return { id, covers };
}

/** Takes back the refunded fee and as much of its time as is still to come. The past stays covered. */
export async function withdrawStay(
  tx: Database,
  sale: StaySale,
  sessionId: string,
  now: Date,
): Promise<boolean> {
  const session = await readSession(tx, sale.userId, sessionId, now);
  if (session.status === 'active') await closeGapLeftBy(tx, sale.lineId);
  // Time that was added at no charge, past a cap, goes with the payment before it.
  const payments = await listPaymentsFor(tx, sale.userId, sessionId);
  const paidUntilMs = payments
    .filter(({ id, refundReason }) => id !== sale.lineId && !refundReason)
    .map(({ coveredUntil }) => Date.parse(coveredUntil ?? session.endsAt));
  // A correction's payment bought another place, and no time.
  const boughtMinutes = sale.item.product === 'parkingCorrection' ? 0 : sale.item.durationMinutes;
  const shortenedEnd = new Date(
    Math.min(addMinutes(session.endsAt, -boughtMinutes).getTime(), Math.max(0, ...paidUntilMs)),
  );
  const shortening = hasPassed(shortenedEnd, now)
    ? { status: 'ended' as const, ended_at: now }
    : { ends_at: shortenedEnd };
  const { refunds } = found(payments.find(({ id }) => id === sale.lineId));
  // Only a part that staff have returned is still counted in the fee.
  const feeFils =
    sale.amountFils -
    sum(refunds.filter(({ reason }) => reason !== 'reduced').map(({ amountFils }) => amountFils));
  const points = pointsToTakeBack(session, { feeFils, pointsEarned: sale.item.points });
  await updateSession(tx, sessionId, {
    fee_fils: session.feeFils - feeFils,
    points_earned: session.pointsEarned - points,
    ...(session.status === 'active' && shortening),
  });
  await recordPoints(tx, sale, -points, now);
  return true;
}
