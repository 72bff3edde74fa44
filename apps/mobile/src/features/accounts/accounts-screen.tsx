import { ACCOUNT_KINDS } from '@city/domain';
import type { PropsWithChildren } from 'react';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Screen } from '../../ui/index.ts';
import { AccountCard } from './account-card.tsx';
import { LinkRows } from './link-prompts.tsx';
import { LoadAlert } from './load-alert.tsx';
import { useAccountsQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useFreshAccounts } from './use-fresh-accounts.ts';

/** The children follow the accounts. */
export function AccountsScreen({ children }: PropsWithChildren) {
  const t = useTexts(texts);
  const query = useAccountsQuery();
  const refresh = useFreshAccounts(query);

  return (
    <Screen kind="tab" title={t.title} onRefresh={refresh}>
      <Loaded query={query}>
        {({ accounts, openLoads }) => (
          <>
            {openLoads.map((load) => (
              <LoadAlert key={load.id} load={load} />
            ))}
            {accounts.map((account) => (
              <AccountCard key={account.id} account={account} />
            ))}
            <LinkRows
              kinds={ACCOUNT_KINDS.filter(
                (kind) => !accounts.some((linked) => linked.kind === kind),
              )}
            />
            {children}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
