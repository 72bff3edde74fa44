import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { routes } from './routes.ts';
import { mostUsedServices } from './usage.ts';

export { countUse } from './usage.ts';

export const serviceUsage = defineFeature({
  routes: [routes],
  home: { mostUsedServices: { select: (_db, owner) => mostUsedServices(owner) } },
  personalData: { service_usage: { rows: ownRows } },
});
