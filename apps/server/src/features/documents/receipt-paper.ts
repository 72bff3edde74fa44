import type { DocumentSummary } from '@city/contract';
import {
  dubaiDate,
  formats,
  localise,
  PURCHASE_STANDINGS,
  purchaseStage,
  type Fact,
  type Locale,
} from '@city/domain';
import { sum } from 'd3-array';
import {
  correctionsOf,
  describeItem,
  periodText,
  type ListedLine,
  type Products,
  type Receipt,
  type Supplier,
} from '../payments/index.ts';
import { revisionOf } from './paper.ts';
import type { Paper } from './parts.ts';
import { paperTexts, TITLES } from './texts.ts';

export const supplierNotes = ({ name, address, taxNumber }: Supplier, locale: Locale) => [
  name[locale],
  address[locale],
  paperTexts[locale].taxNumber(formats[locale].code(taxNumber)),
];

/** They are added to the receipt, and change none of it. */
const corrections = (products: Products, line: ListedLine, locale: Locale) =>
  correctionsOf(products, line, locale).map(([label, value, sign]): Fact => [
    paperTexts[locale].corrected(label),
    value,
    sign,
  ]);

function lineFacts(products: Products, line: ListedLine, isAlone: boolean, locale: Locale): Fact[] {
  const [t, { code, money }] = [paperTexts[locale], formats[locale]];
  const { amountFils, vatPercent, vatFils, coveredFrom, coveredUntil } = line;
  const { title, facts: own, particulars = [] } = describeItem(products, line.item, locale);

  const facts: Fact[] = [
    isAlone ? [t.description, title] : [t.description, title, { startsGroup: true }],
    ...own,
    ...particulars,
  ];
  if (coveredFrom && coveredUntil)
    facts.push([t.covered, periodText(coveredFrom, coveredUntil, locale)]);
  facts.push(...corrections(products, line, locale));
  if (vatPercent && vatFils !== null)
    facts.push(
      [t.beforeVat, money(amountFils - vatFils)],
      [t.vat(code(`${vatPercent}%`)), money(vatFils)],
    );
  if (!isAlone) facts.push([t.amount, money(amountFils)]);
  return facts;
}

/** A payment that was never made has no number, and is not called a receipt. */
export function receiptPaper(products: Products, receipt: Receipt, now: Date): Paper {
  const { id, lines, amountFils, receiptRef, supplier, datedAt } = receipt;
  const stage = purchaseStage(receipt, now);
  const day = dubaiDate(datedAt);
  const isTaxed = lines.some(({ vatPercent }) => vatPercent);
  const issuedTitle = isTaxed ? TITLES.taxInvoice : TITLES.receipt;
  const refunds = lines.flatMap((line) => line.refunds);

  return {
    summary: {
      kind: 'receipt',
      id,
      revision: revisionOf(stage, lines),
      fileName: receiptRef ? `Receipt-${receiptRef}.pdf` : `Payment-attempt-${day}.pdf`,
      title: receiptRef ? issuedTitle : TITLES.attempt,
      subject: localise((locale) =>
        formats[locale].list([
          ...new Set(lines.map(({ item }) => describeItem(products, item, locale).title)),
        ]),
      ),
      detail: localise(
        (locale) => `${formats[locale].money(amountFils)} · ${formats[locale].date(day)}`,
      ),
      standing: PURCHASE_STANDINGS[stage],
      refunds,
    },
    side(locale) {
      const [t, { code, dateTime, money }] = [paperTexts[locale], formats[locale]];
      const facts: Fact[] = [
        [t.date, dateTime(datedAt)],
        ...(isTaxed && lines.length > 1
          ? [[t.totalVat, money(sum(lines.map(({ vatFils }) => vatFils ?? 0)))] satisfies Fact]
          : []),
        ...lines.flatMap((line) => lineFacts(products, line, lines.length === 1, locale)),
      ];
      if (receiptRef) facts.unshift([t.receiptNumber, code(receiptRef)]);
      return {
        headline: [isTaxed ? t.totalWithVat : t.amount, money(amountFils)],
        facts,
        notes: supplier ? supplierNotes(supplier, locale) : [t.notAReceipt],
      };
    },
  };
}

/** A screen links to each credit note. On paper they are named. */
export function refundFacts({ refunds = [] }: DocumentSummary, locale: Locale): Fact[] {
  const { code, dateTime, money } = formats[locale];
  return refunds.flatMap(({ refundedAt, creditNoteRef, amountFils }): Fact[] =>
    refundedAt && creditNoteRef
      ? [
          [
            paperTexts[locale].returnedOn(dateTime(refundedAt)),
            `${money(amountFils)} · ${code(creditNoteRef)}`,
          ],
        ]
      : [],
  );
}
