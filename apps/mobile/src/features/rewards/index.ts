export { PointsFact, PointsRow } from './points.tsx';
export { RewardsScreen, RewardsSummary } from './rewards-screen.tsx';
