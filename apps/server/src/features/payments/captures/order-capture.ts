import type { Item } from '@city/contract';
import { MINUTE_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { defineOutbox } from '../../../platform/jobs/outbox.ts';

export const captureOutbox = defineOutbox('captures', 'bank', { shortestPauseMs: MINUTE_MS });

/** Records what is to be charged of a hold, and has it sent. Zero releases the hold. */
export async function queueCapture(tx: Database, key: OwnedKey, amountFils: number, now: Date) {
  await tx
    .updateTable('transactions')
    .set({ capture_fils: amountFils, capture_ordered_at: now, capture_tries: 0 })
    .set(
      amountFils > 0
        ? { amount_fils: amountFils }
        : { status: sql`case status when 'authorised' then 'released' else status end` },
    )
    .where('id', '=', key.id)
    .execute();
  await captureOutbox.enqueue(tx, key, now);
}

interface Use {
  amountFils: number;
  /** What the receipt should say of the item, where that differs from what was held for. */
  item: Partial<Item>;
  coveredUntil: Date;
}

/** Charges what was used of a product that `isChargedLater`. Call it once, under the user's lock. */
export async function orderCapture(tx: Database, line: OwnedKey, use: Use, now: Date) {
  await tx
    .updateTable('transaction_lines')
    .set({
      item: sql`item || ${use.item}::jsonb`,
      covered_until: use.coveredUntil,
      amount_fils: use.amountFils || undefined,
    })
    .where('id', '=', line.id)
    .execute();
  await queueCapture(tx, line, use.amountFils, now);
}
