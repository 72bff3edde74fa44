import {
  dirhamsToFils,
  isZoneCode,
  MAX_RATE_FILS,
  normaliseCode,
  normaliseDigits,
  normaliseLine,
  textLength,
  ZONE_TYPES,
  type ZoneType,
} from '@city/domain';

const MAX_NAME_LENGTH = 100;
const MAX_RATE_DIRHAMS = MAX_RATE_FILS / 100;

/** Its message continues a sentence that starts with the field's name. */
export class FieldError extends Error {}

export function refuse(expected: string, value: unknown): never {
  throw new FieldError(`must be ${expected}, not ${JSON.stringify(value).slice(0, 60)}`);
}

/** GIS tools rewrite `nameEn` as `NAMEEN` or `name_en`. */
export const foldName = (name: string) => normaliseCode(name).replaceAll('_', '');

/** The same tools export numbers as text and numeric codes as numbers. */
export const asText = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

/** A separator before three digits could mark thousands or decimals, so such text is not a number. */
function asNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  const text = normaliseDigits(asText(value)).trim();
  return /^\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function readCode(value: unknown): string {
  const code = normaliseCode(asText(value));
  return isZoneCode(code) ? code : refuse('up to 12 Latin letters and digits', value);
}

export function readName(value: unknown): string {
  const name = normaliseLine(asText(value)).normalize();
  const isName = name !== '' && name.isWellFormed() && textLength(name) <= MAX_NAME_LENGTH;
  return isName ? name : refuse(`text of up to ${MAX_NAME_LENGTH} characters`, value);
}

export function readType(value: unknown): ZoneType {
  return (
    ZONE_TYPES.find((type) => foldName(type) === foldName(asText(value))) ??
    refuse(ZONE_TYPES.join(' or '), value)
  );
}

export function readRate(value: unknown): number {
  const dirhams = asNumber(value);
  const fils = dirhams > 0 && dirhams <= MAX_RATE_DIRHAMS && dirhamsToFils(dirhams);
  return (
    fils || refuse(`dirhams from 0.01 to ${MAX_RATE_DIRHAMS} with at most two decimals`, value)
  );
}

export const wholeNumber = (least: number, most: number) => (value: unknown) => {
  const number = asNumber(value);
  const isInRange = Number.isInteger(number) && number >= least && number <= most;
  return isInRange ? number : refuse(`a whole number from ${least} to ${most}`, value);
};
