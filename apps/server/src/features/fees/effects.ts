import { dubaiDate, PERMIT_TYPES, type FeeKey, type Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { countRows } from '../../platform/database/count-rows.ts';
import { counted, effect } from '../../platform/edits.ts';

const PERMITS = effect(
  '# current permit meets it only on renewal.',
  '# current permits meet it only on renewal.',
  'التصاريح السارية التي لا يشملها إلا عند التجديد',
);
const BOOKINGS = effect(
  '# booked test keeps its price.',
  '# booked tests keep their price.',
  'الفحوص المحجوزة التي تحتفظ بسعرها',
);

/** Counts those who hold what a fee or term was set for. Other fees leave nothing that runs on. */
export async function effectsOfFee(db: Database, key: FeeKey, now: Date): Promise<Localised[]> {
  const type = PERMIT_TYPES.find((one) => key.startsWith(`${one}Permit`));
  if (type) {
    const permits = db
      .selectFrom('permits')
      .select('id')
      .where('type', '=', type)
      .where('status', 'in', ['approved', 'active'])
      .where('valid_to', '>=', dubaiDate(now));
    return [counted(PERMITS, await countRows(db, permits))];
  }
  if (key !== 'vehicleTestFeeFils') return [];
  const bookings = db.selectFrom('test_bookings').select('id').where('status', '=', 'booked');
  return [counted(BOOKINGS, await countRows(db, bookings.where('slot', '>', now)))];
}
