import { LOCATION_CATEGORIES } from '@city/domain';
import { defineService } from '../../define-service.ts';

export { Directions } from './directions.tsx';
export { locationsLink } from './links.ts';
export { Distance, OrderNotice, useNearestFirst } from './nearest-first.tsx';
export { useLocationsQuery } from './queries.ts';

export const locations = defineService({
  knownValues: [{ 'GET /v1/locations': { category: LOCATION_CATEGORIES } }],
});
