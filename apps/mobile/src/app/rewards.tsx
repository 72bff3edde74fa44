import { deferredScreen } from '../defer.tsx';

export default deferredScreen(({ RewardsScreen }) => <RewardsScreen />);
