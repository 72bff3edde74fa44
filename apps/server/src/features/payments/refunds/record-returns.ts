import { defineTexts, formats, linkTo, localise } from '@city/domain';
import { sum } from 'd3-array';
import { sql, type Selectable } from 'kysely';
import type { PaymentStatus } from '../../../integrations/gateway/index.ts';
import type { Database, Tables } from '../../../platform/database/connection.ts';
import { found } from '../../../platform/refusal.ts';
import type { Settings } from '../../../platform/settings.ts';
import { notify } from '../../notifications/index.ts';
import {
  clearDifference,
  keptFils,
  recordDifference,
  recordedFils,
} from '../review/differences.ts';
import { nextCreditNoteRef, supplierOf } from '../settlement/invoicing.ts';
import { kindsText, type Locked } from '../transaction.ts';
import { withdrawProduct } from './grant-refund.ts';
import { addRefund, leftOfLine } from './order-refunds.ts';

type RefundRow = Selectable<Tables['refunds']>;

const texts = defineTexts({
  en: {
    whole: (kinds: string) => ({
      title: 'Your money was returned',
      body: `${kinds}: the payment has gone back to the card that you paid with.`,
    }),
    part: (kinds: string, amount: string) => ({
      title: `${amount} was returned`,
      body: `${kinds}: part of the payment has gone back to the card that you paid with.`,
    }),
  },
  ar: {
    whole: (kinds) => ({
      title: 'أُعيد المبلغ إليك',
      body: `${kinds}: أُعيدت الدفعة إلى البطاقة التي دفعت بها.`,
    }),
    part: (kinds, amount) => ({
      title: `أُعيد إليك ${amount}`,
      body: `${kinds}: أُعيد جزء من الدفعة إلى البطاقة التي دفعت بها.`,
    }),
  },
});

/** Those still owed: the one in flight, and then the oldest. */
export const selectOwedRefunds = (db: Database, transactionId: string) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .where('transaction_id', '=', transactionId)
    .where('refunded_at', 'is', null)
    .orderBy('sent_at')
    .orderBy('position');

/** The gateway says that money is back: at our request, or by hand in the acquirer's portal. */
export async function recordReturns(locked: Locked, payment: PaymentStatus, settings: Settings) {
  const { tx, now, transaction, lines } = locked;
  const { id, user_id: userId } = transaction;
  const newFils = (await recordedFils(tx, id)) - keptFils(payment);
  if (newFils >= 0) await clearDifference(tx, id, { is_product_kept: false });
  if (newFils <= 0) return;

  const refunds = await explain(locked, newFils);
  for (const refund of refunds) await issueCreditNote(locked, refund.id, settings);

  if (keptFils(payment) === 0) {
    await locked.update({ status: 'refunded', refunded_at: now });
    const text = localise((locale) => texts[locale].whole(kindsText(lines, locale)));
    return notify(tx, { userId, now, text, link: linkTo('/payments/:id', { id }) });
  }
  for (const refund of refunds) {
    const own = lines.filter((line) => line.id === refund.line_id);
    const text = localise((locale) =>
      texts[locale].part(kindsText(own, locale), formats[locale].money(refund.amount_fils)),
    );
    const link = linkTo('/documents/:kind/:id', { kind: 'creditNote', id: refund.id });
    await notify(tx, { userId, now, text, link });
  }
}

/**
 * Finds, or makes, the refunds that a sum which has gone back stands for. What we owed comes first,
 * even if we never sent it: someone may have returned it by hand, and it must not go twice.
 */
async function explain(locked: Locked, returnedFils: number): Promise<RefundRow[]> {
  const explained: RefundRow[] = [];
  const rest = () => returnedFils - sum(explained.map(({ amount_fils }) => amount_fils));
  const isExact = ({ amount_fils }: { amount_fils: number }) => amount_fils === rest();

  const owed = await selectOwedRefunds(locked.tx, locked.transaction.id).execute();
  for (const refund of preferring(isExact, owed))
    if (rest() > 0) explained.push(await split(locked, refund, rest()));

  const lines = preferring(({ sold }) => !sold?.product.isIndivisible, locked.lines);
  for (const line of preferring(isExact, lines)) {
    const refund = await adoptReturn(locked, line, rest());
    if (refund) explained.push(refund);
  }
  return explained;
}

const preferring = <T>(isPreferred: (item: NoInfer<T>) => boolean, items: T[]) =>
  items.toSorted((a, b) => Number(isPreferred(b)) - Number(isPreferred(a)));

/** Sets up to so much of what was returned in the portal against a line. */
async function adoptReturn(locked: Locked, line: Locked['lines'][number], mostFils: number) {
  const { tx, now, transaction } = locked;
  const leftFils = await leftOfLine(tx, line.id);
  if (mostFils < leftFils)
    return addRefund(tx, { lineId: line.id, reason: 'reduced', amountFils: mostFils }, now);

  if (leftFils > 0 && line.sold && !(await withdrawProduct(locked, line))) {
    await recordDifference(tx, {
      transaction_id: transaction.id,
      recorded_fils: leftFils,
      taken_fils: 0,
      found_at: now,
      is_product_kept: true,
    });
  }
  return addRefund(tx, { lineId: line.id, reason: 'granted' }, now);
}

/** Gives up to so much of a refund as one of its own. The remainder is still owed. */
async function split({ tx, now }: Locked, refund: RefundRow, amountFils: number) {
  if (amountFils >= refund.amount_fils) return refund;
  await tx
    .updateTable('refunds')
    .set({ amount_fils: refund.amount_fils - amountFils })
    .where('id', '=', refund.id)
    .execute();
  return found(
    await addRefund(tx, { lineId: refund.line_id, reason: refund.reason, amountFils }, now),
  );
}

/** Its VAT is the fall in the line's, so a line's notes add up to its invoice to the fils. */
async function issueCreditNote({ tx, now }: Locked, id: string, settings: Settings) {
  await sql`
    update refunds set
      refunded_at = ${now},
      credit_note_ref = ${nextCreditNoteRef},
      supplier = ${supplierOf(settings)},
      former_fils = former,
      vat_fils = included_vat(former, vat_percent) - included_vat(former - refunds.amount_fils, vat_percent)
    from transaction_lines line, lateral (
      select line.amount_fils - coalesce(sum(earlier.amount_fils), 0) as former
      from refunds earlier where line_id = line.id and refunded_at is not null) adjusted
    where refunds.id = ${id} and line.id = refunds.line_id`.execute(tx);
}
