import type { Zone } from '@city/contract';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES, type WeeklySchedule } from '@city/domain';
import { readName, wholeNumber } from '../../platform/imports/fields.ts';
import { FEATURE, featuresOf } from '../../platform/imports/geojson.ts';
import {
  parseRecords,
  type FieldCheck,
  type FieldReader,
} from '../../platform/imports/parse-records.ts';
import { readOutline } from './read-outline.ts';
import { readSchedule } from './read-schedule.ts';
import { readCode, readRate, readType } from './zone-fields.ts';

const MAX_CAPACITY = 1_000_000;

export type GivenZone = Omit<Zone, 'schedule'> & Partial<Pick<Zone, 'schedule'>>;

const readZone = (field: FieldReader, has: FieldCheck) => ({
  id: field('id', readCode),
  name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
  type: field('type', readType),
  rateFilsPerHour: field('ratePerHour', readRate),
  maxMinutes: field('maxMinutes', wholeNumber(PARKING_STEP_MINUTES, LONGEST_STAY_MINUTES)),
  capacity: field('capacity', wholeNumber(1, MAX_CAPACITY)),
  ...(has('schedule') && {
    schedule: field<WeeklySchedule | null>('schedule', readSchedule, null),
  }),
  polygon: field('geometry', readOutline),
});

export const parseZoneFile = (bytes: Uint8Array) =>
  parseRecords<GivenZone>(bytes, {
    noun: FEATURE,
    expected: {
      en: 'a GeoJSON FeatureCollection with at least one feature',
      ar: 'بصيغة GeoJSON FeatureCollection وفيه عنصر واحد على الأقل',
    },
    entriesOf: featuresOf,
    read: readZone,
  });
