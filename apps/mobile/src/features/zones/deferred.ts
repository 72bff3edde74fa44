export { PositionWarning } from './position-warning.tsx';
export { ZoneChoiceRow } from './zone-choice-row.tsx';
export { ZonesScreen } from './zones-screen.tsx';
