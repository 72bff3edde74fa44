import { formats, ownDirection, type Localised } from '@city/domain';
import { EncryptedFileError, read, type Sheet } from 'hucre';
import { isBlank, quote } from '../fields.ts';
import { FileError, MAX_IMPORT_MEGABYTES, toHeading, type Contents } from './contents.ts';
import { findHeader, tableRows, type HeaderTest } from './table.ts';

const MAX_CELLS = 2_000_000;
const HIDDEN_ROWS_SHOWN = 20;

/** A merge across so many columns is a title or a section's heading. */
const BANNER_COLUMNS = 3;

const LOCKED = {
  en: 'The workbook needs a password. Save a copy without one.',
  ar: 'جدول البيانات محمي بكلمة مرور. احفظ نسخة بلا كلمة مرور.',
};

export const NOT_UNPACKED = {
  en: `The file is not a workbook or a KMZ that can be opened: it is damaged, of another kind, or over ${MAX_IMPORT_MEGABYTES} MB unpacked. Save it again as XLSX, CSV or KML.`,
  ar: `تعذّر فتح الملف كجدول بيانات أو KMZ: فهو تالف أو من نوع آخر أو يتجاوز ${MAX_IMPORT_MEGABYTES} ميغابايت بعد فكه. احفظه من جديد بصيغة XLSX أو CSV أو KML.`,
};

const sheetPassedOver = ({ name }: Sheet): Localised => ({
  en: `The sheet ${quote(name)} is not read, since it is hidden or lacks the columns.`,
  ar: `الورقة ${ownDirection(quote(name))} لم تُقرأ لأنها مخفية أو تنقصها الأعمدة.`,
});

function rowsPassedOver({ name, rows, rowDefs }: Sheet): Localised[] {
  const hidden = rows.flatMap((cells, index) =>
    rowDefs?.get(index)?.hidden && !cells.every(isBlank) ? String(index + 1) : [],
  );
  if (hidden.length === 0) return [];
  const shown =
    hidden.length > HIDDEN_ROWS_SHOWN ? [...hidden.slice(0, HIDDEN_ROWS_SHOWN), '…'] : hidden;
  return [
    {
      en: `Hidden rows of the sheet ${quote(name)} are not read: ${formats.en.list(shown)}.`,
      ar: `الصفوف المخفية في الورقة ${ownDirection(quote(name))} لم تُقرأ: ${formats.ar.list(shown)}.`,
    },
  ];
}

/** The cells as someone sees them who opens the sheet. */
function asItLooks({ rows, cells, merges = [], rowDefs }: Sheet): unknown[][] {
  // A program that writes a formula may not work it out, and its cell must not pass for an empty one.
  const table = rows.map((values, row) =>
    values.map(
      (value, column) => value ?? (cells?.get(`${row},${column}`)?.formula ? '#N/A' : null),
    ),
  );
  // A row with no cell of its own is only the lower part of a tall one.
  const isEmpty = table.map((row) => row.every(isBlank));
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const top = table[startRow] ?? [];
    const isBanner =
      endCol - startCol + 1 >= BANNER_COLUMNS && top.filter((cell) => !isBlank(cell)).length === 1;
    const value = isBanner ? null : (top[startCol] ?? null);
    for (const row of table.slice(startRow, endRow + 1)) row[startCol] = value;
  }
  return table.map((row, index) => (isEmpty[index] || rowDefs?.get(index)?.hidden ? [] : row));
}

async function openSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const limits = { maxTotalCells: MAX_CELLS, maxDecompressedBytes: MAX_IMPORT_MEGABYTES * 1e6 };
    return (await read(bytes, limits)).sheets;
  } catch (error) {
    throw new FileError(error instanceof EncryptedFileError ? LOCKED : NOT_UNPACKED);
  }
}

export async function readWorkbook(bytes: Buffer, test: HeaderTest): Promise<Contents> {
  const sheets = (await openSheets(bytes)).filter(({ rows }) => !rows.flat().every(isBlank));
  const shown = sheets
    .filter(({ hidden, veryHidden }) => !hidden && !veryHidden)
    .map((sheet) => {
      const table = asItLooks(sheet);
      return { sheet, table, header: findHeader(table, test) };
    });
  const known = shown.filter(({ header }) => test.hasKeyFields(header.headings));
  const used = known.length > 0 ? known : shown.slice(0, 1);

  return {
    rows: used.flatMap(({ sheet, table, header }) => {
      const name = toHeading(sheet.name);
      const noun = { en: `Sheet ${name}, row`, ar: `الورقة ${ownDirection(name)}، الصف` };
      return tableRows(table, header, used.length > 1 ? noun : undefined);
    }),
    remarks: sheets.flatMap((sheet) =>
      used.some((one) => one.sheet === sheet) ? rowsPassedOver(sheet) : sheetPassedOver(sheet),
    ),
  };
}
