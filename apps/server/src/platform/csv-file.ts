import Papa from 'papaparse';

/** Papa Parse's own pattern misses a formula that has a second line. */
const FORMULA = /^[=+\-@\t\r]/;

/** A file that Excel opens as it was meant, with no text taken for a formula. */
export function csvFile(name: string, rows: (string | number | null | undefined)[][]) {
  // Where Excel splits at semicolons, one in a text could otherwise start a cell.
  const quotes = (cell: unknown) => String(cell).includes(';');
  const csv = Papa.unparse(rows, { escapeFormulae: FORMULA, quotes });
  return {
    name,
    contentType: 'text/csv; charset=utf-8',
    // Without the mark, Excel does not read the file as UTF-8.
    bytes: Buffer.from(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`),
  };
}
