import {
  MAX_RATE_FILS,
  normaliseDigits,
  WEEKDAYS,
  weeklySchedule,
  type PaidPeriod,
  type Weekday,
  type WeeklySchedule,
} from '@city/domain';
import { moneyField } from '../../ui/index.ts';

/** One line of the form, as typed. An empty rate stands for the zone's own. */
export interface HoursRow {
  days: Weekday[];
  from: string;
  to: string;
  rate: string;
}

const readTime = (typed: string) => normaliseDigits(typed).trim().padStart(5, '0');
export const isTime = (typed: string) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(readTime(typed));
export const isRate = (typed: string) =>
  moneyField.read(typed) > 0 && moneyField.read(typed) <= MAX_RATE_FILS;

export const isComplete = ({ days, from, to, rate }: HoursRow) =>
  days.length > 0 && isTime(from) && isTime(to) && (!rate || isRate(rate));

export const toRow = ({ from, to, rateFilsPerHour }: PaidPeriod): HoursRow => ({
  days: [...WEEKDAYS],
  from,
  to,
  rate: rateFilsPerHour ? moneyField.write(rateFilsPerHour) : '',
});

export const USUAL_HOURS = toRow({ from: '08:00', to: '22:00' });
export const EVENT_HOURS = toRow({ from: '17:00', to: '22:00' });

export const toPeriod = ({ from, to, rate }: HoursRow): PaidPeriod => ({
  from: readTime(from),
  to: readTime(to).replace('00:00', '24:00'),
  rateFilsPerHour: rate ? moneyField.read(rate) : undefined,
});

/** Days that share a period share a row. */
export function scheduleToRows(schedule: WeeklySchedule): HoursRow[] {
  const rows = new Map<string, HoursRow>();
  for (const day of WEEKDAYS) {
    for (const period of schedule[day]) {
      const key = JSON.stringify(period);
      rows.set(key, { ...toRow(period), days: [...(rows.get(key)?.days ?? []), day] });
    }
  }
  return [...rows.values()];
}

export const rowsToSchedule = (rows: HoursRow[]) =>
  weeklySchedule((day) => rows.filter(({ days }) => days.includes(day)).map(toPeriod));
