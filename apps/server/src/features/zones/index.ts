export { zonesFeature } from './feature.ts';
export { importExceptionsCommand, importZonesCommand } from './import-command.ts';
export { importExceptions } from './import-exceptions.ts';
export { importZones } from './import-zones.ts';
export { readZoneTariff, selectZoneTariff, tariffOfZone } from './read-tariffs.ts';
export { summaryOfZone } from './read-zones.ts';
