import type { TestBooking } from '@city/contract';
import { addMinutes, bookingAsOf, LATE_ARRIVAL_MINUTES, type BookingStatus } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import type { OwnedKey, Owner, OwnerAsOf } from '../../platform/database/owners.ts';
import { found } from '../../platform/refusal.ts';
import { placeOfLocation } from '../locations/index.ts';
import { hasRefund, paymentFacts } from '../payments/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';

/** A literal, so that the partial indexes serve a prepared statement. */
export const isRecordedBooked = sql<boolean>`test_bookings.status = 'booked'`;

export const isComing = (now: Operand<Date>) => sql<boolean>`(${isRecordedBooked}
  and slot > ${now}::timestamptz - make_interval(mins => ${sql.lit(LATE_ARRIVAL_MINUTES)}))`;

/** The same, or still being paid for. */
export const isComingOrHeld = (now: Date) =>
  sql<boolean>`(${isComing(now)} or (test_bookings.status = 'held' and held_until > ${now}))`;

export const markMissed = (db: Database, now: Date) =>
  db
    .updateTable('test_bookings')
    .set({ status: 'noShow' })
    .where(isRecordedBooked)
    .where('slot', '<=', addMinutes(now, -LATE_ARRIVAL_MINUTES));

export const selectWithHeld = (db: Database) =>
  db
    .selectFrom('test_bookings')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .innerJoin('locations', 'locations.id', 'centre_id')
    .select((eb) => [
      'test_bookings.id',
      'vehicle_id as vehicleId',
      plateOfVehicle.as('plate'),
      placeOfLocation.as('centre'),
      isoText(eb.ref('slot')).as('slot'),
    ]);

export const selectSummaries = (db: Database) =>
  selectWithHeld(db)
    .select((eb) => eb.ref('test_bookings.status').$castTo<BookingStatus>().as('status'))
    .where('test_bookings.status', '<>', 'held');

export const selectComingTests = (db: Database, { userId, now }: OwnerAsOf) =>
  selectSummaries(db)
    .where('test_bookings.user_id', '=', userId)
    .where(isComing(now))
    .orderBy('test_bookings.slot');

const selectBookings = (db: Database, { userId }: Owner) =>
  selectSummaries(db)
    .innerJoin(paymentFacts(db), 'payment.id', 'test_bookings.id')
    .select((eb) => [
      'qr_code as qrCode',
      'has_centre_moved as hasCentreMoved',
      'payment.amountFils',
      hasRefund(eb.ref('payment.id')).as('hasRefund'),
    ])
    .where('test_bookings.user_id', '=', userId)
    .orderBy('test_bookings.slot', 'desc');

export async function listBookings(
  db: Database,
  userId: string,
  now: Date,
): Promise<TestBooking[]> {
  return (await selectBookings(db, { userId }).execute()).map((booking) =>
    bookingAsOf(booking, now),
  );
}

export async function readBooking(db: Database, key: OwnedKey, now: Date): Promise<TestBooking> {
  const booking = await selectBookings(db, key)
    .where('test_bookings.id', '=', key.id)
    .executeTakeFirst();
  return bookingAsOf(found(booking), now);
}
