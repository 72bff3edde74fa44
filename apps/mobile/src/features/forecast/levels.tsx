import { OCCUPANCY_LEVELS, occupancyLevel } from '@city/domain';
import { View } from 'react-native';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, Card, metrics, Row, Text, useColors } from '../../ui/index.ts';
import { texts } from './texts.ts';

const TONES = { green: 'good', amber: 'warning', red: 'bad' } as const;

export const occupancyColor = (percent: number | undefined) =>
  `${percent === undefined ? 'unknown' : occupancyLevel(percent)}Occupancy` as const;

export function OccupancyBadge({ percent }: { percent: number | undefined }) {
  const t = useTexts(texts);
  const { code } = useFormat();
  if (percent === undefined) return <Badge tone="muted" label={t.levels.unknown} />;
  const level = occupancyLevel(percent);
  return <Badge tone={TONES[level]} label={`${t.levels[level]} · ${code(`${percent}%`)}`} />;
}

export function OccupancyLegend() {
  const t = useTexts(texts);
  const colors = useColors();
  return (
    <Card style={{ gap: 0, paddingVertical: 8, boxShadow: metrics.shadow }}>
      <Text variant="label" maxFontSizeMultiplier={metrics.pinnedTextScale}>
        {t.nextHour}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {([...OCCUPANCY_LEVELS, 'unknown'] as const).map((level) => (
          <Row key={level} gap={5} style={{ flexShrink: 1 }}>
            <View
              style={{
                width: 10,
                height: 10,
                borderRadius: 5,
                backgroundColor: colors[`${level}Occupancy`],
              }}
            />
            <Text variant="caption" maxFontSizeMultiplier={metrics.pinnedTextScale}>
              {t.levels[level]}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
