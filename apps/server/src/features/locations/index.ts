import { defineFeature } from '../../define-feature.ts';
import { importLocationsCommand } from './import-command.ts';
import { routes } from './routes.ts';

export { identifyLocations } from './identify-locations.ts';
export { importLocations } from './import-locations.ts';
export { metresMoved } from './moves.ts';
export { parseLocationFile } from './parse-location-file.ts';
export type { LocationChange, LocationUser } from './parts.ts';
export { placeOfLocation } from './read-locations.ts';

export const locations = defineFeature({
  routes: [routes],
  commands: [importLocationsCommand],
  answers: {
    locations: {
      en: 'You can see them on the map, with their hours and directions.',
      ar: 'تجدها على الخريطة مع أوقات العمل والاتجاهات.',
    },
  },
});
