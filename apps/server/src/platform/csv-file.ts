import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import Papa from 'papaparse';

type Row = (string | number | null | undefined)[];

/** Papa Parse's own pattern misses a formula that has a second line. */
const FORMULA = /^[=+\-@\t\r]/;
const ROWS_AT_A_TIME = 200;

/** Where Excel splits at semicolons, one in a text could otherwise start a cell. */
const quotes = (cell: unknown) => String(cell).includes(';');
const toLines = (rows: Row[]) => `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes })}\r\n`;

/** A file that Excel opens as it was meant, with no text taken for a formula. */
export function csvFile<Item>(
  name: string,
  headings: Row,
  items: Iterable<Item> | AsyncIterable<Item>,
  toRow: (item: Item) => Row,
) {
  async function* write() {
    // Without the mark, Excel does not read the file as UTF-8.
    yield Papa.BYTE_ORDER_MARK + toLines([headings]);
    const rows: Row[] = [];
    for await (const item of items) {
      if (rows.push(toRow(item)) < ROWS_AT_A_TIME) continue;
      yield toLines(rows.splice(0));
      await yieldToEventLoop();
    }
    if (rows.length > 0) yield toLines(rows);
  }
  return { name, contentType: 'text/csv; charset=utf-8', bytes: Readable.from(write()) };
}
