import { normaliseLine, ownDirection, type Localised } from '@city/domain';
import { foldName } from '../../../platform/imports/fields.ts';
import { parseRecords, refuseFile, type Parsed } from '../../../platform/imports/parse-records.ts';

const MAX_NAMES_SHOWN = 30;

type Format = Parameters<typeof parseRecords>[1] & { fields: string[] };

/** Parses a file, and names the fields in it that its format does not have. */
export function parseKnownFields<T>(bytes: Uint8Array, format: Format) {
  const known = new Set(format.fields.map(foldName));
  let entries: object[] | undefined;
  const parsed = parseRecords<T>(bytes, {
    ...format,
    entriesOf: (json) => (entries = format.entriesOf(json)),
  });
  const unknownFields = [...new Set(entries?.flatMap(Object.keys))]
    .filter((name) => !known.has(foldName(name)))
    .slice(0, MAX_NAMES_SHOWN)
    .map((name) => JSON.stringify(normaliseLine(name).slice(0, 60)))
    .join(', ');
  return { parsed, unknownFields };
}

/** For a JSON list in which a misspelt field would change what people pay, and so is refused. */
export function parseStrictList<T>(
  bytes: Uint8Array,
  format: Omit<Format, 'entriesOf'>,
  fieldsOf = (entry: object): object => ({ ...entry }),
): Parsed<T> {
  const { parsed, unknownFields } = parseKnownFields<T>(bytes, {
    ...format,
    entriesOf: (json) =>
      Array.isArray(json) && json.every((entry) => entry instanceof Object)
        ? json.map(fieldsOf)
        : undefined,
  });
  if (!unknownFields) return parsed;

  const known = format.fields.join(', ');
  const problem: Localised = {
    en: `Unknown fields: ${unknownFields}. The fields are ${known}.`,
    ar: `حقول غير معروفة: ${ownDirection(unknownFields)}. الحقول هي ${ownDirection(known)}.`,
  };
  return refuseFile(problem);
}
