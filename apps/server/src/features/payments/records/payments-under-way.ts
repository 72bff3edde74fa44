import { addMinutes, PAYMENT_HOLD_MINUTES } from '@city/domain';
import { sql, type Expression } from 'kysely';
import { isoText } from '../../../platform/database/expressions.ts';
import type { PaymentsContext } from '../context.ts';
import { productOf } from '../parts.ts';
import { selectLines } from './lines.ts';

/**
 * These users' payments for time that had begun by `at`, were confirmed between then and
 * `confirmedBy`, and have not been refunded.
 */
export async function listPaymentsUnderWay(
  { db, products }: Pick<PaymentsContext, 'db' | 'products'>,
  payers: Expression<{ user_id: string }>,
  { at, confirmedBy }: Record<'at' | 'confirmedBy', Date>,
) {
  const lines = await selectLines(db)
    .select((eb) => [
      eb.ref('item').$notNull().as('item'),
      'transaction_id as id',
      isoText(eb.ref('created_at')).as('begunAt'),
      // A held price is invoiced only at the end, but its time too starts on the bank's word.
      isoText(eb.ref('covered_from')).as('confirmedAt'),
      isoText(eb.ref('covered_until')).as('coveredUntil'),
    ])
    .where(sql<boolean>`transactions.user_id = any(array${payers})`)
    .where((eb) => eb.between('created_at', addMinutes(at, -PAYMENT_HOLD_MINUTES), at))
    .where((eb) => eb.between('covered_from', at, confirmedBy))
    .where('line.refund_reason', 'is', null)
    .execute();

  // As it was ordered, since a later correction of the plate or the zone does not reach back.
  return lines.map(({ item, ...payment }) => ({
    ...payment,
    subject: productOf(products, item).subjectOf?.(item),
  }));
}
