import { addMs, DAY_MS, dubaiDate, nextDubaiBoundary } from '@city/domain';
import { sql } from 'kysely';
import { listStays } from '../parking/index.ts';
import { countCars } from './count-cars.ts';
import type { Run } from './run.ts';

export const HISTORY_DAYS = 12 * 7;

export const historyStart = (now: Date) =>
  addMs(nextDubaiBoundary(now, DAY_MS), -(HISTORY_DAYS + 1) * DAY_MS);

/** Turns sessions into hourly counts, going back only to the last day that was counted. */
export async function rollUp({ db, now }: Run): Promise<void> {
  const { lastDay } = await db
    .selectFrom('occupancy_days')
    .select(sql<string | null>`max(day)`.as('lastDay'))
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('occupancy_days')
    .where('day', '<', dubaiDate(historyStart(now)))
    .execute();

  for (let dayStart = historyStart(now); dayStart <= now; dayStart = addMs(dayStart, DAY_MS)) {
    const day = dubaiDate(dayStart);
    if (lastDay !== null && day < lastDay) continue;
    const byZone = Map.groupBy(
      await listStays(db, dayStart, addMs(dayStart, DAY_MS)),
      ({ zoneId }) => zoneId,
    );
    const counts = [...byZone.values()].map((stays) =>
      Buffer.from(countCars(stays, dayStart.getTime()).buffer),
    );
    await sql`
      insert into occupancy_days (day, zone_id, cars)
      select ${day}, * from unnest(${[...byZone.keys()]}::text[], ${counts}::bytea[]) order by 2
      on conflict (day, zone_id) do update set cars = excluded.cars
    `.execute(db);
  }
}
