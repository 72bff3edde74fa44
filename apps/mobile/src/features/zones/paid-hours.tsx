import { dayRuns, type PaidPeriod, type WeeklySchedule } from '@city/domain';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Column, Text } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Periods that touch read as one. */
function spansOf(periods: PaidPeriod[]): string[][] {
  const starts = periods.filter(({ from }, index) => from !== periods[index - 1]?.to);
  const ends = periods.filter(({ to }, index) => to !== periods[index + 1]?.from);
  return starts.map(({ from, to }, index) => [from, ends[index]?.to ?? to]);
}

export function PaidHours({ schedule }: { schedule: WeeklySchedule | null }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code, money } = useFormat();
  if (!schedule) return <Text variant="caption">{t.alwaysPaid}</Text>;

  const hours = (periods: PaidPeriod[]) =>
    spansOf(periods)
      .map((span) => span.map(code).join('–'))
      .join(t.and);
  const paidDays = dayRuns(schedule).filter(({ periods }) => periods.length > 0);
  return paidDays.map(({ days, periods }) => {
    const ownRates = new Set(periods.flatMap(({ rateFilsPerHour }) => rateFilsPerHour ?? []));
    return (
      <Column key={days.en} gap={0}>
        <Text variant="caption">{t.usuallyPaid(days[locale], hours(periods))}</Text>
        {[...ownRates].map((rate) => (
          <Text key={rate} variant="caption">
            {`${t.perHour(money(rate))}: ${hours(periods.filter((period) => period.rateFilsPerHour === rate))}`}
          </Text>
        ))}
      </Column>
    );
  });
}
