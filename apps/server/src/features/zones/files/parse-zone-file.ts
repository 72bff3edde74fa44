import type { Zone } from '@city/contract';
import { leftToRight, ownDirection, type WeeklySchedule } from '@city/domain';
import { ReadError, readName, wholeNumber } from '../../../platform/imports/fields.ts';
import { FEATURE, featuresOf } from '../../../platform/imports/geojson.ts';
import type { FieldCheck, FieldReader, Parsed } from '../../../platform/imports/parse-records.ts';
import type { Pricing } from '../tariffs/versions.ts';
import { parseKnownFields } from './parse-known-fields.ts';
import { readOutline } from './read-outline.ts';
import { readSchedule } from './read-schedule.ts';
import { readCode, readLongestStay, readRate, readType } from './zone-fields.ts';

const MAX_CAPACITY = 1_000_000;
const OWN_PRICING = ['ratePerHour', 'maxMinutes', 'schedule'];

export type GivenZone = Omit<Zone, 'schedule'> & Partial<Pick<Zone, 'schedule'>>;

/** By the code of each tariff in force. */
type Tariffs = ReadonlyMap<string, Pricing>;

const tariffAmong = (tariffs: Tariffs) => (value: unknown) => {
  const code = readCode(value);
  const pricing = tariffs.get(code);
  if (pricing) return pricing;
  throw new ReadError({
    en: `names ${code}, which is not a tariff in force`,
    ar: `يذكر ${leftToRight(code)} وهي ليست تعرفة سارية`,
  });
};

function refuseBesideTariff(): never {
  throw new ReadError({
    en: 'cannot be given together with tariff',
    ar: 'لا يُذكر مع الحقل tariff',
  });
}

function readPricing(field: FieldReader, has: FieldCheck, tariffs: Tariffs) {
  const named = field<Pricing | null>('tariff', tariffAmong(tariffs), null);
  if (named !== null) {
    for (const name of OWN_PRICING) field(name, refuseBesideTariff, null);
    return named;
  }
  return {
    tariffId: null,
    rateFilsPerHour: field('ratePerHour', readRate),
    maxMinutes: field('maxMinutes', readLongestStay),
    ...(has('schedule') && {
      schedule: field<WeeklySchedule | null>('schedule', readSchedule, null),
    }),
  };
}

export function parseZoneFile(bytes: Uint8Array, tariffs: Tariffs = new Map()): Parsed<GivenZone> {
  const { parsed, unknownFields } = parseKnownFields<GivenZone>(bytes, {
    noun: FEATURE,
    expected: {
      en: 'a GeoJSON FeatureCollection with at least one feature',
      ar: 'بصيغة GeoJSON FeatureCollection وفيه عنصر واحد على الأقل',
    },
    fields: ['id', 'nameEn', 'nameAr', 'type', 'capacity', 'geometry', 'tariff', ...OWN_PRICING],
    entriesOf: featuresOf,
    read: (field, has) => ({
      id: field('id', readCode),
      name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
      type: field('type', readType),
      ...readPricing(field, has, tariffs),
      capacity: field('capacity', wholeNumber(1, MAX_CAPACITY)),
      polygon: field('geometry', readOutline),
    }),
  });
  if (!unknownFields) return parsed;

  const remark = {
    en: `These fields are not used: ${unknownFields}. Paid hours come only from schedule or tariff, and a new zone with neither is paid around the clock.`,
    ar: `هذه الحقول غير مستخدمة: ${ownDirection(unknownFields)}. ساعات الدفع تُقرأ من schedule أو tariff فقط، والمنطقة الجديدة من دونهما مدفوعة على مدار الساعة.`,
  };
  return { ...parsed, remarks: [remark] };
}
