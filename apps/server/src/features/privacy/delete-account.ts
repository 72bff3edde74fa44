import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/user-transaction.ts';
import { Refusal } from '../../platform/refusal.ts';
import { sweepFilesNow } from '../files/index.ts';
import type { PrivacyContext } from './context.ts';
import { listObstacles } from './list-obstacles.ts';
import { ensureNobody } from './nobody.ts';
import { PERSONAL_TABLES } from './personal-tables.ts';

const selectUser = (db: Database, id: string) =>
  db.selectFrom('users').select('id').where('id', '=', id);

export const isDeleted = async (db: Database, userId: string) =>
  !(await selectUser(db, userId).executeTakeFirst());

export async function deleteAccount(
  { db, clock, noteEndedSignIn }: PrivacyContext,
  userId: string,
): Promise<void> {
  await ensureNobody(db, clock.now());
  await inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    if ((await listObstacles(tx, userId, now)).length > 0) throw new Refusal('deletionMustWait');
    // Also holds back the writers that take no turn, such as a sign-in or an upload.
    await selectUser(tx, userId).forUpdate().execute();

    for (const [name, { rows, onDeletion }] of PERSONAL_TABLES) {
      if (onDeletion === 'kept') continue;
      const change = onDeletion
        ? sql`update ${sql.table(name)} set ${onDeletion(now)}`
        : sql`delete from ${sql.table(name)}`;
      await sql`${change} where ${rows(userId)}`.execute(tx);
    }
    await sweepFilesNow(tx);
  });
  noteEndedSignIn();
}
