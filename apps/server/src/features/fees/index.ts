export { feesFeature } from './feature.ts';
export { readFees, valueOfFee } from './read-fees.ts';
