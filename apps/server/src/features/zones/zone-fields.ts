import {
  dirhamsToFils,
  isZoneCode,
  MAX_RATE_FILS,
  normaliseCode,
  ZONE_TYPES,
  type ZoneType,
} from '@city/domain';
import { asNumber, asText, foldName, oneOf, refuse } from '../../platform/imports/fields.ts';

const MAX_RATE_DIRHAMS = MAX_RATE_FILS / 100;

export function readCode(value: unknown): string {
  const code = normaliseCode(asText(value));
  return isZoneCode(code)
    ? code
    : refuse(
        { en: 'up to 12 Latin letters and digits', ar: 'أحرفًا لاتينية وأرقامًا لا تتجاوز 12 خانة' },
        value,
      );
}

export function readType(value: unknown): ZoneType {
  return (
    ZONE_TYPES.find((type) => foldName(type) === foldName(asText(value))) ??
    refuse(oneOf(ZONE_TYPES), value)
  );
}

export function readRate(value: unknown): number {
  const dirhams = asNumber(value);
  const fils = dirhams > 0 && dirhams <= MAX_RATE_DIRHAMS && dirhamsToFils(dirhams);
  return (
    fils ||
    refuse(
      {
        en: `dirhams from 0.01 to ${MAX_RATE_DIRHAMS} with at most two decimals`,
        ar: `مبلغًا بالدرهم من 0.01 إلى ${MAX_RATE_DIRHAMS} بخانتين عشريتين على الأكثر`,
      },
      value,
    )
  );
}
