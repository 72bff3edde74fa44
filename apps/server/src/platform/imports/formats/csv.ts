import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { FileError, numbered, type Contents } from './contents.ts';
import { findHeader, HEADER_WITHIN_ROWS, ROW, tableRows, type HeaderTest } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];

export function readCsv(text: string, test: HeaderTest): Contents {
  const lines = text.replace(/\r\n?/g, '\n');
  const parse = (delimiter?: string, preview = 0) =>
    Papa.parse<string[]>(lines, { delimiter, preview });

  // The library's own guess is misled by a title line and by decimal commas.
  const { data, errors } = parse(
    greatest(DELIMITERS, (one) => findHeader(parse(one, HEADER_WITHIN_ROWS).data, test).likeness),
  );
  // With the delimiter given and no header asked for, only a quotation mark can be at fault.
  if (errors[0]) {
    const label = numbered(ROW, errors[0].row ?? 0);
    throw new FileError({
      en: `${label.en} has a quotation mark that is out of place, or never closed.`,
      ar: `في ${label.ar} علامة اقتباس في غير موضعها أو لم تُغلق.`,
    });
  }
  return { rows: tableRows(data, findHeader(data, test)), remarks: [] };
}
