import type { PointsBalance } from '@city/contract';
import { nextReward } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Card, Column, Notice, ProgressBar, Text } from '../../ui/index.ts';
import { usePointsText } from './points.tsx';
import { rewardTexts } from './reward-texts.ts';
import { texts } from './texts.ts';

/** The points, what they are worth, and how far off the next reward is. */
export function PointsCard({
  balance: { points, pendingPoints, terms },
}: {
  balance: PointsBalance;
}) {
  const t = useTexts(rewardTexts);
  const { rule } = useTexts(texts);
  const { money } = useFormat();
  const count = usePointsText();
  // Pending points count towards it, since waiting is all that they need.
  const goal = terms && nextReward({ points, pendingPoints: 0 }, terms);

  return (
    <Column>
      <Card fill="hero" style={{ gap: 4 }}>
        <Text variant="display" color="onHero">
          {count(points)}
        </Text>
        {terms && points > 0 && (
          <Text variant="strong" color="onHero">
            {t.worth(money(points * terms.pointValueFils))}
          </Text>
        )}
        <Text variant="caption" color="onHeroMuted">
          {rule}
        </Text>
      </Card>
      {goal && goal.missingPoints > 0 && (
        <Card>
          <Text>{t.toGo(count(goal.missingPoints), money(goal.creditFils))}</Text>
          <ProgressBar fraction={Math.max(0, points) / goal.points} color="good" track="line" />
        </Card>
      )}
      {points < 0 && <Notice tone="primary" text={t.debt} />}
      {terms && points > 0 && pendingPoints > 0 && (
        <Notice tone="primary" text={t.pending(count(Math.min(points, pendingPoints)))} />
      )}
    </Column>
  );
}
