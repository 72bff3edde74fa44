import type { Load } from '@city/contract';
import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Button,
  EmptyState,
  goBack,
  LinkButton,
  Notice,
  RowGroup,
  Screen,
} from '../../ui/index.ts';
import { ReceiptRows } from '../history/index.ts';
import { BalanceFact } from './balances.tsx';
import { useLoadMessage } from './load-alert.tsx';
import { needsTap } from './load-stage.ts';
import { AccountSummary } from './product-view.tsx';
import { useAccountsQuery, useLoadQuery, useSendLoadMutation } from './queries.ts';
import { TapButton, TapPrompt, TapSteps } from './tap-parts.tsx';
import { texts } from './texts.ts';
import { useFollowTopUps } from './use-fresh-accounts.ts';
import { useHasNfc, useTap } from './use-tap.ts';

/** Follows a paid recharge until it has arrived. */
export function LoadScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLoadQuery({ params: { id } });
  const load = query.currentData;
  useFollowTopUps(load ? [load] : []);

  if (load && needsTap(load)) return <SecondTap load={load} />;
  return (
    <Screen
      title={load ? t.kinds[load.kind].recharge : t.title}
      footer={load && <Button label={t.done} onPress={goBack} />}
    >
      <Loaded query={query}>{(loaded) => <Outcome load={loaded} />}</Loaded>
    </Screen>
  );
}

function Outcome({ load }: { load: Load }) {
  const message = useLoadMessage(load);
  const account = useAccountsQuery().data?.accounts.find(({ number }) => number === load.number);
  return (
    <>
      <EmptyState {...message} />
      <RowGroup>
        <AccountSummary item={load} />
        {account && <BalanceFact account={account} />}
      </RowGroup>
      {!load.isReward && <ReceiptRows deliveredId={load.id} />}
    </>
  );
}

function SecondTap({ load }: { load: Load }) {
  const t = useTexts(texts);
  const amount = useFormat().money(load.amountFils);
  const hasNfc = useHasNfc();
  const tap = useTap();
  const [send, { error, isLoading }] = useSendLoadMutation();
  const [isCardLost, setIsCardLost] = useState(false);
  const isInDoubt = load.status === 'inDoubt';
  const canSend = hasNfc === false && !isInDoubt;

  return (
    <Screen
      title={t.kinds.fareCard.recharge}
      footer={
        <>
          <FailureNotice error={error} />
          {hasNfc && <TapButton tap={tap} label={t.tapCard} />}
          {hasNfc === false && <Notice tone="warning" text={t.noNfc} />}
          {canSend && (
            <Button
              label={t.sendByNumber}
              isBusy={isLoading}
              onPress={() => send({ params: { id: load.id } })}
            />
          )}
          {tap.phase === 'idle' && <Button kind="secondary" label={t.later} onPress={goBack} />}
        </>
      }
    >
      <TapSteps current="tapAgain" />
      <Notice tone="good" icon={ShieldCheck} text={t.moneyIsSafe(amount)} />
      <TapPrompt
        tagId={load.number}
        title={t.secondTap}
        hint={t.loadHints[isInDoubt ? 'toCheck' : 'toWrite']}
      />
      {canSend && <Notice tone="primary" text={t.byNumberHint} />}
      {isCardLost ? (
        <>
          <Notice tone="primary" text={isInDoubt ? t.lostInDoubt : t.lostUnwritten} />
          <ReceiptRows deliveredId={load.id} />
        </>
      ) : (
        <LinkButton label={t.cardLost} onPress={() => setIsCardLost(true)} />
      )}
    </Screen>
  );
}
