import type { Accounts, LinkedAccount } from '@city/contract';
import { balanceLevel } from '@city/domain';
import { router } from 'expo-router';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Badge,
  Card,
  Column,
  Fact,
  Icon,
  Row,
  Text,
  Touchable,
  useTextScale,
} from '../../ui/index.ts';
import { ICONS, rechargeLink } from './kinds.ts';
import { texts } from './texts.ts';
import { useFreshAccounts } from './use-fresh-accounts.ts';

const MIN_TILE_WIDTH = 150;

const useReadAt = ({ balanceReadAt }: LinkedAccount) => useFormat().moment(balanceReadAt, useNow());

/** A balance never appears without the time at which it was read. */
export function Balance({ account, large }: { account: LinkedAccount; large?: boolean }) {
  const t = useTexts(texts);
  const { money } = useFormat();
  const readAt = useReadAt(account);
  return (
    <Row spread wrap style={{ rowGap: 6 }}>
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text variant={large ? 'title' : 'heading'}>{money(account.balanceFils)}</Text>
        <Text variant="caption">{t.asOf(readAt)}</Text>
      </Column>
      {balanceLevel(account) === 'low' && <Badge tone="warning" label={t.lowBalance} />}
      {balanceLevel(account) === 'negative' && <Badge tone="bad" label={t.belowZero} />}
    </Row>
  );
}

export function BalanceFact({ account }: { account: LinkedAccount }) {
  const t = useTexts(texts);
  const { money } = useFormat();
  const readAt = useReadAt(account);
  return <Fact label={t.balanceAsOf(readAt)} value={money(account.balanceFils)} />;
}

/** For Home. Each tile opens its account's recharge. */
export function BalanceTiles({ shown }: { shown: Accounts }) {
  useFreshAccounts(shown);
  const t = useTexts(texts);
  const flexBasis = MIN_TILE_WIDTH * useTextScale();
  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      {shown.accounts.map((account) => (
        <Touchable
          key={account.id}
          onPress={() => router.navigate(rechargeLink(account.kind))}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis }}
        >
          <Card style={{ flexGrow: 1, gap: 4 }}>
            <Row gap={6}>
              <Icon of={ICONS[account.kind]} color="muted" size={18} />
              <Text variant="caption">{t.kinds[account.kind].name}</Text>
            </Row>
            <Balance account={account} />
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}
