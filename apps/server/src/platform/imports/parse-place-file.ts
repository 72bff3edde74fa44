import { ownDirection } from '@city/domain';
import { headerTest, matchColumns, quoteName, type Choices, type Fields } from './columns.ts';
import { foldName, quote } from './fields.ts';
import { FileError, toHeading } from './formats/contents.ts';
import { readContents } from './formats/read-contents.ts';
import { readRecords, refuseFile, type Parsed, type RecordReader } from './parse-records.ts';

const MAX_ENTRIES = 20_000;

const EMPTY = {
  en: 'The file holds nothing to import. It must be CSV or a workbook with a header and rows, or GeoJSON, KML or KMZ with features.',
  ar: 'لا يحتوي الملف على ما يُستورد. يجب أن يكون CSV أو جدول بيانات بعناوين وصفوف، أو GeoJSON أو KML أو KMZ فيه عناصر.',
};

/** The one field that no column feeds. */
const GEOMETRY = { en: 'Geometry', ar: 'الشكل الجغرافي' };

const TOO_LONG = {
  en: `The file holds more than ${MAX_ENTRIES} entries.`,
  ar: `يحتوي الملف على أكثر من ${MAX_ENTRIES} عنصر.`,
};

/** A file, with the administrator's choices of columns, each as `FIELD=HEADING`. */
export interface ImportFile {
  bytes: Buffer;
  columns?: string[];
}

function readChoices(lines: string[], fields: string[]): Choices {
  return new Map(
    lines.map((line) => {
      const [, name = '', heading] = /^(.*?)=(.*)$/s.exec(line) ?? [];
      const field = fields.find((one) => foldName(one) === foldName(name));
      if (field) return [field, toHeading(heading)];
      throw new FileError({
        en: `${quote(line)} must be FIELD=HEADING. The fields are ${fields.join(', ')}.`,
        ar: `يجب أن يكون ${ownDirection(quote(line))} بالشكل FIELD=HEADING. الحقول هي ${ownDirection(fields.join(', '))}.`,
      });
    }),
  );
}

/** Reads a file of zones or locations, in any format and under any headings. */
export async function parsePlaceFile<T>(
  file: ImportFile,
  fields: Fields,
  read: RecordReader,
): Promise<Parsed<T>> {
  try {
    const choices = readChoices(file.columns ?? [], Object.keys(fields));
    const { rows, remarks } = await readContents(file.bytes, headerTest(fields, choices));
    if (rows.length === 0) throw new FileError(EMPTY);
    if (rows.length > MAX_ENTRIES) throw new FileError(TOO_LONG);

    const { entries, columns, problems } = matchColumns(rows, fields, choices);
    const nameOf = (field: string) => quoteName(fields[field]?.name ?? GEOMETRY);
    const parsed =
      problems.length > 0 ? { records: [], problems } : readRecords<T>(entries, read, nameOf);
    return { ...parsed, columns, remarks };
  } catch (error) {
    return refuseFile(error);
  }
}
