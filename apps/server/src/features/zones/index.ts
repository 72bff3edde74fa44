export { zonesFeature } from './feature.ts';
export { importZonesCommand } from './import-command.ts';
export { importZones } from './import-zones.ts';
export { readZoneSummary, summaryOfZone } from './read-zones.ts';
