import type { Quote } from '@city/contract';
import { addMinutes, type Stretch } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, ListRow, RowGroup, Text } from '../../ui/index.ts';
import { PointsFact } from '../rewards/index.ts';
import { texts } from './texts.ts';

export function FeeCard({ quote: { item, amountFils, nothingToPay } }: { quote: Quote }) {
  const t = useTexts(texts);
  const { minutes, money } = useFormat();
  if (nothingToPay || !('stretches' in item)) return null;

  const [only] = item.stretches.length === 1 ? item.stretches : [];
  return (
    <RowGroup>
      {!only && item.stretches.map((stretch) => <StretchRow key={stretch.startsAt} {...stretch} />)}
      <Fact
        label={only ? t.feeFor(minutes(only.minutes), money(only.rateFilsPerHour)) : t.total}
        value={money(amountFils)}
      />
      {item.points > 0 && <PointsFact points={item.points} />}
    </RowGroup>
  );
}

/** It shows no amount of its own, because only the total is rounded. */
function StretchRow({ startsAt, minutes, rateFilsPerHour }: Stretch) {
  const t = useTexts(texts);
  const { duration, money, time } = useFormat();
  const isFree = rateFilsPerHour === 0;
  return (
    <ListRow
      detail={`${time(startsAt)}–${time(addMinutes(startsAt, minutes))}`}
      trailing={
        <Text variant="label" color={isFree ? 'good' : 'text'}>
          {isFree ? t.free : t.feeFor(duration(minutes), money(rateFilsPerHour))}
        </Text>
      }
    />
  );
}
