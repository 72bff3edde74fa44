import { deferredScreen } from '../../defer.tsx';

export default deferredScreen(({ AccountsScreen, HistoryRow, RewardsSummary }) => (
  <AccountsScreen>
    <RewardsSummary />
    <HistoryRow />
  </AccountsScreen>
));
