import { isSamePlate, type Plate } from '@city/domain';
import { isoText } from '../../../platform/database/expressions.ts';
import type { PaymentsContext } from '../context.ts';
import { productOf } from '../parts.ts';
import { selectLines } from './lines.ts';

/**
 * Anyone's payments for a plate's time in a zone that had begun by `at`, were confirmed between
 * then and `confirmedBy`, and have not been refunded.
 */
export async function listPaymentsUnderWay(
  { db, products }: Pick<PaymentsContext, 'db' | 'products'>,
  { plate, zoneId, at }: { plate: Plate; zoneId: string; at: Date },
  confirmedBy: Date,
) {
  const lines = await selectLines(db)
    .select((eb) => [
      eb.ref('item').$notNull().as('item'),
      'transaction_id as id',
      isoText(eb.ref('created_at')).as('begunAt'),
      isoText(eb.ref('dated_at')).as('confirmedAt'),
      isoText(eb.ref('covered_until')).as('coveredUntil'),
    ])
    .where((eb) => eb.between('dated_at', at, confirmedBy))
    .where('created_at', '<=', at)
    .where('covered_until', 'is not', null)
    .where('line.refund_reason', 'is', null)
    .execute();

  // By what was ordered, since a later correction of the plate or the zone does not reach back.
  return lines.flatMap(({ item, ...payment }) => {
    const subject = productOf(products, item).subjectOf?.(item);
    return subject?.zoneId === zoneId && isSamePlate(subject.plate, plate) ? [payment] : [];
  });
}
