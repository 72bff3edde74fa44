export { RewardsScreen, RewardsSummary } from './rewards-screen.tsx';
