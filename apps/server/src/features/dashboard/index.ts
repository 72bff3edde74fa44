export { dashboardFeature, readDashboard } from './feature.ts';
