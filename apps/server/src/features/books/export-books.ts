import {
  booksFileName,
  dubaiDate,
  dubaiTime,
  filsToDecimal,
  periodOfMonth,
  REFUND_REASON_NAMES,
  TRANSACTION_KIND_NAMES,
  type TransactionKind,
} from '@city/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { csvFile } from '../../platform/csv-file.ts';
import type { Database } from '../../platform/database/connection.ts';
import { streamRows } from '../../platform/database/pages.ts';
import { selectCredited, selectInvoiced } from '../payments/index.ts';

interface Entry {
  id: string;
  issuedAt: Date;
  kind: TransactionKind;
  zoneId: string | null;
  amountFils: number;
  vatPercent: number;
  vatFils: number;
}

const HEADINGS = [
  'Date',
  'Time',
  'Service',
  'Zone',
  'Amount (AED)',
  'VAT rate (%)',
  'VAT included (AED)',
  'Before VAT (AED)',
];

const cellsOf = ({ issuedAt, kind, zoneId, amountFils, vatPercent, vatFils }: Entry) => [
  dubaiDate(issuedAt),
  dubaiTime(issuedAt),
  TRANSACTION_KIND_NAMES[kind].en,
  zoneId,
  filsToDecimal(amountFils),
  vatPercent,
  filsToDecimal(vatFils),
  filsToDecimal(amountFils - vatFils),
];

const inOrder = <From, Row extends Entry>(
  db: Database,
  entries: SelectQueryBuilder<From, keyof From, Row>,
) =>
  streamRows(async (cursor, size) => {
    const isPastCursor = sql`("issuedAt", id) > (select "issuedAt", id from ${entries} entry where id = ${cursor})`;
    const page = sql<Row>`select * from ${entries} entry where ${cursor ? isPastCursor : sql`true`}
      order by "issuedAt", id limit ${sql.lit(size)}`;
    return (await page.execute(db)).rows;
  });

export const exportInvoices = (db: Database, month: string) =>
  csvFile(
    booksFileName('invoices', month),
    ['Invoice', ...HEADINGS],
    inOrder(db, selectInvoiced(db, periodOfMonth(month))),
    (line) => [line.receiptRef, ...cellsOf(line)],
  );

export const exportCreditNotes = (db: Database, month: string) =>
  csvFile(
    booksFileName('credit-notes', month),
    ['Credit note', ...HEADINGS, 'Invoice', 'Reason'],
    inOrder(db, selectCredited(db, periodOfMonth(month))),
    (note) => [
      note.creditNoteRef,
      ...cellsOf(note),
      note.receiptRef,
      REFUND_REASON_NAMES[note.reason].en,
    ],
  );
