export { dashboardFeature } from './feature.ts';
export { createDashboardReader } from './read-dashboard.ts';
