export { locationsFeature } from './feature.ts';
export { importLocationsCommand } from './import-command.ts';
export { importLocations, locationsChangedJob } from './import-locations.ts';
export { parseLocationFile } from './parse-location-file.ts';
export { placeOfLocation } from './read-locations.ts';
