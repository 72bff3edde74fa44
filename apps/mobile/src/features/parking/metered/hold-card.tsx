import type { Meter } from '@city/domain';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Column, Fact, RowGroup, Text } from '../../../ui/index.ts';
import { cardName, useCardChoice } from '../../payments/index.ts';
import { meterTexts } from './texts.ts';

/** What "Until I leave" would hold, before it begins. */
export function HoldCard({ heldFils, feesFils: [firstFils = 0] }: Meter) {
  const t = useTexts(meterTexts);
  const { code, money } = useFormat();
  const { savedCard } = useCardChoice();
  return (
    <RowGroup>
      <Column gap={0} style={{ paddingBottom: 12 }}>
        <Fact
          label={savedCard ? t.heldOn(code(cardName(savedCard))) : t.held}
          value={money(heldFils)}
        />
        <Text variant="caption">{t.heldBefore}</Text>
      </Column>
      <Fact label={t.firstStep} value={money(firstFils)} />
    </RowGroup>
  );
}
