import type { OutputOf, TariffException } from '@city/contract';
import { addDays, appliesOn, dubaiDate, isInScope, type DayRange } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { listZonePricings } from '../read-zones.ts';

const DAYS_SPELT_OUT = 366;

/** The shortest first, so that a holiday within Ramadan is free, and then the most particular. */
export const precedence = sql`last_day - first_day, zone_ids is null, tariff_ids is null, tariff_exceptions.id`;

const selectExceptions = (db: Database) =>
  db
    .selectFrom('tariff_exceptions')
    .select([
      'id',
      'name',
      'first_day as firstDay',
      'last_day as lastDay',
      'days',
      'periods',
      'events',
      'zone_ids as zoneIds',
      'tariff_ids as tariffIds',
    ]);

export const listExceptions = (db: Database): Promise<TariffException[]> =>
  selectExceptions(db).orderBy('first_day').orderBy('id').execute();

export const listComingExceptions = (db: Database, now: Date) =>
  selectExceptions(db).where('last_day', '>=', dubaiDate(now)).orderBy(precedence).execute();

/** The unbroken runs of days on which an exception applies, for a year of it. */
function runsOf(exception: TariffException, today: string): DayRange[] {
  const { firstDay, lastDay, days } = exception;
  if (!days) return [{ firstDay, lastDay }];
  const runs: DayRange[] = [];
  for (let count = 0; count < DAYS_SPELT_OUT; count++) {
    const day = addDays(firstDay > today ? firstDay : today, count);
    if (day > lastDay) break;
    if (!appliesOn(exception, day)) continue;
    const last = runs.at(-1);
    if (last?.lastDay === addDays(day, -1)) last.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day });
  }
  return runs;
}

/** The exceptions that replace a day's hours, by dates and zone codes alone. */
export async function listSpecialHours(
  db: Database,
  now: Date,
): Promise<OutputOf<'GET /v1/tariff-exceptions'>> {
  const zones = await listZonePricings(db, now);
  return (await listComingExceptions(db, now)).flatMap((exception) => {
    const { id, name, periods } = exception;
    if (!periods) return [];
    const zoneIds = exception.tariffIds
      ? zones.filter((zone) => isInScope(exception, zone)).map((zone) => zone.id)
      : exception.zoneIds;
    return runsOf(exception, dubaiDate(now)).map((run) => ({ id, name, ...run, periods, zoneIds }));
  });
}
