import { countRows } from '../../platform/database/count-rows.ts';
import { counted, effect } from '../../platform/edits.ts';
import type { FeeEffect } from '../fees/index.ts';
import { isComingOrHeld } from './read-bookings.ts';

const BOOKINGS = effect(
  '# booked test keeps its price.',
  '# booked tests keep their price.',
  'الفحوص المحجوزة التي تحتفظ بسعرها',
);

export const effectOnBookings: FeeEffect = async (db, key, now) => {
  if (key !== 'vehicleTestFeeFils') return [];
  const bookings = db.selectFrom('test_bookings').select('id').where(isComingOrHeld(now));
  return [counted(BOOKINGS, await countRows(db, bookings.where('slot', '>', now)))];
};
