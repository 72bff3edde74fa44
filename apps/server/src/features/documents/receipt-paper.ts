import type { DocumentSummary } from '@city/contract';
import {
  dubaiDate,
  formats,
  includedVatFils,
  localise,
  PURCHASE_STANDINGS,
  purchaseStage,
} from '@city/domain';
import { describeItem, type Payment, type readPayment } from '../history/index.ts';
import type { Fact, Paper } from './paper.ts';
import { texts, TITLES } from './texts.ts';

/** A payment that was never made has no number, and is not called a receipt. */
export function receiptSummary(payment: Payment, now: Date): DocumentSummary {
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
    subject: localise((locale) => describeItem(item, locale).title),
    detail: localise((locale) => {
      const { date, money } = formats[locale];
      return `${money(amountFils)} · ${date(day)}`;
    }),
    standing: PURCHASE_STANDINGS[stage],
  };
}

/** A refund is added to what the receipt said, and changes none of it. */
export function receiptPaper(payment: Awaited<ReturnType<typeof readPayment>>, now: Date): Paper {
  const { item, amountFils, receiptRef, vatPercent, supplier, paidAt, refundedAt } = payment;
  return {
    summary: receiptSummary(payment, now),
    side(locale) {
      const [t, { code, dateTime, money }] = [texts[locale], formats[locale]];
      const { title, facts: itemFacts, particulars = [] } = describeItem(item, locale);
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
