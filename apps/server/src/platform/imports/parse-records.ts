import { FieldError, foldName } from './fields.ts';

export interface Parsed<T> {
  records: T[];
  problems: string[];
  /** Worth knowing, but no reason to refuse the file. */
  remarks?: string[];
}

/** Reads one field, or notes its problem. A field with no `fallback` is required. */
export type FieldReader = <T>(
  name: string,
  read: (value: unknown) => T,
  fallback?: T,
) => T | undefined;

export interface Entry {
  /** Where it stands in the file, such as "Row 4". */
  label: string;
  fields: object;
}

/** Whether the entry has such a field at all, even an empty one. */
export type FieldCheck = (name: string) => boolean;

type RecordReader = (field: FieldReader, has: FieldCheck) => { id: string | undefined };

interface JsonFormat {
  /** What the file calls one entry, such as "Feature". */
  noun: string;
  expected: string;
  /** Each entry's fields, or undefined when the file has another shape. */
  entriesOf(json: unknown): object[] | undefined;
  read: RecordReader;
}

export const refuseFile = (problem: string) => ({ records: [], problems: [problem] });

function readerOf(values: Map<string, unknown>, faults: string[]): FieldReader {
  return (name, read, fallback) => {
    const value: unknown = values.get(foldName(name)) ?? '';
    try {
      if (typeof value !== 'string' || value.trim() !== '') return read(value);
      if (fallback === undefined) throw new FieldError('is missing');
      return fallback;
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      faults.push(`${name} ${error.message}`);
      return undefined;
    }
  };
}

/** Each problem names its entry and field. With any, there are no records. */
export function readRecords<T>(entries: Entry[], read: RecordReader): Parsed<T> {
  const problems: string[] = [];
  const firstUse = new Map<string, string>();
  const records = entries.map(({ label, fields }) => {
    const faults: string[] = [];
    const values = new Map(Object.entries(fields).map(([name, value]) => [foldName(name), value]));
    const record = read(readerOf(values, faults), (name) => values.has(foldName(name)));
    const { id } = record;
    if (id && firstUse.has(id)) faults.push(`id is already used by ${firstUse.get(id)}`);
    else if (id) firstUse.set(id, label.toLowerCase());

    for (const fault of faults) problems.push(`${label}${id ? ` (${id})` : ''}: ${fault}.`);
    return record;
  });
  return { records: problems.length > 0 ? [] : (records as T[]), problems };
}

export function parseRecords<T>(bytes: Uint8Array, format: JsonFormat): Parsed<T> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return refuseFile(`The file is not JSON saved as UTF-8: ${(error as Error).message}`);
  }
  const entries = format
    .entriesOf(json)
    ?.map((fields, index) => ({ label: `${format.noun} ${index + 1}`, fields }));
  return entries?.length
    ? readRecords(entries, format.read)
    : refuseFile(`The file must be ${format.expected}.`);
}
