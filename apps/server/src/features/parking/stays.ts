import { randomUUIDv7 } from 'node:crypto';
import { addMinutes, hasPassed, pointsToTakeBack } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { closeGapLeftBy, listPaymentsFor, type Sale } from '../payments/index.ts';
import { recordPoints } from '../rewards/index.ts';
import { insertSession } from './purchase-statements.ts';
import { readSession } from './read-sessions.ts';

/** A stay is the time that one payment buys: a session's start, or an extension of it. */
export type StaySale = Sale<'parking'> | Sale<'parkingExtension'>;

/** The full time runs from the confirmation, however late that comes. */
export async function openSession(tx: Database, sale: StaySale, now: Date) {
  const { userId, item, amountFils } = sale;
  const id = randomUUIDv7();
  const covers = { from: now, until: addMinutes(now, item.durationMinutes) };
  await insertSession(tx, {
    id,
    user_id: userId,
    vehicle_id: item.vehicleId,
    zone_id: item.zone.id,
    tariff_version_id: item.tariffVersionId ?? null,
    starts_at: now,
    ends_at: covers.until,
    fee_fils: amountFils,
    points_earned: item.points,
  });
  await recordPoints(tx, sale, item.points, now);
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
  const paidUntilMs = (await listPaymentsFor(tx, sale.userId, sessionId))
    .filter(({ id, refundReason }) => id !== sale.lineId && !refundReason)
    .map(({ coveredUntil }) => Date.parse(coveredUntil ?? session.endsAt));
  const shortenedEnd = new Date(
    Math.min(
      addMinutes(session.endsAt, -sale.item.durationMinutes).getTime(),
      Math.max(0, ...paidUntilMs),
    ),
  );
  const shortening = hasPassed(shortenedEnd, now)
    ? { status: 'ended' as const, ended_at: now }
    : { ends_at: shortenedEnd };
  const points = pointsToTakeBack(session, {
    feeFils: sale.amountFils,
    pointsEarned: sale.item.points,
  });
  await tx
    .updateTable('parking_sessions')
    .set({
      fee_fils: session.feeFils - sale.amountFils,
      points_earned: session.pointsEarned - points,
      ...(session.status === 'active' && shortening),
    })
    .where('id', '=', sessionId)
    .execute();
  await recordPoints(tx, sale, -points, now);
  return true;
}
