import { defineFeature } from '../../define-feature.ts';
import { exceptionImport, tariffImport, zoneImport } from './imports.ts';
import { routes } from './routes.ts';

export { saveExceptions } from './exceptions/import-exceptions.ts';
export { saveZones } from './import-zones.ts';
export {
  readZoneTariff,
  selectZoneTariff,
  tariffIdOf,
  tariffOfZone,
  termsUnder,
} from './read-tariffs.ts';
export { summaryOfZone, summaryUnder } from './read-zones.ts';
export { requireKnownZone } from './require-known-zone.ts';
export { saveVersions } from './tariffs/versions.ts';

export const zones = defineFeature({
  routes: [routes],
  commands: [tariffImport.command, zoneImport.command, exceptionImport.command],
});
