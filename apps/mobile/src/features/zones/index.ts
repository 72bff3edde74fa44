export { PositionWarning } from './position-warning.tsx';
export { useZoneQuery, useZonesQuery } from './queries.ts';
export { useWhereabouts } from './use-whereabouts.ts';
export { ZoneChoiceRow } from './zone-choice-row.tsx';
export { ZonesScreen } from './zones-screen.tsx';
