import type { LinkedAccount } from '@city/contract';
import { NEGATIVE_BALANCE_EFFECTS, type LoadMethod } from '@city/domain';
import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { useTexts } from '../../i18n/index.ts';
import { Button, Card, Column, LinkButton, Notice, useIsTextLarge } from '../../ui/index.ts';
import { Balance } from './balances.tsx';
import { rechargeLink } from './kinds.ts';
import { AccountSummary } from './product-view.tsx';
import { texts } from './texts.ts';
import { UnlinkSheet } from './unlink-sheet.tsx';
import { useHasNfc } from './use-tap.ts';

export function AccountCard({ account }: { account: LinkedAccount }) {
  const t = useTexts(texts);
  const words = t.kinds[account.kind];
  const effectOfDebt = useTexts(NEGATIVE_BALANCE_EFFECTS[account.kind]);
  const canTap = useHasNfc() && account.kind === 'fareCard';
  const [isUnlinking, setIsUnlinking] = useState(false);
  const recharge = (method?: LoadMethod) => router.navigate(rechargeLink(account.kind, { method }));
  // In a stacked row it would be the first thing to tap, above the balance.
  const isUnlinkLast = useIsTextLarge();
  const unlink = (
    <LinkButton label={t.unlink} spokenLabel={words.unlink} onPress={() => setIsUnlinking(true)} />
  );
  return (
    <Card style={{ paddingTop: 4, gap: 8 }}>
      <AccountSummary item={account}>{isUnlinkLast ? undefined : unlink}</AccountSummary>
      <Balance account={account} large />
      {account.balanceFils < 0 && <Notice tone="bad" text={effectOfDebt} />}
      {account.isStale && <Notice tone="warning" text={words.stale} />}
      <Column gap={8} style={{ marginTop: 4 }}>
        {canTap && <Button icon={Nfc} label={t.rechargeByTap} onPress={() => recharge()} />}
        <Button
          kind="secondary"
          label={words.rechargeByNumber}
          onPress={() => recharge('number')}
        />
        {isUnlinkLast && unlink}
      </Column>
      {isUnlinking && <UnlinkSheet account={account} onClose={() => setIsUnlinking(false)} />}
    </Card>
  );
}
