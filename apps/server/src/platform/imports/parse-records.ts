import {
  formats,
  localise,
  normaliseLine,
  ownDirection,
  type Locale,
  type Localised,
} from '@city/domain';
import { ReadError, foldName } from './fields.ts';

export interface Parsed<T> {
  records: T[];
  problems: Localised[];
  /** Worth knowing, but no reason to refuse the file. */
  remarks?: Localised[];
}

/** Reads one field, or notes its problem. A field with no `fallback` is required. */
export type FieldReader = <T>(
  name: string,
  read: (value: unknown) => T,
  fallback?: T,
) => T | undefined;

export interface Entry {
  /** Where it stands in the file, such as "Row 4". */
  label: Localised;
  fields: object;
}

/** Whether the entry has such a field at all, even an empty one. */
export type FieldCheck = (name: string) => boolean;

type RecordReader = (field: FieldReader, has: FieldCheck) => { id: string | undefined };

interface JsonFormat {
  /** What the file calls one entry, such as "Feature". */
  noun: Localised;
  expected: Localised;
  /** Each entry's fields, or undefined when the file has another shape. */
  entriesOf(json: unknown): object[] | undefined;
  read: RecordReader;
}

export const refuseFile = (problem: Localised) => ({ records: [], problems: [problem] });

export const numbered = (noun: Localised, index: number) =>
  localise((locale) => `${noun[locale]} ${index + 1}`);

/** A library explains itself only in English, and may quote several lines of the file. */
export function wordsOf(error: unknown): Localised {
  if (error instanceof ReadError) return error.words;
  const message = normaliseLine((error as Error).message);
  return { en: message, ar: ownDirection(message) };
}

const about = (field: string, fault: Localised): Localised => ({
  en: `${field} ${fault.en}`,
  ar: `الحقل ${field} ${fault.ar}`,
});

function readerOf(values: Map<string, unknown>, faults: Localised[]): FieldReader {
  return (name, read, fallback) => {
    const value: unknown = values.get(foldName(name)) ?? '';
    try {
      if (typeof value !== 'string' || value.trim() !== '') return read(value);
      if (fallback === undefined) throw new ReadError({ en: 'is missing', ar: 'ناقص' });
      return fallback;
    } catch (error) {
      if (!(error instanceof ReadError)) throw error;
      faults.push(about(name, error.words));
      return undefined;
    }
  };
}

/** Each problem names its entry and field. With any, there are no records. */
export function readRecords<T>(entries: Entry[], read: RecordReader): Parsed<T> {
  const problems: Localised[] = [];
  const firstUse = new Map<string, Localised>();
  const records = entries.map(({ label, fields }) => {
    const faults: Localised[] = [];
    const values = new Map(Object.entries(fields).map(([name, value]) => [foldName(name), value]));
    const record = read(readerOf(values, faults), (name) => values.has(foldName(name)));
    const { id } = record;
    const earlier = id && firstUse.get(id);
    if (earlier)
      faults.push(
        about('id', {
          en: `is already used by ${earlier.en.toLowerCase()}`,
          ar: `مستخدم من قبل في ${earlier.ar}`,
        }),
      );
    else if (id) firstUse.set(id, label);

    const named = (locale: Locale) => (id ? ` (${formats[locale].code(id)})` : '');
    for (const fault of faults)
      problems.push(localise((locale) => `${label[locale]}${named(locale)}: ${fault[locale]}.`));
    return record;
  });
  return { records: problems.length > 0 ? [] : (records as T[]), problems };
}

export function parseRecords<T>(bytes: Uint8Array, format: JsonFormat): Parsed<T> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return refuseFile({
      en: `The file is not JSON saved as UTF-8: ${wordsOf(error).en}`,
      ar: `الملف ليس بصيغة JSON وترميز UTF-8: ${wordsOf(error).ar}`,
    });
  }
  const entries = format
    .entriesOf(json)
    ?.map((fields, index) => ({ label: numbered(format.noun, index), fields }));
  return entries?.length
    ? readRecords(entries, format.read)
    : refuseFile({
        en: `The file must be ${format.expected.en}.`,
        ar: `يجب أن يكون الملف ${format.expected.ar}.`,
      });
}
