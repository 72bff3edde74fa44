import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { sweepFilesNow } from '../files/index.ts';
import { personalTables, type PrivacyContext } from './context.ts';
import { listObstacles } from './list-obstacles.ts';
import { ensureNobody } from './nobody.ts';

const selectUser = (db: Database, id: string) =>
  db.selectFrom('users').select('id').where('id', '=', id);

export const isDeleted = async (db: Database, userId: string) =>
  !(await selectUser(db, userId).executeTakeFirst());

export async function deleteAccount(context: PrivacyContext, userId: string): Promise<void> {
  const { db, clock, accessTokens } = context;
  await ensureNobody(db, clock.now());
  await inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    if ((await listObstacles({ ...context, db: tx }, userId)).length > 0)
      throw new Refusal('deletionMustWait');
    // Also holds back the writers that take no lock, such as a sign-in or an upload.
    await selectUser(tx, userId).forUpdate().execute();

    const changes = personalTables(context).flatMap(([name, { rows, onDeletion }]) => {
      if (onDeletion === 'kept') return [];
      const change = onDeletion
        ? sql`update ${sql.table(name)} set ${onDeletion(now)}`
        : sql`delete from ${sql.table(name)}`;
      return sql`${sql.id(`clear_${name}`)} as (${change} where ${rows(userId)})`;
    });
    // References are checked when a statement ends, so in one statement the tables need no order.
    await sql`with ${sql.join(changes)} select`.execute(tx);
    await sweepFilesNow(tx);
  });
  accessTokens.noteEndedSignIn();
}
