import type { Quote } from '@city/contract';
import { addMinutes, type Stretch } from '@city/domain';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Fact, ListRow, RowGroup, Text } from '../../../ui/index.ts';
import { PointsFact } from '../../rewards/index.ts';
import { texts } from '../texts.ts';

/** A longer stay is summed up by rate. */
const MOST_STRETCHES_LISTED = 4;

export function FeeCard({ quote: { item, amountFils, nothingToPay } }: { quote: Quote }) {
  const t = useTexts(texts);
  const { duration, money, time } = useFormat();
  if (nothingToPay || !('stretches' in item)) return null;

  const { stretches, capFils, points } = item;
  const atRate = ({ minutes, rateFilsPerHour: rate }: Omit<Stretch, 'startsAt'>) =>
    rate > 0 ? t.feeFor(duration(minutes), money(rate)) : t.freeFor(duration(minutes));
  // It shows no amount of its own, because only the total is rounded.
  const renderStretch = (stretch: Stretch) => (
    <ListRow
      key={stretch.startsAt}
      detail={`${time(stretch.startsAt)}–${time(addMinutes(stretch.startsAt, stretch.minutes))}`}
      trailing={
        <Text variant="label" color={stretch.rateFilsPerHour > 0 ? 'text' : 'good'}>
          {stretch.rateFilsPerHour > 0 ? atRate(stretch) : t.free}
        </Text>
      }
    />
  );

  const [only] = stretches.length === 1 && !capFils ? stretches : [];
  return (
    <RowGroup>
      {stretches.length > MOST_STRETCHES_LISTED ? (
        <ListRow detail={sumByRate(stretches).map(atRate).join('\n')} />
      ) : (
        !only && stretches.map(renderStretch)
      )}
      {capFils ? <ListRow title={t.capApplies} detail={t.cap(money(capFils))} /> : null}
      <Fact label={only ? atRate(only) : t.total} value={money(amountFils)} />
      {points > 0 && <PointsFact points={points} />}
    </RowGroup>
  );
}

function sumByRate(stretches: Stretch[]) {
  const sums = new Map<number, number>();
  for (const { rateFilsPerHour: rate, minutes } of stretches)
    sums.set(rate, (sums.get(rate) ?? 0) + minutes);
  return [...sums]
    .sort(([a], [b]) => b - a)
    .map(([rateFilsPerHour, minutes]) => ({ rateFilsPerHour, minutes }));
}
