import type { ZoneSummary } from '@city/contract';
import {
  addMinutes,
  hasPassed,
  minutesLeftToBuy,
  nextPaidMinute,
  parkingFeeFils,
  stretchesOf,
  type Instant,
  type Tariff,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Sale } from '../payments/index.ts';
import { readSession } from './read-sessions.ts';

/** A stay is the time that one payment buys: a session's start, or an extension of it. */
export type StaySale = Sale<'parking'> | Sale<'parkingExtension'>;

/** Quotes a stay that follows `paidMinutes` of the same session. */
export function priceStay<Stay extends { zone: ZoneSummary; durationMinutes: number }>(
  stay: Stay,
  tariff: Tariff,
  { start, paidMinutes }: { start: Instant; paidMinutes: number },
) {
  const { zone, durationMinutes } = stay;
  const availableMinutes = minutesLeftToBuy(zone.maxMinutes, paidMinutes);
  if (durationMinutes > availableMinutes)
    throw new Refusal('stayTooLong', { maxMinutes: zone.maxMinutes, availableMinutes });

  const stretches = stretchesOf(tariff, start, durationMinutes);
  const quote = { amountFils: parkingFeeFils(stretches), item: { ...stay, stretches } };
  if (quote.amountFils > 0) return quote;
  const until = nextPaidMinute(tariff, addMinutes(start, durationMinutes));
  return { ...quote, nothingToPay: { reason: 'freeHours' as const, until } };
}

/** The full time runs from the confirmation, however late that comes. */
export async function openSession(
  tx: Database,
  { userId, item, amountFils }: StaySale,
  now: Date,
): Promise<string> {
  const { id } = await tx
    .insertInto('parking_sessions')
    .values({
      user_id: userId,
      vehicle_id: item.vehicleId,
      zone_id: item.zone.id,
      starts_at: now,
      ends_at: addMinutes(now, item.durationMinutes),
      fee_fils: amountFils,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Takes back the refunded fee and as much of its time as is still to come. The past stays covered. */
export async function withdrawStay(
  tx: Database,
  sale: StaySale,
  sessionId: string,
  now: Date,
): Promise<boolean> {
  const session = await readSession(tx, sale.userId, sessionId, now);
  const shortenedEnd = addMinutes(session.endsAt, -sale.item.durationMinutes);
  const shortening = hasPassed(shortenedEnd, now)
    ? { status: 'ended' as const, ended_at: now }
    : { ends_at: shortenedEnd };
  await tx
    .updateTable('parking_sessions')
    .set({
      fee_fils: session.feeFils - sale.amountFils,
      ...(session.status === 'active' && shortening),
    })
    .where('id', '=', sessionId)
    .execute();
  return true;
}
