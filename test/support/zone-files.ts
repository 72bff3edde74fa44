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
