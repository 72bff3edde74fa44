import { defineFeature } from '../../define-feature.ts';
import { routes } from './routes.ts';

export { homeList } from './parts.ts';
export { createDashboardReader } from './read-dashboard.ts';

export const dashboard = defineFeature({ routes: [routes] });
