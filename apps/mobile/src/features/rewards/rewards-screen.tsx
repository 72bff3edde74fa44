import type { RewardEntry } from '@city/contract';
import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Card, EmptyState, List, ListRow, Screen, Text } from '../../ui/index.ts';
import { PointsRow } from './points.tsx';
import { useRewardsInfiniteQuery } from './queries.ts';
import { texts } from './texts.ts';

export function RewardsSummary() {
  const points = useRewardsInfiniteQuery().data?.pages[0]?.points;
  return points === undefined ? null : <PointsRow points={points} />;
}

export function RewardsScreen() {
  const t = useTexts(texts);
  const query = useRewardsInfiniteQuery();
  const action = { label: t.seeAccounts, onPress: () => router.dismissTo(linkTo('/accounts')) };
  return (
    <Screen title={t.title} fixed>
      <Loaded query={query}>
        {({ pages }) => (
          <List
            header={<Total points={pages[0]?.points ?? 0} />}
            items={pages.flatMap((page) => page.entries)}
            renderRow={(entry) => <EntryRow entry={entry} />}
            empty={<EmptyState icon={Gift} title={t.none} hint={t.noneHint} action={action} />}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Total({ points }: { points: number }) {
  const t = useTexts(texts);
  return (
    <Card fill="hero" style={{ gap: 0 }}>
      <Text variant="display" color="onHero">
        {t.points(points)}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {t.rule}
      </Text>
    </Card>
  );
}

function EntryRow({ entry: { points, amountFils, at, sessionId } }: { entry: RewardEntry }) {
  const t = useTexts(texts);
  const { code, dateTime, money } = useFormat();
  const isEarned = points > 0;
  return (
    <ListRow
      title={(isEarned ? t.earned : t.takenBack)(money(amountFils))}
      detail={dateTime(at)}
      trailing={
        <Badge
          tone={isEarned ? 'good' : 'muted'}
          label={code(isEarned ? `+${points}` : `−${-points}`)}
        />
      }
      onPress={() => router.navigate(linkTo('/parking/sessions/:id', { id: sessionId }))}
    />
  );
}
