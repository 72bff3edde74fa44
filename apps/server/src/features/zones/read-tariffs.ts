import { dubaiDate, normaliseCode, type Tariff } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import { Refusal } from '../../platform/refusal.ts';
import { selectExceptions } from './import-exceptions.ts';
import { summaryOfZone } from './read-zones.ts';

/** The shortest first, so that a holiday within Ramadan is free, and then the one that names the zone. */
const precedence = sql`last_day - first_day, zone_ids is null, tariff_exceptions.id`;

export const listComingExceptions = (db: Database, now: Date) =>
  selectExceptions(db).where('last_day', '>=', dubaiDate(now)).orderBy(precedence).execute();

/** For any query that joins `zones`: the tariff from a moment on. */
export const tariffOfZone = (from: Operand<Date>) => sql<Tariff>`json_build_object(
  'rateFilsPerHour', zones.rate_fils_per_hour, 'schedule', zones.schedule,
  'exceptions', array(
    select json_build_object('firstDay', first_day, 'lastDay', last_day, 'periods', periods)
    from tariff_exceptions
    where zones.schedule is not null and (zone_ids is null or zones.id = any(zone_ids))
      and last_day >= ${dubaiDay(from)}
    order by ${precedence}))`;

export const selectZoneTariff = (
  db: Database,
  { zoneId, from }: { zoneId: Operand<string>; from: Operand<Date> },
) =>
  db
    .selectFrom('zones')
    .select([summaryOfZone.as('zone'), tariffOfZone(from).as('tariff')])
    .where('id', '=', zoneId)
    .where('retired_at', 'is', null);

export async function readZoneTariff(db: Database, typedCode: string, from: Date) {
  const zoneId = normaliseCode(typedCode);
  const priced = await selectZoneTariff(db, { zoneId, from }).executeTakeFirst();
  if (!priced) throw new Refusal('zoneNotFound', { zoneId });
  return priced;
}
