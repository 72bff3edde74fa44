export { useZoneQuery } from './queries.ts';
export { ZoneChoiceRow } from './zone-choice-row.tsx';
export { ZonesScreen } from './zones-screen.tsx';
