export { feesFeature } from './feature.ts';
export { readFees } from './read-fees.ts';
