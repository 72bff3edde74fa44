import type { StaffMember } from '@city/contract';
import type { StaffRole } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { countRows } from '../../platform/database/count-rows.ts';
import { counted, effect, ifAny } from '../../platform/edits.ts';

const HOLDERS = effect(
  '# member will then have this role.',
  '# members will then have this role.',
  'عدد من سيكون لهم هذا الدور',
);
const CASES = effect(
  '# open case that they took will need another officer.',
  '# open cases that they took will need another officer.',
  'معاملاته المفتوحة التي ستحتاج إلى موظف آخر',
);
const LOCKED_OUT = {
  en: 'With no role left, they are signed out.',
  ar: 'لن يبقى له أي دور، فيُسجَّل خروجه.',
};

export const countOthersWith = (db: Database, role: StaffRole, memberId: string) =>
  countRows(
    db,
    db
      .selectFrom('staff')
      .select('id')
      .where('id', '<>', memberId)
      .where(sql<boolean>`${role} = any(roles)`),
  );

/** The member is given with the roles that they would have afterwards. */
export async function effectsOfRole(db: Database, { id, roles }: StaffMember, role: StaffRole) {
  const isGranted = roles.includes(role);
  const cases = db.selectFrom('cases').select('id').where('assignee_id', '=', id);
  const stranded =
    role === 'officer' && !isGranted
      ? await countRows(db, cases.where('closed_at', 'is', null))
      : 0;
  return [
    counted(HOLDERS, (await countOthersWith(db, role, id)) + Number(isGranted)),
    ...ifAny(CASES, stranded),
    ...(roles.length === 0 ? [LOCKED_OUT] : []),
  ];
}
