import { drawBlock } from '../../dev/sample-city/zones.ts';

export function zoneFeature(properties: object = {}, geometry?: unknown) {
  return {
    type: 'Feature',
    properties: {
      id: '900A',
      nameEn: 'Test Quarter',
      nameAr: 'حي الاختبار',
      type: 'street',
      ratePerHour: 4,
      maxMinutes: 240,
      capacity: 100,
      ...properties,
    },
    geometry: geometry ?? {
      type: 'Polygon',
      coordinates: drawBlock(55.3, 25.1, 500, 400, 0).coordinates[0],
    },
  };
}

export const zoneFile = (...features: unknown[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

/** An entry of a tariff file: AED 2 for an hour and 3 for each further one, and 9 at most a day. */
export const tariffEntry = (fields: object = {}) => ({
  id: 'T',
  nameEn: 'Test tariff',
  nameAr: 'تعرفة الاختبار',
  from: '2029-01-01',
  schedule: 'Mon-Sat 08:00-22:00',
  prices: { 60: 2, 120: 5 },
  maxMinutes: 2880,
  capPer24Hours: 9,
  ...fields,
});
