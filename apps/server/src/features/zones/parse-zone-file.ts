import type { Zone } from '@city/contract';
import { LONGEST_STAY_MINUTES, PARKING_STEP_MINUTES } from '@city/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import { readOutline } from './read-outline.ts';
import {
  FieldError,
  foldName,
  readCode,
  readName,
  readRate,
  readType,
  wholeNumber,
} from './zone-fields.ts';

const MAX_CAPACITY = 1_000_000;

const Collection = Type.Object({
  type: Type.Literal('FeatureCollection'),
  features: Type.Array(Type.Unknown(), { minItems: 1 }),
});

interface Feature {
  id?: unknown;
  properties?: object | null;
  geometry?: unknown;
}

/** Reads GeoJSON into zones. Each problem names its feature and field; with any, there are no zones. */
export function parseZoneFile(bytes: Uint8Array): { zones: Zone[]; problems: string[] } {
  let collection: unknown;
  try {
    collection = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return {
      zones: [],
      problems: [`The file is not JSON saved as UTF-8: ${(error as Error).message}`],
    };
  }
  if (!Value.Check(Collection, collection)) {
    return {
      zones: [],
      problems: ['The file must be a GeoJSON FeatureCollection with at least one feature.'],
    };
  }

  const problems: string[] = [];
  const firstUse = new Map<string, number>();
  const zones = collection.features.map((feature, index) => {
    const { zone, faults } = readFeature(feature ?? {});
    if (zone.id && firstUse.has(zone.id))
      faults.push(`id is already used by feature ${firstUse.get(zone.id)}`);
    else if (zone.id) firstUse.set(zone.id, index + 1);

    const label = `Feature ${index + 1}${zone.id ? ` (${zone.id})` : ''}`;
    for (const fault of faults) problems.push(`${label}: ${fault}.`);
    return zone;
  });
  return { zones: problems.length > 0 ? [] : (zones as Zone[]), problems };
}

function readFeature({ id, properties, geometry }: Feature) {
  const given = Object.entries({ id, ...properties, geometry });
  const values = new Map(given.map(([name, value]) => [foldName(name), value]));
  const faults: string[] = [];

  function field<T>(name: string, read: (value: unknown) => T): T | undefined {
    const value = values.get(foldName(name)) ?? '';
    try {
      if (value === '') throw new FieldError('is missing');
      return read(value);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      faults.push(`${name} ${error.message}`);
      return undefined;
    }
  }

  const zone = {
    id: field('id', readCode),
    name: { en: field('nameEn', readName), ar: field('nameAr', readName) },
    type: field('type', readType),
    rateFilsPerHour: field('ratePerHour', readRate),
    maxMinutes: field('maxMinutes', wholeNumber(PARKING_STEP_MINUTES, LONGEST_STAY_MINUTES)),
    capacity: field('capacity', wholeNumber(1, MAX_CAPACITY)),
    polygon: field('geometry', readOutline),
  };
  return { zone, faults };
}
