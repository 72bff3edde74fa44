import type { TariffException } from '@city/contract';
import { weeklySchedule, type PaidPeriod, type WeeklySchedule } from '@city/domain';

const exceptSunday = (paid: PaidPeriod[]) => weeklySchedule((day) => (day === 'sun' ? [] : paid));

const daytime = exceptSunday([{ from: '08:00', to: '22:00' }]);
const withPeaks = (rateFilsPerHour: number) =>
  exceptSunday([
    { from: '08:00', to: '10:00', rateFilsPerHour },
    { from: '10:00', to: '16:00' },
    { from: '16:00', to: '20:00', rateFilsPerHour },
    { from: '20:00', to: '22:00' },
  ]);

export const sampleSchedules: Record<string, WeeklySchedule> = {
  Z317: withPeaks(600),
  Z332: withPeaks(600),
  Z353: daytime,
  Z392: daytime,
};

/** The fixed holidays of a year. Those that follow the moon are announced, and then imported. */
const holidaysOf = (year: number): TariffException[] =>
  [
    {
      key: 'new-year',
      en: 'New Year’s Day',
      ar: 'رأس السنة الميلادية',
      from: '01-01',
      to: '01-01',
    },
    { key: 'national-day', en: 'National Day', ar: 'عيد الاتحاد', from: '12-02', to: '12-03' },
  ].map(({ key, en, ar, from, to }) => ({
    id: `${key}-${year}`,
    name: { en, ar },
    firstDay: `${year}-${from}`,
    lastDay: `${year}-${to}`,
    periods: [],
    zoneIds: null,
  }));

const thisYear = new Date().getFullYear();
export const sampleHolidays = [thisYear, thisYear + 1].flatMap(holidaysOf);
