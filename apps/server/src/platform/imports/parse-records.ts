import type { ImportColumns } from '@city/contract';
import { formats, localise, type Locale, type Localised } from '@city/domain';
import { ReadError, foldName, isBlank } from './fields.ts';
import { FileError } from './formats/contents.ts';

export interface Parsed<T> {
  records: T[];
  problems: Localised[];
  /** Worth knowing, but no reason to refuse the file. */
  remarks?: Localised[];
  columns?: ImportColumns;
}

/** Reads one field, or notes its problem. A field with no `fallback` is required. */
export type FieldReader = <T>(
  name: string,
  read: (value: unknown) => T,
  fallback?: T,
) => T | undefined;

interface Entry {
  /** Where it stands in the file, such as "Row 4". */
  label: Localised;
  fields: object;
}

/** Whether the entry has such a field at all, even an empty one. */
export type FieldCheck = (name: string) => boolean;

export type RecordReader = (field: FieldReader, has: FieldCheck) => { id: string | undefined };

export function refuseFile(error: unknown): Parsed<never> {
  if (error instanceof FileError) return { records: [], problems: [error.words] };
  throw error;
}

type Fault = [field: string, words: Localised];

const about = (name: Localised, fault: Localised): Localised => ({
  en: `${name.en} ${fault.en}`,
  ar: `الحقل ${name.ar} ${fault.ar}`,
});

function readerOf(values: Map<string, unknown>, faults: Fault[]): FieldReader {
  return (name, read, fallback) => {
    const value = values.get(foldName(name));
    try {
      if (!isBlank(value)) return read(value);
      if (fallback === undefined) throw new ReadError({ en: 'is missing', ar: 'ناقص' });
      return fallback;
    } catch (error) {
      if (!(error instanceof ReadError)) throw error;
      faults.push([name, error.words]);
      return undefined;
    }
  };
}

/** Each problem names its entry and field. With any, there are no records. */
export function readRecords<T>(
  entries: Entry[],
  read: RecordReader,
  nameOf: (field: string) => Localised,
): Parsed<T> {
  const problems: Localised[] = [];
  const firstUse = new Map<string, Localised>();
  const records = entries.map(({ label, fields }) => {
    const faults: Fault[] = [];
    const values = new Map(Object.entries(fields).map(([name, value]) => [foldName(name), value]));
    const record = read(readerOf(values, faults), (name) => values.has(foldName(name)));
    const { id } = record;
    const earlier = id && firstUse.get(id);
    if (earlier)
      faults.push([
        'id',
        {
          en: `is already used by ${earlier.en.toLowerCase()}`,
          ar: `مستخدم من قبل في ${earlier.ar}`,
        },
      ]);
    else if (id) firstUse.set(id, label);

    const named = (locale: Locale) => (id ? ` (${formats[locale].code(id)})` : '');
    for (const fault of faults.map(([field, words]) => about(nameOf(field), words)))
      problems.push(localise((locale) => `${label[locale]}${named(locale)}: ${fault[locale]}.`));
    return record;
  });
  return { records: problems.length > 0 ? [] : (records as T[]), problems };
}
