import type { TestBooking } from '@city/contract';
import { canCancelBooking } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { refundWithdrawn } from '../payments/index.ts';
import { isRecordedBooked, readBooking } from './read-bookings.ts';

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
    if (!canCancelBooking(booking, now) || !(await endBooking(tx, key.id, 'cancelled')))
      throw new Refusal('cancellationClosed');
    await refundWithdrawn(tx, key.id, now);
    return { ...booking, status: 'cancelled' };
  });
}
