import { linkTo, LOCATION_CATEGORIES } from '@city/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { defineFeature, running } from '../../define-feature.ts';
import { useLocationsAhead } from './queries.ts';

export { Directions, Navigators } from './directions.tsx';
export { locationsLink } from './links.ts';
export { Distance, OrderNotice, useNearestFirst } from './nearest-first.tsx';
export { useLocationsAhead, useLocationsQuery } from './queries.ts';

export const locations = defineFeature({
  knownValues: [{ 'GET /v1/locations': { category: LOCATION_CATEGORIES } }],
  entrances: { locations: { icon: MapPin, link: linkTo('/locations') } },
  offers: { locations: 'locations' },
  background: running(useLocationsAhead),
});
