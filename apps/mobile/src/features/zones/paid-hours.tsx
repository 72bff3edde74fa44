import {
  WEEKDAY_NAMES,
  WEEKDAYS,
  type PaidPeriod,
  type Weekday,
  type WeeklySchedule,
} from '@city/domain';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Column, Text } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Neighbouring days with the same hours, leaving out those that are free. */
function runsOf(schedule: WeeklySchedule) {
  const runs: { first: Weekday; last: Weekday; periods: PaidPeriod[] }[] = [];
  for (const day of WEEKDAYS) {
    const run = runs.at(-1);
    if (run && JSON.stringify(run.periods) === JSON.stringify(schedule[day])) run.last = day;
    else runs.push({ first: day, last: day, periods: schedule[day] });
  }
  return runs.filter(({ periods }) => periods.length > 0);
}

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
  return runsOf(schedule).map(({ first, last, periods }) => {
    const days = [...new Set([first, last])].map((day) => WEEKDAY_NAMES[day][locale]).join('–');
    const ownRates = new Set(periods.flatMap(({ rateFilsPerHour }) => rateFilsPerHour ?? []));
    return (
      <Column key={first} gap={0}>
        <Text variant="caption">{t.usuallyPaid(days, hours(periods))}</Text>
        {[...ownRates].map((rate) => (
          <Text key={rate} variant="caption">
            {`${t.perHour(money(rate))}: ${hours(periods.filter((period) => period.rateFilsPerHour === rate))}`}
          </Text>
        ))}
      </Column>
    );
  });
}
