import {
  dirhamsToFils,
  isZoneCode,
  LONGEST_STAY_MINUTES,
  MAX_PRICE_FILS,
  MAX_RATE_FILS,
  normaliseCode,
  PARKING_STEP_MINUTES,
  ZONE_TYPES,
  type ZoneType,
} from '@city/domain';
import {
  asNumber,
  asText,
  foldName,
  isBlank,
  oneOf,
  readName,
  refuse,
  wholeNumber,
} from '../../../platform/imports/fields.ts';

const MAX_OTHER_NAMES = 20;

export function readCode(value: unknown): string {
  const code = normaliseCode(asText(value));
  return isZoneCode(code)
    ? code
    : refuse(
        { en: 'up to 12 Latin letters and digits', ar: 'أحرفًا لاتينية وأرقامًا لا تتجاوز 12 خانة' },
        value,
      );
}

export function readOtherNames(value: unknown): string[] {
  const names = (typeof value === 'string' ? value.split(/[,;|،؛\n]/) : [value].flat()).filter(
    (name) => !isBlank(name),
  );
  if (names.length > MAX_OTHER_NAMES)
    refuse(
      { en: `up to ${MAX_OTHER_NAMES} names`, ar: `${MAX_OTHER_NAMES} اسمًا على الأكثر` },
      value,
    );
  return [...new Set(names.map(readName))];
}

export function readType(value: unknown): ZoneType {
  return (
    ZONE_TYPES.find((type) => foldName(type) === foldName(asText(value))) ??
    refuse(oneOf(ZONE_TYPES), value)
  );
}

function readDirhams(value: unknown, mostFils: number): number {
  const [dirhams, most] = [asNumber(value), mostFils / 100];
  const fils = dirhams > 0 && dirhams <= most && dirhamsToFils(dirhams);
  return (
    fils ||
    refuse(
      {
        en: `dirhams from 0.01 to ${most} with at most two decimals`,
        ar: `مبلغًا بالدرهم من 0.01 إلى ${most} بخانتين عشريتين على الأكثر`,
      },
      value,
    )
  );
}

export const readRate = (value: unknown) => readDirhams(value, MAX_RATE_FILS);
export const readPrice = (value: unknown) => readDirhams(value, MAX_PRICE_FILS);
export const readLongestStay = wholeNumber(PARKING_STEP_MINUTES, LONGEST_STAY_MINUTES);
