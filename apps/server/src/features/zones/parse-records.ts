import { FieldError, foldName } from './zone-fields.ts';

export interface Parsed<T> {
  records: T[];
  problems: string[];
}

/** Reads one field, or notes its problem. A field with no `fallback` is required. */
export type FieldReader = <T>(
  name: string,
  read: (value: unknown) => T,
  fallback?: T,
) => T | undefined;

interface Format {
  /** What the file calls one entry, such as "Feature". */
  noun: string;
  expected: string;
  /** Each entry's fields, or undefined when the file has another shape. */
  entriesOf(json: unknown): object[] | undefined;
  read(field: FieldReader): { id: string | undefined };
}

function fieldsOf(entry: object, faults: string[]): FieldReader {
  const values = new Map(Object.entries(entry).map(([name, value]) => [foldName(name), value]));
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

/** Reads a JSON file. Each problem names its entry and field; with any, there are no records. */
export function parseRecords<T>(bytes: Uint8Array, format: Format): Parsed<T> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const problem = `The file is not JSON saved as UTF-8: ${(error as Error).message}`;
    return { records: [], problems: [problem] };
  }
  const entries = format.entriesOf(json);
  if (!entries?.length) return { records: [], problems: [`The file must be ${format.expected}.`] };

  const problems: string[] = [];
  const firstUse = new Map<string, number>();
  const records = entries.map((entry, index) => {
    const faults: string[] = [];
    const record = format.read(fieldsOf(entry, faults));
    const { id } = record;
    if (id && firstUse.has(id))
      faults.push(`id is already used by ${format.noun.toLowerCase()} ${firstUse.get(id)}`);
    else if (id) firstUse.set(id, index + 1);

    const label = `${format.noun} ${index + 1}${id ? ` (${id})` : ''}`;
    for (const fault of faults) problems.push(`${label}: ${fault}.`);
    return record;
  });
  return { records: problems.length > 0 ? [] : (records as T[]), problems };
}
