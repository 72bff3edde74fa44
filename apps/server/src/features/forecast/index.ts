export { setAppShareCommand } from './app-share-command.ts';
export { forecastFeature } from './feature.ts';
