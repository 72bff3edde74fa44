import type { BookingSummary } from '@city/contract';
import {
  bookingAsOf,
  endOfDubaiDay,
  hasCheckInOpened,
  normaliseCode,
  startOfDubaiDay,
} from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { paymentFacts } from '../payments/index.ts';
import { endBooking } from './cancel-booking.ts';
import { selectSummaries } from './read-bookings.ts';

/** It holds no codes, so a pass can be checked in only by someone who is shown it. */
export async function listCentreDay(
  { db, clock }: Context,
  centreId: string,
  day: string,
): Promise<BookingSummary[]> {
  const bookings = await selectSummaries(db)
    .where('centre_id', '=', centreId)
    .where('slot', '>=', startOfDubaiDay(day))
    .where('slot', '<', endOfDubaiDay(day))
    .where('status', '<>', sql.lit('cancelled' as const))
    .orderBy('test_bookings.slot')
    .orderBy('lane')
    .execute();
  return bookings.map((booking) => bookingAsOf(booking, clock.now()));
}

export function checkIn(
  { db, clock }: Context,
  { staffId, centreId, code }: Record<'staffId' | 'centreId' | 'code', string>,
): Promise<BookingSummary> {
  return db.transaction().execute(async (tx) => {
    const now = clock.now();
    const { subject, ...booking } = await selectSummaries(tx)
      .innerJoin(paymentFacts(tx), 'payment.id', 'test_bookings.id')
      .select('payment.receiptRef as subject')
      .where('qr_code', '=', normaliseCode(code))
      .forUpdate('test_bookings')
      .executeTakeFirstOrThrow(() => new Refusal('unknownPass'));
    const { status, centre, slot } = bookingAsOf(booking, now);
    if (status !== 'booked') throw new Refusal('passSpent', { status });
    if (centre.id !== centreId || !hasCheckInOpened(slot, now))
      throw new Refusal('passNotDueHere', { centre: centre.name, slot });

    await endBooking(tx, booking.id, 'done');
    // By its receipt and not its plate, since the log outlives a deleted account.
    await audit(tx, { staffId, now, action: 'testCheckedIn', subject, details: centre.name });
    return { ...booking, status: 'done' };
  });
}
