import { AccountsScreen } from '../../features/accounts/index.ts';
import { HistoryRow } from '../../features/history/index.ts';
import { RewardsSummary } from '../../features/rewards/index.ts';

export default function AccountsTab() {
  return (
    <AccountsScreen>
      <RewardsSummary />
      <HistoryRow />
    </AccountsScreen>
  );
}
