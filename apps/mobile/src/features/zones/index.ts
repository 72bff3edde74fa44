export { useZoneQuery, useZonesQuery } from './queries.ts';
export { useWhereabouts } from './use-whereabouts.ts';
