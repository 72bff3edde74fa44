import { localise, ownDirection, type Localised } from '@city/domain';
import { foldName, quote } from './fields.ts';
import { FileError, numbered } from './formats/contents.ts';
import { decodeText, parseJson } from './formats/text.ts';
import { readRecords, refuseFile, type Parsed, type RecordReader } from './parse-records.ts';

const MAX_NAMES_SHOWN = 30;

interface ListFormat {
  /** What the file calls one entry, such as "Tariff". */
  noun: Localised;
  expected: Localised;
  fields: string[];
  read: RecordReader;
}

function readList(bytes: Buffer, { expected }: ListFormat): object[] {
  const json = parseJson(decodeText(bytes));
  if (Array.isArray(json) && json.length > 0 && json.every((entry) => entry instanceof Object))
    return json as object[];
  throw new FileError({
    en: `The file must be ${expected.en}.`,
    ar: `يجب أن يكون الملف ${expected.ar}.`,
  });
}

function checkFields(entries: object[], { fields }: ListFormat): void {
  const known = new Set(fields.map(foldName));
  const unknown = [...new Set(entries.flatMap(Object.keys))]
    .filter((name) => !known.has(foldName(name)))
    .slice(0, MAX_NAMES_SHOWN)
    .map(quote)
    .join(', ');
  if (unknown)
    throw new FileError({
      en: `Unknown fields: ${unknown}. The fields are ${fields.join(', ')}.`,
      ar: `حقول غير معروفة: ${ownDirection(unknown)}. الحقول هي ${ownDirection(fields.join(', '))}.`,
    });
}

/** For a JSON list in which a misspelt field would change what people pay, and so is refused. */
export function parseStrictList<T>(
  bytes: Buffer,
  format: ListFormat,
  fieldsOf = (entry: object) => entry,
): Parsed<T> {
  try {
    const entries = readList(bytes, format).map(fieldsOf);
    checkFields(entries, format);
    return readRecords(
      entries.map((fields, index) => ({ label: numbered(format.noun, index), fields })),
      format.read,
      // These files are written under our own keys, so the key is what to look for.
      (field) => localise(() => field),
    );
  } catch (error) {
    return refuseFile(error);
  }
}
