export { reportsFeature } from './feature.ts';
export { listReports } from './read-reports.ts';
