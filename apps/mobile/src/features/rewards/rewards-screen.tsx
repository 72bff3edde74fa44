import type { RedemptionEntry, RewardEntry } from '@city/contract';
import { linkTo, nextReward } from '@city/domain';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Button, EmptyState, List, ListRow, Screen } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { PointsCard } from './points-card.tsx';
import { PointsRow } from './points.tsx';
import { useRewardsInfiniteQuery } from './queries.ts';
import { RedeemSheet, type Reward } from './redeem-sheet.tsx';
import { rewardTexts } from './reward-texts.ts';
import { texts } from './texts.ts';

export function RewardsSummary() {
  const points = useHome()?.rewardPoints;
  return points === undefined ? null : <PointsRow points={points} />;
}

export function RewardsScreen() {
  const t = useTexts(texts);
  const { redeem, linkFirst } = useTexts(rewardTexts);
  const { money } = useFormat();
  const query = useRewardsInfiniteQuery();
  useRefetchOnRevisit(query);
  const card = useHome()?.accounts.find(({ kind }) => kind === 'fareCard');
  const [chosen, setChosen] = useState<Reward>();

  const balance = query.data?.pages[0];
  const reward = balance?.terms && nextReward(balance, balance.terms);
  const action = { label: t.seeAccounts, onPress: () => router.dismissTo(linkTo('/accounts')) };
  const footer =
    reward?.missingPoints === 0 &&
    (card ? (
      <Button label={redeem(money(reward.creditFils))} onPress={() => setChosen(reward)} />
    ) : (
      <Button
        label={linkFirst}
        onPress={() => router.navigate(linkTo('/accounts/fare-card/link'))}
      />
    ));

  return (
    <Screen title={t.title} fixed footer={footer}>
      <Loaded query={query}>
        {({ pages }) => (
          <List
            header={balance && <PointsCard balance={balance} />}
            items={pages
              .flatMap((page) => [...page.entries, ...page.redemptions])
              .sort((a, b) => Number(b.id) - Number(a.id))}
            renderRow={(entry) => <EntryRow entry={entry} />}
            empty={<EmptyState icon={Gift} title={t.none} hint={t.noneHint} action={action} />}
            paged={query}
          />
        )}
      </Loaded>
      {chosen && card && (
        <RedeemSheet
          reward={chosen}
          cardNumber={card.number}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}

function EntryRow({ entry }: { entry: RewardEntry | RedemptionEntry }) {
  const { earned, takenBack } = useTexts(texts);
  const { returned, spent } = useTexts(rewardTexts);
  const { code, dateTime, money } = useFormat();
  const { points, amountFils, at } = entry;
  const isGain = points > 0;
  const [describe, link] =
    'loadId' in entry
      ? [isGain ? returned : spent, linkTo('/accounts/loads/:id', { id: entry.loadId })]
      : [isGain ? earned : takenBack, linkTo('/parking/sessions/:id', { id: entry.sessionId })];
  return (
    <ListRow
      title={describe(money(amountFils))}
      detail={dateTime(at)}
      trailing={
        <Badge
          tone={isGain ? 'good' : 'muted'}
          label={code(isGain ? `+${points}` : `−${-points}`)}
        />
      }
      onPress={() => router.navigate(link)}
    />
  );
}
