export { rewardsFeature } from './feature.ts';
export { pointsOf, recordPoints } from './ledger.ts';
