import { Day } from '@city/contract';
import { normaliseCode, normaliseDigits, normaliseLine, textLength } from '@city/domain';
import { Value } from 'typebox/value';

export const MAX_NAME_LENGTH = 100;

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
export function asNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  const text = normaliseDigits(asText(value)).trim();
  return /^\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function readLine(value: unknown, maxLength: number): string {
  const line = normaliseLine(asText(value)).normalize();
  const isLine = line !== '' && line.isWellFormed() && textLength(line) <= maxLength;
  return isLine ? line : refuse(`text of up to ${maxLength} characters`, value);
}

export const readName = (value: unknown) => readLine(value, MAX_NAME_LENGTH);

/** A spreadsheet's date cell arrives as midnight in UTC. */
export function readDay(value: unknown): string {
  const text = value instanceof Date ? value.toISOString().slice(0, 10) : asText(value);
  const day = normaliseDigits(text).trim();
  return Value.Check(Day, day) && day >= '2000' ? day : refuse('a date such as 2030-12-02', value);
}

export const wholeNumber = (least: number, most: number) => (value: unknown) => {
  const number = asNumber(value);
  const isInRange = Number.isInteger(number) && number >= least && number <= most;
  return isInRange ? number : refuse(`a whole number from ${least} to ${most}`, value);
};
