import { DAY_MINUTES, stepsFils, WEEKDAYS, type Terms } from '@city/domain';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Column, metrics, Row, Text, useColors } from '../../ui/index.ts';
import { texts } from './texts.ts';

const USUAL_STAYS = [60, 120, 180, 240];

/** Each stay and its price, as on the sign. One rate is spelt out for the first hours. */
export function PriceTable({ prices, capFils, maxMinutes, schedule }: Terms) {
  const t = useTexts(texts);
  const { duration, money } = useFormat();
  const cell = {
    flexGrow: 1,
    flexShrink: 1,
    padding: 6,
    borderRadius: metrics.controlRadius,
    backgroundColor: useColors().background,
  };
  const stays = (prices.length > 1 ? prices.map(({ minutes }) => minutes) : USUAL_STAYS)
    .filter((minutes) => minutes <= maxMinutes)
    .map((minutes) => ({ label: duration(minutes), fils: stepsFils(prices, minutes) }))
    .filter(({ fils }) => fils < (capFils ?? Infinity));
  const cap = capFils ? [{ label: t.mostIn(duration(DAY_MINUTES)), fils: capFils }] : [];
  const hasPeaks = WEEKDAYS.some((day) => schedule?.[day].some((one) => one.rateFilsPerHour));

  return (
    <Column gap={4}>
      {hasPeaks && <Text variant="label">{t.offPeak}</Text>}
      <Row role="list" aria-label={t.prices} gap={4} wrap style={{ alignItems: 'stretch' }}>
        {[...stays, ...cap].map(({ label, fils }) => (
          <Column key={label} accessible role="listitem" gap={0} style={cell}>
            <Text variant="caption" centred>
              {label}
            </Text>
            <Text variant="label" centred>
              {money(fils)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
