import type { InputOf } from '@city/contract';
import { searchKey } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { toPage } from '../../platform/database/pages.ts';

const PAGE_SIZE = 50;

export async function listEntries(
  db: Database,
  { subject, action, staffId, cursor }: InputOf<'GET /v1/staff/audit'>['query'],
) {
  const rows = await db
    .selectFrom('audit_log')
    .leftJoin('staff', 'staff.id', 'staff_id')
    .select((eb) => [
      'audit_log.id',
      isoText(eb.ref('at')).as('at'),
      'staff.name as staffName',
      'action',
      'audit_log.subject',
      'details',
    ])
    .where((eb) =>
      eb.and({ action, staff_id: staffId, subject_key: searchKey(subject ?? '') || undefined }),
    )
    .where('audit_log.id', '<', cursor ?? Number.MAX_SAFE_INTEGER)
    .orderBy('audit_log.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { entries: page, nextCursor };
}
