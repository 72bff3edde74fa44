import { addMs, DAY_MS, type CaseKind } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';

/** How many the user has opened in the last 24 hours, whatever became of them. */
export async function countRecentCases(db: Database, userId: string, kind: CaseKind, now: Date) {
  const recent = await db
    .selectFrom('cases')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, kind }))
    .where('opened_at', '>', addMs(now, -DAY_MS))
    .execute();
  return recent.length;
}
