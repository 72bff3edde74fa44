import { MINUTE_MS, msBetween, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Operand } from '../../../platform/database/expressions.ts';
import type { OwnerAsOf } from '../../../platform/database/owners.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { selectTransactionBy } from '../transaction.ts';

const FREE_DECLINES = 10;
const PAUSE_MS = MINUTE_MS;

/** Counted for each saved card, and once for all new ones, so that a bad card never bars a good one. */
export const selectLastExcessDecline = (
  db: Database,
  { userId, now, cardId }: OwnerAsOf & { cardId: Operand<string | null> },
) =>
  selectTransactionBy(db, { user_id: userId })
    .select((eb) => eb.fn.max('created_at').as('at'))
    .where(
      sql<boolean>`created_at > ${now}::timestamptz - interval '1 hour' and failure_reason = 'declined'
        and saved_card_id is not distinct from ${cardId}`,
    )
    .having(sql<boolean>`count(*) >= ${sql.lit(FREE_DECLINES)}`);

/** Slows down whoever tries out stolen cards, without locking a driver out. */
export function pauseAfterDecline(declinedAt: Date | null, now: Date): void {
  const waitMs = declinedAt ? PAUSE_MS - msBetween(declinedAt, now) : 0;
  if (waitMs > 0)
    throw new Refusal('tooManyDeclines', { waitSeconds: Math.ceil(waitMs / SECOND_MS) });
}
