export { rewardsFeature } from './feature.ts';
export { recordPoints, selectPoints } from './ledger.ts';
