import type { Localised } from '@city/domain';
import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { asText, ReadError } from '../../platform/imports/fields.ts';
import { FEATURE, featuresOf } from '../../platform/imports/geojson.ts';
import { numbered, type Entry } from '../../platform/imports/parse-records.ts';
import { matchColumns } from './columns.ts';

const ROW = { en: 'Row', ar: 'الصف' };
const PLACEMARK = { en: 'Placemark', ar: 'العلامة' };
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;
const UTF_16_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function withOurNames(fields: Record<string, unknown>, columns: Map<string, string>) {
  const ours = Array.from(columns, ([field, heading]) => [field, fields[heading]] as const);
  return { ...fields, ...Object.fromEntries(ours) };
}

const isHeader = (row: unknown[]) => {
  const columns = matchColumns(row.map(asText));
  return columns.has('lat') && columns.has('lng');
};

const hasHeader = (rows: unknown[][]) => rows.slice(0, HEADER_WITHIN_ROWS).some(isHeader);
const isFilled = (cell: unknown) => asText(cell).trim() !== '';

/** Rows keep the numbers that a spreadsheet shows. Titles, empty rows and repeated headers are passed over. */
function tableEntries(rows: unknown[][], noun = ROW): Entry[] {
  const headerAt = rows.findIndex(isHeader);
  const headings = rows[headerAt]?.map(asText) ?? [];
  const columns = matchColumns(headings);
  return rows.flatMap((row, index) => {
    if (index <= headerAt || !row.some(isFilled) || row.join() === headings.join()) return [];
    const label = numbered(noun, index);
    if (row.slice(headings.length).some(isFilled))
      throw new ReadError({
        en: `${label.en} has more cells than the header. Put quotes around text with commas`,
        ar: `خلايا ${label.ar} أكثر من العناوين. ضع النص الذي فيه فواصل بين علامتي اقتباس`,
      });
    const cells = Object.fromEntries(headings.map((heading, column) => [heading, row[column]]));
    return [{ label, fields: withOurNames(cells, columns) }];
  });
}

function csvEntries(text: string): Entry[] {
  const parse = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, preview });
  // The library's own guess is misled by a title line and by decimal commas.
  const delimiter = DELIMITERS.find((one) => hasHeader(parse(one, HEADER_WITHIN_ROWS).data));
  if (!delimiter) return [];
  const { data, errors } = parse(delimiter);
  // With the delimiter given and no header asked for, only a quotation mark can be at fault.
  if (errors[0]) {
    const label = numbered(ROW, errors[0].row ?? 0);
    throw new ReadError({
      en: `${label.en}: ${errors[0].message}`,
      ar: `في ${label.ar} علامة اقتباس في غير موضعها`,
    });
  }
  return tableEntries(data);
}

async function workbookEntries(bytes: Buffer): Promise<Entry[]> {
  const sheets = (await readWorkbook(bytes)).filter(({ data }) => hasHeader(data));
  return sheets.flatMap(({ sheet, data }) =>
    tableEntries(
      data,
      sheets.length > 1 ? { en: `Sheet ${sheet}, row`, ar: `الورقة ${sheet}، الصف` } : ROW,
    ),
  );
}

const featureEntries = (collection: unknown, noun: Localised): Entry[] =>
  (featuresOf(collection) ?? []).map((fields, index) => ({
    label: numbered(noun, index),
    fields: withOurNames(fields, matchColumns(Object.keys(fields))),
  }));

/** Tells the format by the content. Bytes that are not text stay as U+FFFD, to be refused by row. */
export async function readLocationEntries(bytes: Buffer): Promise<Entry[]> {
  if (bytes.toString('hex', 0, 4) === '504b0304') return workbookEntries(bytes);
  const text = new TextDecoder(UTF_16_MARKS[bytes.toString('hex', 0, 2)]).decode(bytes);
  const content = text.trim();
  if (content.startsWith('{')) return featureEntries(JSON.parse(content), FEATURE);
  if (!content.startsWith('<')) return csvEntries(text);
  const xml = new DOMParser({ onError: onErrorStopParsing }).parseFromString(content, 'text/xml');
  return featureEntries(kml(xml), PLACEMARK);
}
