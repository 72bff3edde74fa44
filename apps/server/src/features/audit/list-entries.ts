import type { InputOf } from '@city/contract';
import { localise, searchWords } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { containing, isoText } from '../../platform/database/expressions.ts';
import { toPage } from '../../platform/database/pages.ts';
import { withOwnPlan } from '../../platform/database/with-own-plan.ts';
import { nameOfFile } from '../files/index.ts';

const PAGE_SIZE = 50;

export async function listEntries(
  db: Database,
  { subject = '', action, staffId, cursor }: InputOf<'GET /v1/staff/audit'>['query'],
) {
  const words = searchWords(subject);
  const read = (from: Database) =>
    from
      .selectFrom('audit_log')
      .leftJoin('staff', 'staff.id', 'staff_id')
      .select((eb) => [
        'audit_log.id',
        isoText(eb.ref('at')).as('at'),
        'staff.name as staffName',
        'action',
        'audit_log.subject',
        'details',
        nameOfFile(eb.ref('file_id')).as('fileName'),
      ])
      .where((eb) => eb.and({ action, staff_id: staffId }))
      .where((eb) => eb.and(words.map((word) => eb('subject_key', 'like', containing(word)))))
      .where('audit_log.id', '<', cursor ?? Number.MAX_SAFE_INTEGER)
      .orderBy('audit_log.id', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1))
      .execute();
  const { page, nextCursor } = toPage(
    await (words.length > 0 ? withOwnPlan(db, read) : read(db)),
    PAGE_SIZE,
  );
  const entries = page.map(({ fileName, ...entry }) =>
    fileName ? { ...entry, details: localise(() => fileName) } : entry,
  );
  return { entries, nextCursor };
}
