import { EARLIEST_DAY, normaliseCode, type Tariff, type Terms } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import { Refusal } from '../../platform/refusal.ts';
import { precedence } from './exceptions/read-exceptions.ts';
import { summaryOfZone, versionInForce } from './read-zones.ts';

// The expressions here are for any query that joins `zones`.

const ownTerms = sql`json_build_object(
  'versionId', null, 'firstDay', ${sql.lit(EARLIEST_DAY)},
  'prices', json_build_array(json_build_object('minutes', 60, 'totalFils', zones.rate_fils_per_hour)),
  'schedule', zones.schedule, 'maxMinutes', zones.max_minutes, 'capFils', null)`;

const termsOfVersion = sql`json_build_object(
  'versionId', version.id, 'firstDay', first_day, 'prices', prices,
  'schedule', version.schedule, 'maxMinutes', version.max_minutes, 'capFils', cap_fils)`;

/** A version's terms, even if it has been withdrawn, or with none the zone's own. */
export const termsUnder = (versionId: Expression<number | null>) => sql<Terms>`coalesce(
  (select ${termsOfVersion} from tariff_versions version where version.id = ${versionId}), ${ownTerms})`;

export const tariffIdOf = (versionId: Expression<number | null>) =>
  sql`(select tariff_id from tariff_versions where id = ${versionId})`;

/** The tariff from a moment on. A session keeps the calendar of the tariff that it began under. */
export const tariffOfZone = (
  from: Operand<Date>,
  calendarOf = sql`zones.tariff_id`,
) => sql<Tariff>`json_build_object(
  'versions', case when zones.tariff_id is null then array[${ownTerms}] else array(
    select ${termsOfVersion} from tariff_versions version
    where tariff_id = zones.tariff_id and not is_withdrawn
      and (first_day > ${dubaiDay(from)} or version.id = ${versionInForce(from)})
    order by first_day) end,
  'exceptions', array(
    select json_build_object(
      'firstDay', first_day, 'lastDay', last_day, 'days', days, 'periods', periods, 'events', events)
    from tariff_exceptions
    where last_day >= ${dubaiDay(from)} and (zone_ids is null and tariff_ids is null
      or zones.id = any(zone_ids) or ${calendarOf} = any(tariff_ids))
    order by ${precedence}))`;

export const selectZoneTariff = (
  db: Database,
  { zoneId, from }: { zoneId: Operand<string>; from: Operand<Date> },
) =>
  db
    .selectFrom('zones')
    .select([summaryOfZone(from).as('zone'), tariffOfZone(from).as('tariff')])
    .where('id', '=', zoneId)
    .where('retired_at', 'is', null);

export async function readZoneTariff(db: Database, typedCode: string, from: Date) {
  const zoneId = normaliseCode(typedCode);
  const priced = await selectZoneTariff(db, { zoneId, from }).executeTakeFirst();
  if (!priced) throw new Refusal('zoneNotFound', { zoneId });
  return priced;
}
