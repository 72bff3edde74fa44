import type { LinkedAccount } from '@city/contract';
import type { AccountKind } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Screen, useLinkParam } from '../../ui/index.ts';
import { AmountStep } from './amount-step.tsx';
import { loadLink } from './kinds.ts';
import { LinkPrompt } from './link-prompts.tsx';
import { needsTap } from './load-stage.ts';
import { useAccountsQuery } from './queries.ts';
import { TapButton, TapPrompt, TapSteps } from './tap-parts.tsx';
import { texts } from './texts.ts';
import { useFreshAccounts } from './use-fresh-accounts.ts';
import { useHasNfc, useTap } from './use-tap.ts';

export const FareCardRechargeScreen = () => <RechargeScreen kind="fareCard" />;
export const TollRechargeScreen = () => <RechargeScreen kind="toll" />;

/** Its link may give an `amount` in dirhams, and `method=number` to skip the tap. */
function RechargeScreen({ kind }: { kind: AccountKind }) {
  const t = useTexts(texts);
  const [linkedMethod, chooseMethod] = useLinkParam('method');
  const query = useAccountsQuery();
  useFreshAccounts(query.data);
  const hasNfc = useHasNfc();
  const [hasTapped, setHasTapped] = useState(false);

  const account = query.data?.accounts.find((linked) => linked.kind === kind);
  if (!query.data || !account || hasNfc === undefined) {
    return (
      <Screen title={t.kinds[kind].recharge}>
        <Loaded query={query}>{() => !account && <LinkPrompt kind={kind} />}</Loaded>
      </Screen>
    );
  }

  const openLoads = query.data.openLoads.filter((load) => load.kind === kind);
  const canTap = hasNfc && kind === 'fareCard' && linkedMethod !== 'number';
  if (hasTapped || !canTap)
    return (
      <AmountStep account={account} openLoads={openLoads} method={canTap ? 'tap' : 'number'} />
    );

  // A tap also writes what was paid for earlier. Say so before asking for more money.
  const earlier = openLoads.find(needsTap);
  return (
    <FirstTap
      card={account}
      onRead={() => (earlier ? router.replace(loadLink(earlier.id)) : setHasTapped(true))}
      onSkip={() => chooseMethod('number')}
    />
  );
}

function FirstTap({
  card,
  onRead,
  onSkip,
}: {
  card: LinkedAccount;
  onRead: () => void;
  onSkip: () => void;
}) {
  const t = useTexts(texts);
  const tap = useTap(onRead);
  return (
    <Screen
      title={t.kinds.fareCard.recharge}
      footer={
        <>
          <TapButton tap={tap} label={t.tapCard} />
          {tap.phase === 'idle' && (
            <Button kind="secondary" label={t.kinds.fareCard.rechargeByNumber} onPress={onSkip} />
          )}
        </>
      }
    >
      <TapSteps current="tap" />
      <TapPrompt tagId={card.number} title={t.firstTap} hint={t.firstTapHint} />
    </Screen>
  );
}
