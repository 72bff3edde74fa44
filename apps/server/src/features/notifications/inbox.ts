import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText, type Operand } from '../../platform/database/expressions.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { latestBefore, toPage, type TimePage } from '../../platform/database/pages.ts';

const PAGE_SIZE = 30;

const isUnread = sql<boolean>`not is_read`;
const selectOwn = (db: Database, userId: Operand<string>) =>
  db.selectFrom('notifications').where('user_id', '=', userId);
const positionOf = (db: Database, userId: string, id: string) =>
  selectOwn(db, userId).select('position').where('id', '=', id);

export const hasUnread = (db: Database, { userId }: Owner) =>
  sql<boolean>`exists ${selectOwn(db, userId).select('id').where(isUnread)}`;

export async function listInbox(db: Database, userId: string, cursor: string | undefined) {
  const newest = selectOwn(db, userId)
    .select((eb) => [
      'id',
      'text',
      'link',
      'is_read as isRead',
      isoText(eb.ref('created_at')).as('createdAt'),
    ])
    .orderBy('position', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1));
  const rows = await (
    cursor ? newest.where('position', '<', positionOf(db, userId, cursor)) : newest
  ).execute();
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { notifications: page, nextCursor };
}

/** Only as far as the user has seen, so that one which arrives meanwhile stays unread. */
export async function markRead(db: Database, userId: string, throughId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ is_read: true })
    .where('user_id', '=', userId)
    .where(isUnread)
    .where('position', '<=', positionOf(db, userId, throughId))
    .execute();
}

export const listSent = (db: Database, userId: string, page: TimePage) =>
  selectOwn(db, userId)
    .select(['text', 'link', 'is_read as isRead', 'created_at as createdAt'])
    .$call(latestBefore(sql`created_at`, page))
    .execute();
