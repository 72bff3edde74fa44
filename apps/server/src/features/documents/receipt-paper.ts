import type { DocumentSummary } from '@city/contract';
import {
  dubaiDate,
  formats,
  includedVatFils,
  localise,
  PURCHASE_STANDINGS,
  purchaseStage,
  type Fact,
} from '@city/domain';
import {
  describeItem,
  type ListedPayment,
  type Products,
  type readPayment,
} from '../payments/index.ts';
import type { Paper } from './parts.ts';
import { paperTexts, TITLES } from './texts.ts';

/** A payment that was never made has no number, and is not called a receipt. */
export function receiptSummary(
  products: Products,
  payment: ListedPayment,
  now: Date,
): DocumentSummary {
  const { id, item, amountFils, receiptRef, vatPercent, createdAt } = payment;
  const stage = purchaseStage(payment, now);
  const day = dubaiDate(createdAt);
  const issuedTitle = vatPercent ? TITLES.taxInvoice : TITLES.receipt;
  return {
    kind: 'receipt',
    id,
    revision: stage,
    fileName: receiptRef ? `Receipt-${receiptRef}.pdf` : `Payment-attempt-${day}.pdf`,
    title: receiptRef ? issuedTitle : TITLES.attempt,
    subject: localise((locale) => describeItem(products, item, locale).title),
    detail: localise((locale) => {
      const { date, money } = formats[locale];
      return `${money(amountFils)} · ${date(day)}`;
    }),
    standing: PURCHASE_STANDINGS[stage],
  };
}

/** A refund is added to what the receipt said, and changes none of it. */
export function receiptPaper(
  products: Products,
  payment: Awaited<ReturnType<typeof readPayment>>,
  now: Date,
): Paper {
  const { item, amountFils, receiptRef, vatPercent, supplier, paidAt, refundedAt } = payment;
  return {
    summary: receiptSummary(products, payment, now),
    side(locale) {
      const [t, { code, dateTime, money }] = [paperTexts[locale], formats[locale]];
      const { title, facts: itemFacts, particulars = [] } = describeItem(products, item, locale);
      const facts: Fact[] = [
        [t.date, dateTime(paidAt ?? payment.createdAt)],
        [t.description, title],
        ...itemFacts,
        ...particulars,
      ];
      if (receiptRef) facts.unshift([t.receiptNumber, code(receiptRef)]);
      if (vatPercent) {
        const vatFils = includedVatFils(amountFils, vatPercent);
        facts.push([t.beforeVat, money(amountFils - vatFils)]);
        facts.push([t.vat(code(`${vatPercent}%`)), money(vatFils)]);
      }
      if (refundedAt) facts.push([t.refundedOn, dateTime(refundedAt)]);
      return {
        headline: [vatPercent ? t.totalWithVat : t.amount, money(amountFils)],
        facts,
        notes: supplier
          ? [supplier.name[locale], supplier.address[locale], t.taxNumber(code(supplier.taxNumber))]
          : [t.notAReceipt],
      };
    },
  };
}
