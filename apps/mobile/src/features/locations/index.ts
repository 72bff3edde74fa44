export { Directions } from './directions.tsx';
export { locationsLink } from './links.ts';
export { Distance, OrderNotice, useNearestFirst } from './nearest-first.tsx';
export { useLocationsQuery } from './queries.ts';
