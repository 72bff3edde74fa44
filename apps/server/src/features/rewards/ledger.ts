import { sql, type Insertable, type NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { toPage } from '../../platform/database/pages.ts';
import { paymentFacts, type Sale } from '../payments/index.ts';

const PAGE_SIZE = 30;

type Payment = Pick<Sale, 'userId' | 'lineId'>;

export const pointsOf = ({ userId }: Owner) =>
  sql<number>`coalesce((select total from reward_entries where user_id = ${userId} order by id desc limit 1), 0)`;

export const addEntry = compileOnce(
  (db, entry: Params<Omit<Insertable<Tables['reward_entries']>, 'total'>>) =>
    db.insertInto('reward_entries').values({
      ...entry,
      total: sql<number>`${pointsOf({ userId: entry.user_id })} + ${entry.points}`,
    }),
);

/** Points below zero are taken back, even those that have been spent. */
export async function recordPoints(
  tx: Database,
  { userId, lineId }: Payment,
  points: number,
  at: Date,
): Promise<void> {
  if (points !== 0) await addEntry(tx, { user_id: userId, line_id: lineId, points, at });
}

/** The cursor is the id of the last entry on the page before. */
export async function readLedger(db: Database, userId: string, cursor: string | undefined) {
  const rows = await db
    .selectFrom('reward_entries as entry')
    .select((eb) => [
      sql<string>`entry.id::text`.as('id'),
      'points',
      isoText(eb.ref('at')).as('at'),
      jsonObjectFrom(
        eb
          .selectFrom(paymentFacts(db))
          .select(['deliveredId as sessionId', 'amountFils'])
          .whereRef('payment.id', '=', 'line_id')
          .$narrowType<{ sessionId: NotNull }>(),
      ).as('payment'),
      jsonObjectFrom(
        eb
          .selectFrom('redemptions')
          .select(['redemptions.id as loadId', 'credit_fils as amountFils'])
          .whereRef('redemptions.id', '=', 'redemption_id'),
      ).as('redemption'),
    ])
    .where('user_id', '=', userId)
    .where('entry.id', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('entry.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return {
    entries: page.flatMap(({ id, points, at, payment }) =>
      payment ? { id, points, at, ...payment } : [],
    ),
    redemptions: page.flatMap(({ id, points, at, redemption }) =>
      redemption ? { id, points, at, ...redemption } : [],
    ),
    nextCursor,
  };
}
