import type { OccupancyForecast } from '@city/contract';
import {
  addMs,
  FORECAST_HOURS,
  HOUR_MS,
  isFreeAt,
  msBetween,
  occupancyLevel,
  startOfHour,
  type Instant,
  type Tariff,
} from '@city/domain';
import { View } from 'react-native';
import { useByServerClock, useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Column, Row, Text, useColors } from '../../ui/index.ts';
import { OccupancyBadge, occupancyColor } from './levels.tsx';
import { texts } from './texts.ts';
import { useComingOccupancy, useZoneHours } from './use-forecasts.ts';

const CHART_HEIGHT = 64;
const STUB_HEIGHT = 3;
const HOURS_PER_LABEL = 6;

export function ZoneForecast({ zoneId, tariff }: { zoneId: string; tariff: Tariff | undefined }) {
  const t = useTexts(texts);
  const { madeAt, ...chart } = useZoneHours(zoneId);
  const percent = useComingOccupancy().get(zoneId);
  // Nobody pays in free hours, so nothing counts the cars. That is no fault of the forecast.
  const isFree = (moment: Instant) => tariff !== undefined && isFreeAt(tariff, moment);
  const isFreeNow = useByServerClock(isFree);

  return (
    <>
      {(percent !== undefined || !(isFreeNow || isFree(chart.firstHour))) && (
        <Row spread wrap style={{ rowGap: 4 }}>
          <Text variant="caption">{t.nextHour}</Text>
          <OccupancyBadge percent={percent} />
        </Row>
      )}
      {madeAt && chart.hours.length > 0 && (
        <HourlyChart {...chart} madeAt={madeAt} isFree={isFree} />
      )}
    </>
  );
}

interface ChartProps {
  hours: OccupancyForecast[];
  madeAt: string;
  firstHour: string;
  isStale: boolean;
  isFree: (moment: Instant) => boolean;
}

function HourlyChart({ hours, madeAt, firstHour, isStale, isFree }: ChartProps) {
  const t = useTexts(texts);
  const { time, moment } = useFormat();
  const now = useNow();
  const colors = useColors();
  const hoursGone = Math.max(0, msBetween(startOfHour(madeAt), firstHour) / HOUR_MS);
  const bars = Array.from({ length: FORECAST_HOURS - hoursGone }, (_, ahead) => {
    const start = addMs(firstHour, ahead * HOUR_MS).toISOString();
    const percent = hours.find(({ hourStart }) => hourStart === start)?.predictedPct;
    const level = percent === undefined ? 'unknown' : occupancyLevel(percent);
    return {
      start,
      percent: percent ?? 0,
      name: percent === undefined && isFree(start) ? t.free : t.levels[level],
      color: colors[occupancyColor(isStale ? undefined : percent)],
    };
  });
  const changes = bars.filter(({ name }, index) => name !== bars[index - 1]?.name);
  const age = isStale ? t.outOfDate(moment(madeAt, now)) : '';
  const summary = [t.byHour, ...changes.map(({ name, start }) => t.from(name, time(start))), age]
    .join(' ')
    .trim();

  return (
    <Column accessible role="img" aria-label={summary} gap={2}>
      <Row gap={3} style={{ height: CHART_HEIGHT, alignItems: 'flex-end' }}>
        {bars.map(({ start, percent, color }) => (
          <View
            key={start}
            style={{
              flex: 1,
              height: Math.max(STUB_HEIGHT, (percent / 100) * CHART_HEIGHT),
              borderRadius: 3,
              backgroundColor: color,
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
      {isStale && <Text variant="caption">{age}</Text>}
    </Column>
  );
}
