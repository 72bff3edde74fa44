import {
  addMs,
  DAY_MS,
  dubaiDate,
  freeTimeOf,
  HOUR_MS,
  msBetween,
  startOfDubaiDay,
  type Tariff,
} from '@city/domain';
import { range } from 'd3-array';
import type { Database } from '../../platform/database/connection.ts';
import { tariffOfZone } from '../zones/index.ts';
import { PAID_AHEAD_HOURS } from './count-cars.ts';
import { clampPercent, hourOfWeekAt, type History } from './model/history.ts';
import { HISTORY_DAYS, historyStart, rollUp } from './roll-up.ts';
import type { Run } from './run.ts';

/** A zone needs sessions on this many days before it is given a forecast. */
const MIN_DAYS = 14;
/** The past, today, and the tomorrow that forecasts reach into. */
const HOURS = (HISTORY_DAYS + 2) * 24;

export async function hasEnoughHistory(db: Database, now: Date): Promise<boolean> {
  const oldest = await db
    .selectFrom('parking_sessions')
    .select('ends_at')
    .orderBy('ends_at')
    .limit(1)
    .executeTakeFirst();
  return oldest !== undefined && oldest.ends_at < addMs(now, (1 - MIN_DAYS) * DAY_MS);
}

/** Free time leaves no sessions, so an hour with any of it says nothing of how full the zone was. */
function paidHoursOf(tariff: Tariff, start: Date): Uint8Array {
  const isPaid = new Uint8Array(HOURS).fill(1);
  for (const { from, to } of freeTimeOf(tariff, start, HOURS * 60))
    isPaid.fill(0, Math.floor(from / 60), Math.ceil(to / 60));
  return isPaid;
}

/** The first counted day, which in a young city is later than twelve weeks ago. */
async function readStart({ db, now }: Run): Promise<Date> {
  const first = await db
    .selectFrom('occupancy_days')
    .select('day')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return first ? startOfDubaiDay(first.day) : historyStart(now);
}

/** Each zone's counts as whole series: the cars present, then those paid ahead. */
async function readCounts(db: Database, start: Date) {
  const counts = new Map<string, { days: number; series: Float32Array[] }>();
  // A day at a time, which keeps the driver's copy of the rows small.
  for (const day of range(HISTORY_DAYS + 1)) {
    const rows = await db
      .selectFrom('occupancy_days')
      .select(['zone_id', 'cars'])
      .where('day', '=', dubaiDate(addMs(start, day * DAY_MS)))
      .execute();
    for (const row of rows) {
      const zone = counts.get(row.zone_id) ?? {
        days: 0,
        series: range(1 + PAID_AHEAD_HOURS).map(() => new Float32Array(HOURS)),
      };
      const cars = new Float32Array(new Uint8Array(row.cars).buffer);
      zone.series.forEach((series, lead) =>
        series.set(cars.subarray(24 * lead, 24 * (lead + 1)), 24 * day),
      );
      zone.days++;
      counts.set(row.zone_id, zone);
    }
  }
  return counts;
}

/** The city's occupancy up to the last whole hour. `hourNow` is the index of the hour under way. */
export async function loadHistory(run: Run) {
  const { db, now, cityShare } = run;
  await rollUp(run);
  const start = await readStart(run);
  const hourNow = Math.floor(msBetween(start, now) / HOUR_MS);
  const counts = await readCounts(db, start);
  const places = await db
    .selectFrom('zones')
    .leftJoin('zone_app_shares', 'zone_id', 'id')
    .select(['id', 'capacity', 'share', tariffOfZone(start).as('tariff')])
    .where('retired_at', 'is', null)
    .orderBy('id')
    .execute();

  const zones = places.flatMap(({ id, capacity, share, tariff }) => {
    const { days = 0, series = [] } = counts.get(id) ?? {};
    const [percent, ...paidAhead] = series;
    if (!percent || days < MIN_DAYS) return [];

    const isPaid = paidHoursOf(tariff, start);
    // Before its first session a zone was not empty: nobody paid for it through us.
    const firstHour = percent.findIndex((cars) => cars > 0);
    const isCounted = (hour: number) => hour >= firstHour && hour < hourNow;
    const pointsPerCar = 100 / (capacity * (share ?? cityShare));
    series.forEach((values, lead) =>
      values.forEach(
        (cars, hour) =>
          (values[hour] =
            isCounted(hour) && isPaid[hour + lead] ? clampPercent(cars * pointsPerCar) : NaN),
      ),
    );
    return { id, percent, paidAhead, isPaid };
  });

  const firstHourOfWeek = hourOfWeekAt(new Date(dubaiDate(start)));
  const hourOfWeek = Uint8Array.from(range(HOURS), (hour) => (firstHourOfWeek + hour) % 168);
  return { ...({ hourOfWeek, zones } satisfies History), start, hourNow };
}

export type CityHistory = Awaited<ReturnType<typeof loadHistory>>;
