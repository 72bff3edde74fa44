import { unzipSync } from 'fflate';
import { FileError, MAX_IMPORT_MEGABYTES, type Contents } from './contents.ts';
import { readCsv } from './csv.ts';
import { readGeoJson } from './geojson.ts';
import { readKml } from './kml.ts';
import type { HeaderTest } from './table.ts';
import { decodeText, parseJson } from './text.ts';
import { NOT_UNPACKED, readWorkbook } from './workbook.ts';

const ZIP = '504b0304';
/** An XLS, or any workbook that has a password. */
const COMPOUND_FILE = 'd0cf11e0';

const NOT_TEXT = {
  en: 'The file is not a workbook, a KMZ, or text that was saved as UTF-8.',
  ar: 'الملف ليس جدول بيانات ولا KMZ ولا نصًا محفوظًا بترميز UTF-8.',
};

function unzipKml(bytes: Buffer): string[] {
  let unpackedBytes = 0;
  try {
    const files = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!/\.kml$/i.test(name) || name.startsWith('__MACOSX/')) return false;
        unpackedBytes += originalSize;
        if (unpackedBytes > MAX_IMPORT_MEGABYTES * 1e6) throw new RangeError('Too large');
        return true;
      },
    });
    return Object.values(files).map((file) => decodeText(Buffer.from(file)));
  } catch {
    throw new FileError(NOT_UNPACKED);
  }
}

/** Tells the format by the content. */
export async function readContents(bytes: Buffer, test: HeaderTest): Promise<Contents> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) return readWorkbook(bytes, test);
  if (signature === ZIP) {
    const documents = unzipKml(bytes);
    return documents.length > 0 ? readKml(documents) : readWorkbook(bytes, test);
  }

  const text = decodeText(bytes);
  if (text.includes('\0')) throw new FileError(NOT_TEXT);
  if (/^\s*(\[\s*)?\{|"type": ?"Feature/.test(text)) return readGeoJson(parseJson(text));
  return /^\s*</.test(text) ? readKml([text]) : readCsv(text, test);
}
