import {
  LOCATION_CATEGORIES,
  LOCATION_CATEGORY_NAMES,
  normaliseDigits,
  normaliseLine,
  ownDirection,
  toPoint,
  type LocationCategory,
  type Point,
} from '@city/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import {
  asText,
  ReadError,
  foldName,
  oneOf,
  readDay,
  readLine,
  refuse,
  suchAs,
} from '../../platform/imports/fields.ts';
import { readCoordinate } from '../../platform/imports/geojson.ts';

/** What is left of Arabic that was saved in another encoding, lost altogether, or decoded twice. */
const GARBLED = /\uFFFD|\?{3}|[ÃØÙ][\u0080-\u00BF\u2018-\u2030]|â€|ط[\u00A1-\u00BF]/;

const PointGeometry = Type.Object({
  type: Type.Literal('Point'),
  coordinates: Type.Array(Type.Number(), { minItems: 2 }),
});

export const legibleText = (maxLength: number) => (value: unknown) => {
  if (!GARBLED.test(asText(value))) return readLine(value, maxLength);
  const start = asText(value).slice(0, 30);
  throw new ReadError({
    en: `is garbled (${start}): save the file as UTF-8`,
    ar: `غير مقروء (${ownDirection(start)}): احفظ الملف بترميز UTF-8`,
  });
};

const foldCategory = (name: string) => foldName(name).replace('CENTER', 'CENTRE').replace(/S$/, '');

const CATEGORIES_BY_NAME = new Map(
  LOCATION_CATEGORIES.flatMap((category) =>
    [category, ...Object.values(LOCATION_CATEGORY_NAMES[category])].map(
      (name) => [foldCategory(name), category] as const,
    ),
  ),
);

export const findCategory = (value: unknown) => CATEGORIES_BY_NAME.get(foldCategory(asText(value)));

export const readCategory = (value: unknown): LocationCategory =>
  findCategory(value) ?? refuse(oneOf(LOCATION_CATEGORIES), value);

export function readDegrees(value: unknown): number {
  const text = normaliseDigits(asText(value))
    .replace(/\p{Cf}/gu, '')
    .trim();
  const [, degrees] = /^([+-]?\d+(?:[.,]\d+)?(?:E[+-]\d+)?) ?°? ?[NE]?$/i.exec(text) ?? [];
  return degrees
    ? Number(degrees.replace(',', '.'))
    : refuse(suchAs({ en: 'degrees', ar: 'درجات' }, '25.2048'), value);
}

/** To about ten centimetres, so that a spreadsheet's rounding errors are not changes. */
export const pointAt = (position: number[]): Point =>
  toPoint(readCoordinate(position.map((degrees) => Number(degrees.toFixed(6)))));

export function readPointGeometry(geometry: unknown): Point {
  if (!Value.Check(PointGeometry, geometry))
    throw new ReadError({
      en: 'must be a Point of [longitude, latitude] numbers',
      ar: 'يجب أن يكون Point برقمي خط الطول ثم خط العرض',
    });
  return pointAt(geometry.coordinates);
}

/** A space parts only whole dates, so that a refusal can quote all of `25 Dec 2030`. */
const BETWEEN_DAYS = /[,;،]|(?<=-\p{Nd}{2})\s/u;

export function readClosures(value: unknown): string[] {
  const days =
    typeof value === 'string'
      ? value.split(BETWEEN_DAYS).filter((day) => day.trim())
      : [value].flat();
  return [...new Set(days.map(readDay))].sort();
}

export function readYesOrNo(value: unknown): boolean {
  const word = normaliseLine(typeof value === 'boolean' ? String(value) : asText(value));
  if (/^(yes|y|true|1)$/i.test(word)) return true;
  return /^(no|n|false|0)$/i.test(word) ? false : refuse(oneOf(['yes', 'no']), value);
}
