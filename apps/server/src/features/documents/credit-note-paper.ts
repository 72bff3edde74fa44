import {
  dubaiDate,
  formats,
  localise,
  REFUND_REASON_NAMES,
  type Fact,
  type Standing,
} from '@city/domain';
import { describeItem, type CreditNote, type Products } from '../payments/index.ts';
import type { Paper } from './parts.ts';
import { supplierNotes } from './receipt-paper.ts';
import { paperTexts, TITLES } from './texts.ts';

const RETURNED: Standing = {
  tone: 'good',
  name: { en: 'Returned to your card', ar: 'أُعيد إلى بطاقتك' },
};

export function creditNotePaper(products: Products, note: CreditNote): Paper {
  const { id, creditNoteRef, amountFils, formerFils, vatPercent, issuedAt } = note;
  const described = localise((locale) => describeItem(products, note.item, locale));
  return {
    summary: {
      kind: 'creditNote',
      id,
      revision: 'issued',
      fileName: `${vatPercent ? 'Credit-note' : 'Refund-receipt'}-${creditNoteRef}.pdf`,
      title: vatPercent ? TITLES.taxCreditNote : TITLES.refundReceipt,
      subject: localise((locale) => described[locale].title),
      detail: localise(
        (locale) =>
          `${formats[locale].money(amountFils)} · ${formats[locale].date(dubaiDate(issuedAt))}`,
      ),
      standing: RETURNED,
      receiptId: note.purchaseId,
    },
    side(locale) {
      const [t, { code, date, dateTime, money }] = [paperTexts[locale], formats[locale]];
      const facts: Fact[] = [
        [t.receiptNumber, code(creditNoteRef)],
        [t.date, dateTime(issuedAt)],
        [t.reason, REFUND_REASON_NAMES[note.reason][locale]],
        [t.original, `${code(note.receiptRef)} · ${date(dubaiDate(note.invoicedAt))}`],
        [t.description, described[locale].title],
        ...described[locale].facts,
        [t.formerValue, money(formerFils)],
        [t.correctValue, money(formerFils - amountFils)],
      ];
      if (vatPercent) facts.push([t.vatReturned(code(`${vatPercent}%`)), money(note.vatFils)]);
      return {
        headline: [vatPercent ? t.returnedWithVat : t.returned, money(amountFils)],
        facts,
        notes: supplierNotes(note.supplier, locale),
      };
    },
  };
}
