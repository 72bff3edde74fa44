import { ZONE_TYPES } from '@city/domain';
import { defineFeature, running } from '../../define-feature.ts';
import { useZonesAhead } from './use-tariffs.ts';

export { useZoneQuery, useZonesQuery } from './queries.ts';
export { useFreshPrices, useTariffs } from './use-tariffs.ts';
export { useWhereabouts } from './use-whereabouts.ts';

export const zones = defineFeature({
  knownValues: [{ 'GET /v1/zones': { type: ZONE_TYPES } }],
  background: running(useZonesAhead),
});

export { PositionWarning } from './position-warning.tsx';
export { ZoneChoiceRow } from './zone-choice-row.tsx';
