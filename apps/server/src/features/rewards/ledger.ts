import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { Owner } from '../../platform/database/owners.ts';
import { toPage } from '../../platform/database/pages.ts';
import { found } from '../../platform/refusal.ts';
import { paymentFacts, type Sale } from '../payments/index.ts';

const PAGE_SIZE = 30;

type Payment = Pick<Sale, 'userId' | 'lineId'>;

export const pointsOf = ({ userId }: Owner) =>
  sql<number>`coalesce((select total from reward_entries where user_id = ${userId} order by id desc limit 1), 0)`;

/** Points below zero are taken back. */
export async function recordPoints(
  tx: Database,
  { userId, lineId }: Payment,
  points: number,
  at: Date,
): Promise<void> {
  if (points === 0) return;
  const total = sql<number>`${pointsOf({ userId })} + ${points}`;
  await tx
    .insertInto('reward_entries')
    .values({ user_id: userId, line_id: lineId, points, total, at })
    .execute();
}

const selectLedger = (db: Database, params: { userId: string; before: number }) => {
  const page = db
    .selectFrom('reward_entries as entry')
    .innerJoin(paymentFacts(db), 'payment.id', 'line_id')
    .select((eb) => [
      sql<string>`entry.id::text`.as('id'),
      'points',
      isoText(eb.ref('at')).as('at'),
      'payment.deliveredId as sessionId',
      'payment.amountFils',
    ])
    .where('entry.user_id', '=', params.userId)
    .where('entry.id', '<', params.before)
    .orderBy('entry.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .$narrowType<{ sessionId: NotNull }>();
  return db.selectNoFrom([pointsOf(params).as('points'), jsonArrayFrom(page).as('rows')]);
};

/** The cursor is the id of the last entry on the page before. */
export async function readLedger(db: Database, userId: string, cursor: string | undefined) {
  const before = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  const { points, rows } = found(await selectLedger(db, { userId, before }).executeTakeFirst());
  const { page, nextCursor } = toPage(rows, PAGE_SIZE);
  return { points, entries: page, nextCursor };
}
