import { defineFeature } from '../../define-feature.ts';
import { readOutsideServices } from './read-outside-services.ts';
import { routes } from './routes.ts';

export const overview = defineFeature({
  routes: [routes],
  overview: {
    outsideServices: { roles: ['administrator', 'finance', 'officer'], read: readOutsideServices },
  },
});
