import type { OccupancyForecast } from '@city/contract';
import {
  addMs,
  FORECAST_HOURS,
  HOUR_MS,
  msBetween,
  occupancyLevel,
  startOfHour,
} from '@city/domain';
import { View } from 'react-native';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Column, Row, Text, useColors } from '../../ui/index.ts';
import { OccupancyBadge } from './levels.tsx';
import { texts } from './texts.ts';
import { useComingOccupancy, useZoneHours } from './use-forecasts.ts';

const CHART_HEIGHT = 64;
const STUB_HEIGHT = 3;
const HOURS_PER_LABEL = 6;

export function ZoneForecast({ zoneId }: { zoneId: string }) {
  const t = useTexts(texts);
  const { hours, madeAt, firstHour } = useZoneHours(zoneId);
  return (
    <>
      <Row spread wrap style={{ rowGap: 4 }}>
        <Text variant="caption">{t.nextHour}</Text>
        <OccupancyBadge percent={useComingOccupancy().get(zoneId)} />
      </Row>
      {madeAt && hours.length > 0 && (
        <HourlyChart hours={hours} madeAt={madeAt} firstHour={firstHour} />
      )}
    </>
  );
}

interface ChartProps {
  hours: OccupancyForecast[];
  madeAt: string;
  firstHour: string;
}

function HourlyChart({ hours, madeAt, firstHour }: ChartProps) {
  const t = useTexts(texts);
  const { time } = useFormat();
  const colors = useColors();
  const hoursGone = Math.max(0, msBetween(startOfHour(madeAt), firstHour) / HOUR_MS);
  const bars = Array.from({ length: FORECAST_HOURS - hoursGone }, (_, ahead) => {
    const start = addMs(firstHour, ahead * HOUR_MS).toISOString();
    const percent = hours.find(({ hourStart }) => hourStart === start)?.predictedPct;
    return {
      start,
      percent: percent ?? 0,
      level: percent === undefined ? ('unknown' as const) : occupancyLevel(percent),
    };
  });
  const changes = bars.filter(({ level }, index) => level !== bars[index - 1]?.level);
  const summary = [
    t.byHour,
    ...changes.map(({ level, start }) => t.from(t.levels[level], time(start))),
  ].join(' ');

  return (
    <Column accessible role="img" aria-label={summary} gap={2}>
      <Row gap={3} style={{ height: CHART_HEIGHT, alignItems: 'flex-end' }}>
        {bars.map(({ start, percent, level }) => (
          <View
            key={start}
            style={{
              flex: 1,
              height: Math.max(STUB_HEIGHT, (percent / 100) * CHART_HEIGHT),
              borderRadius: 3,
              backgroundColor: colors[`${level}Occupancy`],
            }}
          />
        ))}
        {/* Keeps each bar above its label. */}
        {hoursGone > 0 && <View style={{ flex: hoursGone }} />}
      </Row>
      <Row gap={3}>
        {bars
          .filter((_, index) => index % HOURS_PER_LABEL === 0)
          .map(({ start }) => (
            <Text key={start} variant="caption" maxFontSizeMultiplier={1.5} style={{ flex: 1 }}>
              {time(start)}
            </Text>
          ))}
      </Row>
    </Column>
  );
}
