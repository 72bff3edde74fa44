import type { Quote } from '@city/contract';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Fact, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function FeeCard({ quote: { item, amountFils } }: { quote: Quote }) {
  const t = useTexts(texts);
  const { minutes, money } = useFormat();
  if (item.product !== 'parking' && item.product !== 'parkingExtension') return null;
  return (
    <RowGroup>
      <Fact
        label={t.feeFor(minutes(item.durationMinutes), money(item.zone.rateFilsPerHour))}
        value={money(amountFils)}
      />
    </RowGroup>
  );
}
