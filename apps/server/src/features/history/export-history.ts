import type { InputOf } from '@city/contract';
import {
  dubaiDate,
  dubaiTime,
  exportFileName,
  filsToDecimal,
  formats,
  MAX_STATEMENT_ROWS,
  plateName,
  plateOfKey,
  PURCHASE_STANDINGS,
  purchaseStage,
  TRANSACTION_KIND_NAMES,
  type HistoryFilter,
} from '@city/domain';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import { csvFile } from '../../platform/csv-file.ts';
import type { Database } from '../../platform/database/connection.ts';
import { streamRows } from '../../platform/database/pages.ts';
import { Refusal } from '../../platform/refusal.ts';
import { renderTable } from '../documents/index.ts';
import { leftOfLineColumns, periodText, selectMatching, summariseItem } from '../payments/index.ts';
import { readProfile } from '../profile/index.ts';
import { correctionText, type HistoryContext } from './read-history.ts';
import { texts } from './texts.ts';

type Asked = InputOf<'GET /v1/history/export'>['query'];

/** Excel draws them as boxes. */
const plain = (text: string) => text.replace(/[\u2066\u2069]/g, '');

const wallClock = (moment: string | null) => moment && `${dubaiDate(moment)} ${dubaiTime(moment)}`;

const selectExported = (
  db: Database,
  userId: string,
  filter: HistoryFilter & { cursor?: string },
) => selectMatching(db, userId, filter, 'asc').select(leftOfLineColumns);

/** The Paid column adds up to History's total. */
export function exportCsv({ db, clock, products }: HistoryContext, userId: string, asked: Asked) {
  const { locale } = asked;
  const now = clock.now();
  const lines = streamRows((cursor, size) =>
    selectExported(db, userId, { ...asked, cursor })
      .limit(sql.lit(size))
      .execute(),
  );

  return csvFile(exportFileName(asked), texts[locale].columns, lines, (line) => {
    const { title, detail } = summariseItem(products, line.item, locale);
    return [
      dubaiDate(line.datedAt),
      dubaiTime(line.datedAt),
      line.receiptRef,
      title,
      plain(detail),
      PURCHASE_STANDINGS[purchaseStage(line, now)].name[locale],
      ...[line.amountFils, line.leftFils, line.leftVatFils].map(filsToDecimal),
      line.plate && plain(plateName(line.plate, locale)),
      line.zoneId,
      wallClock(line.coveredFrom),
      wallClock(line.coveredUntil),
    ];
  });
}

/** For an expense claim, so it leaves out what cost nothing in the end. */
export async function exportPdf(
  { db, clock, products }: HistoryContext,
  userId: string,
  asked: Asked,
) {
  const { locale, month, kind, plate } = asked;
  const [t, format] = [texts[locale], formats[locale]];
  const lines = await selectExported(db, userId, asked)
    .where(sql<boolean>`vat_percent is not null and line.refund_reason is null`)
    .limit(sql.lit(MAX_STATEMENT_ROWS + 1))
    .execute();
  if (lines.length > MAX_STATEMENT_ROWS)
    throw new Refusal('statementTooLong', { maxRows: MAX_STATEMENT_ROWS });

  const scope = [
    (await readProfile(db, userId)).name[locale],
    month ? format.month(month) : t.allMonths,
    kind && TRANSACTION_KIND_NAMES[kind][locale],
    plate && plateName(plateOfKey(plate), locale),
  ];
  const sums = (of: typeof lines) =>
    [sum(of.map((line) => line.leftVatFils)), sum(of.map((line) => line.leftFils))].map(
      format.money,
    );

  const bytes = await renderTable({
    locale,
    title: t.statement,
    subtitle: scope.filter(Boolean).join(' · '),
    headings: t.statementColumns,
    rows: lines.map((line) => {
      const { title, detail } = summariseItem(products, line.item, locale);
      const covered =
        line.coveredFrom &&
        line.coveredUntil &&
        periodText(line.coveredFrom, line.coveredUntil, locale);
      const returned =
        line.leftFils < line.amountFils &&
        t.afterRefund(format.money(line.amountFils - line.leftFils));
      const what = [title, detail, correctionText(products, line, locale), covered, returned]
        .filter(Boolean)
        .join('\n');
      return [
        format.dateTime(line.datedAt),
        format.code(line.receiptRef ?? ''),
        what,
        ...sums([line]),
      ];
    }),
    totals: [t.total, '', '', ...sums(lines)],
    note: t.statementNote(format.dateTime(clock.now())),
  });
  return { name: exportFileName(asked), contentType: 'application/pdf', bytes };
}
