import {
  LOCATION_CATEGORIES,
  LOCATION_CATEGORY_NAMES,
  normaliseDigits,
  normaliseLine,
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
  refuse,
  suchAs,
} from '../../platform/imports/fields.ts';
import {
  checkInEmirate,
  partsOf,
  readCoordinate,
  roundDegrees,
} from '../../platform/imports/geometry.ts';
import { readDay } from '../../platform/imports/read-day.ts';

const OnePoint = Type.Tuple([Type.Array(Type.Number(), { minItems: 2 })]);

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
  const text = normaliseDigits(asText(value)).trim();
  const [, degrees] = /^([+-]?\d+(?:[.,]\d+)?(?:E[+-]\d+)?) ?°? ?[NE]?$/i.exec(text) ?? [];
  return degrees
    ? Number(degrees.replace(',', '.'))
    : refuse(suchAs({ en: 'degrees', ar: 'درجات' }, '25.2048'), value);
}

export function pointAt(position: number[]): Point {
  const coordinate = readCoordinate(position.map(roundDegrees));
  checkInEmirate(coordinate);
  return toPoint(coordinate);
}

export function readPointGeometry(geometry: unknown): Point {
  const points = partsOf(geometry, 'Point');
  if (!Value.Check(OnePoint, points))
    throw new ReadError({
      en: 'must be one Point of [longitude, latitude] numbers',
      ar: 'يجب أن يكون نقطة Point واحدة برقمي خط الطول ثم خط العرض',
    });
  return pointAt(points[0]);
}

/** Neither a space nor a comma parts `Dec 25, 2030`. */
const BETWEEN_DAYS = /[;،\n]|,(?! ?\d{4}(?![-/.]))|(?<=-\p{Nd}{2})\s/u;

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
