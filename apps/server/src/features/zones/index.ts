import { defineFeature } from '../../define-feature.ts';
import { importExceptionsCommand, importZonesCommand } from './import-command.ts';
import { routes } from './routes.ts';

export { importExceptions } from './import-exceptions.ts';
export { importZones } from './import-zones.ts';
export { readZoneTariff, selectZoneTariff, tariffOfZone } from './read-tariffs.ts';
export { summaryOfZone } from './read-zones.ts';

export const zones = defineFeature({
  routes: [routes],
  commands: [importZonesCommand, importExceptionsCommand],
});
