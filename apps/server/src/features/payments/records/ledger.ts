import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Operand } from '../../../platform/database/expressions.ts';
import { selectLines } from './lines.ts';

type Period = { from: Operand<Date>; until: Date };

/** Each invoiced line. */
export const selectInvoiced = (db: Database, { from, until }: Period) =>
  db
    .selectFrom('transaction_lines as line')
    .select([
      'id',
      'dated_at as issuedAt',
      'kind',
      'zone_id as zoneId',
      'amount_fils as amountFils',
      sql<number>`vat_percent`.as('vatPercent'),
      sql<number>`included_vat(amount_fils, vat_percent)`.as('vatFils'),
      // As a subquery, it costs nothing where only the sums are read.
      sql<string>`(select receipt_ref from transactions where id = transaction_id)`.as(
        'receiptRef',
      ),
    ])
    .where('vat_percent', 'is not', null)
    .where('dated_at', '>=', from)
    .where('dated_at', '<', until);

/** Each credit note, by its own date. */
export const selectCredited = (db: Database, { from, until }: Period) =>
  selectLines(db)
    .innerJoin('refunds', 'line_id', 'line.id')
    .select([
      'refunds.id',
      sql<Date>`refunds.refunded_at`.as('issuedAt'),
      'kind',
      'zone_id as zoneId',
      'refunds.amount_fils as amountFils',
      sql<number>`vat_percent`.as('vatPercent'),
      sql<number>`vat_fils`.as('vatFils'),
      sql<string>`receipt_ref`.as('receiptRef'),
      sql<string>`credit_note_ref`.as('creditNoteRef'),
      'reason',
    ])
    .where('refunds.refunded_at', '>=', from)
    .where('refunds.refunded_at', '<', until);

/** What the bank took for each reconciled day's invoices. */
export async function readBankTotals(db: Database, firstDay: string, lastDay: string) {
  const rows = await db
    .selectFrom('reconciled_days')
    .select(['day', 'taken_fils'])
    .where(sql<boolean>`is_done and day between ${firstDay} and ${lastDay}`)
    .execute();
  return new Map(rows.map(({ day, taken_fils }) => [day, taken_fils]));
}
