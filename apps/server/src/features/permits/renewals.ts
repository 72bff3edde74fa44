import { dubaiDate, MAX_QUEUE_COUNT } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { advancePermit } from './advance-permits.ts';
import { dropNews } from './change-status.ts';
import { extendedTo } from './read-permits.ts';
import { amendPermit } from './report-permit.ts';

/** The permit that this one renews, while that is in force. */
const findRenewed = (db: Database, id: string) =>
  db
    .selectFrom('permits')
    .select(['id', 'user_id as userId'])
    .where('id', '=', db.selectFrom('permits').select('renews_id').where('id', '=', id))
    .where('status', 'in', ['approved', 'active'])
    .executeTakeFirst();

/** From its renewal's submission until the decision, a permit does not run out. */
export async function beginWait(tx: Database, renewalId: string, now: Date): Promise<void> {
  const key = await findRenewed(tx, renewalId);
  if (!key) return;
  await amendPermit(tx, key, now, { awaits_renewal: true });
  await dropNews(tx, key, now);
}

/** Fixes the last day: today, if the term is over by now. */
export const waitEnded = (now: Date) => ({ awaits_renewal: false, extended_to: extendedTo(now) });

/** For a renewal that has been decided or cancelled. A holder whose cover now ends tonight is told. */
export async function endWait(tx: Database, renewalId: string, now: Date): Promise<void> {
  const key = await findRenewed(tx, renewalId);
  if (!key) return;
  const today = dubaiDate(now);
  await amendPermit(tx, key, now, {
    ...waitEnded(now),
    due_on: sql`case when valid_to <= ${today} then ${today} else due_on end`,
  });
  await dropNews(tx, key, now);
  await advancePermit(tx, key, now);
}

export const listDueRenewals = (db: Database) =>
  db
    .selectFrom('permits as earlier')
    .innerJoin('permits as renewal', 'renewal.renews_id', 'earlier.id')
    .innerJoin('cases', 'cases.id', 'renewal.id')
    .select((eb) => ['renewal.id', 'reference', eb.ref('earlier.valid_to').$notNull().as('dueOn')])
    .where(sql<boolean>`earlier.awaits_renewal`)
    .where('closed_at', 'is', null)
    .orderBy('earlier.valid_to')
    .limit(sql.lit(MAX_QUEUE_COUNT))
    .execute();
