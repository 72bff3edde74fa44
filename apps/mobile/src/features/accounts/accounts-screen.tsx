import { ACCOUNT_KINDS } from '@city/domain';
import { Fragment, type PropsWithChildren } from 'react';
import { Loaded, useAppDispatch, useRefetchOnRevisit } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Screen } from '../../ui/index.ts';
import { OpenPayments } from '../payments/index.ts';
import { AccountCard } from './account-card.tsx';
import { LinkRows } from './link-prompts.tsx';
import { LoadAlert } from './load-alert.tsx';
import { isRechargeOf } from './product-view.tsx';
import { refreshBalances, useAccountsQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useFreshAccounts } from './use-fresh-accounts.ts';

/** The children follow the accounts. */
export function AccountsScreen({ children }: PropsWithChildren) {
  const t = useTexts(texts);
  const query = useAccountsQuery();
  const dispatch = useAppDispatch();
  useFreshAccounts(query.data);
  useRefetchOnRevisit(query);

  const refresh = () => {
    if (query.data) void dispatch(refreshBalances(query.data));
    return query.refetch();
  };

  return (
    <Screen kind="tab" title={t.title} onRefresh={refresh}>
      <Loaded query={query}>
        {({ accounts, openLoads }) => (
          <>
            {openLoads.map((load) => (
              <LoadAlert key={load.id} load={load} />
            ))}
            {accounts.map((account) => (
              <Fragment key={account.id}>
                <OpenPayments isFor={(item) => isRechargeOf(account, item)} />
                <AccountCard account={account} />
              </Fragment>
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
