import type { TariffException } from '@city/contract';
import { addDays, WEEKDAYS } from '@city/domain';
import { sampleTariffs } from './tariffs.ts';

const EVERYWHERE = { days: null, periods: null, events: [], zoneIds: null, tariffIds: null };

/** The fixed holidays of a year. Those that follow the moon are announced, and then imported. */
const holidaysOf = (year: number): TariffException[] =>
  (
    [
      ['new-year', 'New Year’s Day', 'رأس السنة الميلادية', '01-01', '01-01'],
      ['national-day', 'National Day', 'عيد الاتحاد', '12-02', '12-03'],
    ] as const
  ).map(([key, en, ar, from, to]) => ({
    ...EVERYWHERE,
    id: `${key}-${year}`,
    name: { en, ar },
    firstDay: `${year}-${from}`,
    lastDay: `${year}-${to}`,
    periods: [],
  }));

const hijriMonth = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  month: 'numeric',
  timeZone: 'UTC',
});
const isInRamadan = (day: string) => hijriMonth.format(new Date(day)) === '9';

/** The one under way, or the next, as the Umm al-Qura calendar foresees it. */
function ramadanFrom(today: string): TariffException {
  let lastDay = today;
  while (!isInRamadan(lastDay) || isInRamadan(addDays(lastDay, 1))) lastDay = addDays(lastDay, 1);
  const firstDay = addDays(lastDay, isInRamadan(addDays(lastDay, -29)) ? -29 : -28);
  return {
    ...EVERYWHERE,
    id: `ramadan-${firstDay.slice(0, 4)}`,
    name: { en: 'Ramadan', ar: 'رمضان' },
    firstDay,
    lastDay,
    days: WEEKDAYS.filter((day) => day !== 'sun'),
    periods: [
      { from: '08:00', to: '18:00' },
      { from: '20:00', to: '24:00' },
    ],
    tariffIds: sampleTariffs.filter(({ schedule }) => schedule).map(({ tariffId }) => tariffId),
  };
}

const fairAfter = (today: string): TariffException => ({
  ...EVERYWHERE,
  id: 'trade-fair',
  name: { en: 'Trade fair', ar: 'المعرض التجاري' },
  firstDay: addDays(today, 2),
  lastDay: addDays(today, 4),
  events: [{ from: '17:00', to: '22:00', rateFilsPerHour: 2500 }],
  zoneIds: ['Z334', 'Z336', 'Z345'],
});

export function sampleCalendar(today: string): TariffException[] {
  const year = Number(today.slice(0, 4));
  return [...holidaysOf(year), ...holidaysOf(year + 1), ramadanFrom(today), fairAfter(today)];
}
