export { locationsSection } from './locations-page.tsx';
export { useLocationsQuery } from './queries.ts';
