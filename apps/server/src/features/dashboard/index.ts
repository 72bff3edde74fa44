export { createDashboardReader, dashboardFeature } from './feature.ts';
