import type { BookingSummary, TestBooking } from '@city/contract';
import { canCancelTest, formats, isSlotOf, linkTo } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/index.ts';
import { refundWithdrawn } from '../payments/index.ts';
import { isRecordedBooked, readBooking, selectSummaries } from './read-bookings.ts';

const apology = ({ centre: { name }, slot }: BookingSummary) => ({
  en: {
    title: 'Your vehicle test is cancelled',
    body: `${name.en} will be closed on ${formats.en.dateTime(slot)}. We are refunding the fee. Please book another time.`,
  },
  ar: {
    title: 'أُلغي موعد الفحص الفني',
    body: `سيكون ${name.ar} مغلقًا في ${formats.ar.dateTime(slot)}. سنعيد الرسوم إليك، ويرجى حجز موعد آخر.`,
  },
});

/** False, changing nothing, unless it was still booked. */
export async function endBooking(
  tx: Database,
  id: string,
  status: 'cancelled' | 'done',
): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('test_bookings')
    .set({ status })
    .where('id', '=', id)
    .where(isRecordedBooked)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function cancelBooking({ db, clock }: Context, key: OwnedKey): Promise<TestBooking> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    const booking = await readBooking(tx, key, now);
    if (booking.status === 'cancelled') return booking;
    if (!canCancelTest(booking.slot, now) || !(await endBooking(tx, key.id, 'cancelled')))
      throw new Refusal('cancellationClosed');
    await refundWithdrawn(tx, key.id, now);
    return { ...booking, status: 'cancelled' };
  });
}

/** New hours, a closure or a removal can take away a slot that is already sold. */
export async function cancelStrandedBookings({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const coming = await selectSummaries(db)
    .select(['test_bookings.user_id as userId', 'schedule', 'closures', 'locations.removed_at'])
    .where(isRecordedBooked)
    .where('slot', '>', now)
    .execute();

  for (const booking of coming.filter((one) => one.removed_at || !isSlotOf(one, one.slot))) {
    const { id, userId, vehicleId } = booking;
    await inUserTransaction(db, userId, async (tx) => {
      if (!(await endBooking(tx, id, 'cancelled'))) return;
      await refundWithdrawn(tx, id, now);
      const link = linkTo('/vehicle-tests/book', { vehicle: vehicleId });
      await notify(tx, { userId, now, link, text: apology(booking) });
    });
  }
}
