export { servicesFeature } from './feature.ts';
export { countUse, mostUsedServices } from './usage.ts';
