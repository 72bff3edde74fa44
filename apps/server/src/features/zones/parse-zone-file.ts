import type { Zone } from '@city/contract';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES, type WeeklySchedule } from '@city/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import { parseRecords, type FieldReader } from './parse-records.ts';
import { readOutline } from './read-outline.ts';
import { readSchedule } from './read-schedule.ts';
import { readCode, readName, readRate, readType, wholeNumber } from './zone-fields.ts';

const MAX_CAPACITY = 1_000_000;

const Collection = Type.Object({
  type: Type.Literal('FeatureCollection'),
  features: Type.Array(Type.Unknown()),
});

interface Feature {
  id?: unknown;
  properties?: object | null;
  geometry?: unknown;
}

const flatten = ({ id, properties, geometry }: Feature) => ({ id, ...properties, geometry });

const readZone = (field: FieldReader) => ({
  id: field('id', readCode),
  name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
  type: field('type', readType),
  rateFilsPerHour: field('ratePerHour', readRate),
  maxMinutes: field('maxMinutes', wholeNumber(PARKING_STEP_MINUTES, LONGEST_STAY_MINUTES)),
  capacity: field('capacity', wholeNumber(1, MAX_CAPACITY)),
  schedule: field<WeeklySchedule | null>('schedule', readSchedule, null),
  polygon: field('geometry', readOutline),
});

export const parseZoneFile = (bytes: Uint8Array) =>
  parseRecords<Zone>(bytes, {
    noun: 'Feature',
    expected: 'a GeoJSON FeatureCollection with at least one feature',
    entriesOf: (json) =>
      Value.Check(Collection, json)
        ? json.features.map((feature) => flatten(feature ?? {}))
        : undefined,
    read: readZone,
  });
