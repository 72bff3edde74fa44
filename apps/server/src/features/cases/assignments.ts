import { caseKindsOf, type StaffRole } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { countRows } from '../../platform/database/count-rows.ts';

const isHeldBy = (staffId: string, roles: StaffRole[]) =>
  sql<boolean>`assignee_id = ${staffId} and closed_at is null and kind = any(${roles.flatMap(caseKindsOf)})`;

/** The open cases that a member of staff holds through those roles. */
export const countHeldCases = (db: Database, staffId: string, roles: StaffRole[]) =>
  countRows(db, db.selectFrom('cases').select('id').where(isHeldBy(staffId, roles)));

/** Puts them back in their queues, for anyone to take. */
export async function releaseCases(tx: Database, staffId: string, roles: StaffRole[]) {
  await tx
    .updateTable('cases')
    .set((eb) => ({ assignee_id: null, version: eb('version', '+', 1) }))
    .where(isHeldBy(staffId, roles))
    .execute();
}
