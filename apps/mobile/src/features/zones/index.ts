import { ZONE_TYPES } from '@city/domain';
import { defineService } from '../../define-service.ts';

export { useZoneQuery, useZonesQuery } from './queries.ts';
export { useTariffs } from './use-tariffs.ts';
export { useWhereabouts } from './use-whereabouts.ts';

export const zones = defineService({
  knownValues: [{ 'GET /v1/zones': { type: ZONE_TYPES } }],
});
