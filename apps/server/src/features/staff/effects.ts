import type { StaffMember } from '@city/contract';
import { STAFF_ROLES, type StaffRole } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { countRows } from '../../platform/database/count-rows.ts';
import { counted, effect, ifAny } from '../../platform/edits.ts';
import { countHeldCases } from '../cases/index.ts';

const HOLDERS = effect(
  '# member will then have this role.',
  '# members will then have this role.',
  'عدد من سيكون لهم هذا الدور',
);
const CASES = effect(
  '# open case that they took will return to the queue.',
  '# open cases that they took will return to the queue.',
  'معاملاته المفتوحة التي ستعود إلى قائمة الانتظار',
);
const LOCKED_OUT = {
  en: 'With no role left, they are signed out.',
  ar: 'لن يبقى له أي دور، فيُسجَّل خروجه.',
};

const OWN_ROLE = {
  en: 'This is you. You will lose this page, and only another administrator can give it back.',
  ar: 'هذا حسابك. ستفقد هذه الصفحة، ولن يعيدها إليك إلا مسؤول نظام آخر.',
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

/** Of giving a member these roles in place of their own. */
export async function effectsOfRoles(
  db: Database,
  { id, roles: former }: StaffMember,
  roles: StaffRole[],
  editorId: string,
) {
  const changed = STAFF_ROLES.filter((role) => roles.includes(role) !== former.includes(role));
  const lost = changed.filter((role) => former.includes(role));
  const holders = await Array.fromAsync(changed, async (role) =>
    counted(HOLDERS, (await countOthersWith(db, role, id)) + Number(roles.includes(role))),
  );
  return [
    ...(id === editorId && lost.includes('administrator') ? [OWN_ROLE] : []),
    ...(changed.length === 1 && roles.length > 0 ? holders : []),
    ...ifAny(CASES, await countHeldCases(db, id, lost)),
    ...(roles.length === 0 && lost.length > 0 ? [LOCKED_OUT] : []),
  ];
}
