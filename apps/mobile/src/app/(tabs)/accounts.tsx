import { AccountsScreen } from '../../features/accounts/accounts-screen.tsx';
import { HistoryRow } from '../../features/history/index.ts';
import { RewardsSummary } from '../../features/rewards/rewards-screen.tsx';

export default function AccountsTab() {
  return (
    <AccountsScreen>
      <RewardsSummary />
      <HistoryRow />
    </AccountsScreen>
  );
}
