import { dubaiDate, PERMIT_TYPES } from '@city/domain';
import { countRows } from '../../platform/database/count-rows.ts';
import { counted, effect } from '../../platform/edits.ts';
import type { FeeEffect } from '../fees/index.ts';
import { selectGrantedIds } from './read-permits.ts';

const PERMITS = effect(
  '# current permit meets it only on renewal.',
  '# current permits meet it only on renewal.',
  'التصاريح السارية التي لا يشملها إلا عند التجديد',
);

export const effectOnPermits: FeeEffect = async (db, key, now) => {
  const type = PERMIT_TYPES.find((one) => key.startsWith(`${one}Permit`));
  if (!type) return [];
  const permits = selectGrantedIds(db)
    .where('type', '=', type)
    .where('valid_to', '>=', dubaiDate(now));
  return [counted(PERMITS, await countRows(db, permits))];
};
