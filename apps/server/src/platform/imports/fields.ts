import { stripVTControlCharacters } from 'node:util';
import {
  normaliseCode,
  normaliseDigits,
  normaliseLine,
  ownDirection,
  textLength,
  type Localised,
} from '@city/domain';

const MAX_NAME_LENGTH = 100;

/** Thrown for a field, its words continue a sentence that starts with the field's name. */
export class ReadError extends Error {
  readonly words: Localised;
  constructor(words: Localised) {
    super(words.en);
    this.words = words;
  }
}

/** The start of something in a file, for a message. */
export const quote = (value: unknown) =>
  normaliseLine(JSON.stringify(value).slice(0, 60)).toWellFormed();

export function refuse(expected: Localised, value: unknown): never {
  const given = quote(value);
  throw new ReadError({
    en: `must be ${expected.en}, not ${given}`,
    ar: `يجب أن يكون ${expected.ar}، وليس ${ownDirection(given)}`,
  });
}

export const suchAs = (kind: Localised, example: string): Localised => ({
  en: `${kind.en} such as ${example}`,
  ar: `${kind.ar} مثل ${ownDirection(example)}`,
});

export const oneOf = (words: readonly string[]): Localised => ({
  en: `one of ${words.join(', ')}`,
  ar: `إحدى القيم ${ownDirection(words.join(', '))}`,
});

export const textUpTo = (maxLength: number): Localised => ({
  en: `text of up to ${maxLength} characters`,
  ar: `نصًا لا يتجاوز ${maxLength} حرف`,
});

/** GIS tools rewrite `nameEn` as `NAMEEN`, `name_en` or `name:en`. */
export const foldName = (name: string) => normaliseCode(name).replace(/[_():.]/g, '');

/** The same tools export numbers as text and numeric codes as numbers. */
export const asText = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

export const isBlank = (value: unknown) =>
  typeof value === 'string' ? normaliseLine(value) === '' : value === undefined || value === null;

/** A separator before three digits could mark thousands or decimals, so such text is not a number. */
export function asNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  const text = normaliseDigits(asText(value)).trim();
  return /^\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** What is left of Arabic that was saved in another encoding, lost altogether, or decoded twice. */
const GARBLED = /\uFFFD|\?{2}|[ÃØÙ][\u0080-\u00BF\u2018-\u2030]|â€|ط[\u00A1-\u00BA]/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NULL|NUM|SPILL|CALC|ERROR)!)$/;

function checkLegible(text: string): void {
  if (GARBLED.test(text))
    throw new ReadError({
      en: `is garbled (${quote(text)}): save the file as UTF-8`,
      ar: `غير مقروء (${ownDirection(quote(text))}): احفظ الملف بترميز UTF-8`,
    });
  if (FORMULA_ERROR.test(text))
    throw new ReadError({
      en: `is a formula with no result (${text}): correct it in the spreadsheet, and save again`,
      ar: `صيغة بلا نتيجة (${ownDirection(text)}): صحّحها في جدول البيانات واحفظه من جديد`,
    });
}

export function readLine(value: unknown, maxLength: number): string {
  checkLegible(asText(value));
  const line = normaliseLine(stripVTControlCharacters(asText(value))).normalize();
  const isLine = line !== '' && line.isWellFormed() && textLength(line) <= maxLength;
  return isLine ? line : refuse(textUpTo(maxLength), value);
}

export const readName = (value: unknown) => readLine(value, MAX_NAME_LENGTH);

/** A count has no fraction, so `1,250` can only mean thousands. `80,000` could also mean 80. */
const IN_THOUSANDS = /^(?!\d+,000$)\d{1,3}([, \u066C]\d{3})+$/;

export const wholeNumber = (least: number, most: number) => (value: unknown) => {
  const text = normaliseDigits(asText(value)).trim();
  const number = asNumber(IN_THOUSANDS.test(text) ? text.replace(/\D/g, '') : value);
  const isInRange = Number.isInteger(number) && number >= least && number <= most;
  return isInRange
    ? number
    : refuse(
        { en: `a whole number from ${least} to ${most}`, ar: `عددًا صحيحًا من ${least} إلى ${most}` },
        value,
      );
};
