export { RewardsScreen as default } from '../features/rewards/index.ts';
