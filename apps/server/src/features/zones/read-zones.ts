import type { Zone, ZoneSummary } from '@city/contract';
import { dubaiDate, normaliseCode } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { dubaiDay, type Operand } from '../../platform/database/expressions.ts';
import { Refusal } from '../../platform/refusal.ts';

// The expressions here are for any query that joins `zones`.

/** Null for a zone with a rate of its own. */
export const versionInForce = (at: Operand<Date>) => sql<number | null>`(
  select id from tariff_versions
  where tariff_id = zones.tariff_id and not is_withdrawn and first_day <= ${dubaiDay(at)}
  order by first_day desc limit 1)`;

/** The zone with a version's rate and longest stay, or with its own. */
export const summaryUnder = (versionId: Expression<number | null>) => sql<ZoneSummary>`(
  select json_build_object(
    'id', zones.id, 'name', zones.name, 'type', zones.type,
    'rateFilsPerHour', coalesce(version.first_hour_fils, zones.rate_fils_per_hour),
    'maxMinutes', coalesce(version.max_minutes, zones.max_minutes))
  from (select) one left join tariff_versions version on version.id = ${versionId})`;

export const summaryOfZone = (at: Operand<Date>) => summaryUnder(versionInForce(at));

const fromZones = (db: Database, now: Date) =>
  db
    .selectFrom('zones')
    .leftJoin('tariff_versions as version', (join) =>
      join.on('version.id', '=', versionInForce(now)),
    )
    .select(['zones.id', 'zones.tariff_id as tariffId'])
    .orderBy('zones.id');

const schedule = sql<Zone['schedule']>`
  case when version.id is null then zones.schedule else version.schedule end`;

const selectZones = (db: Database, now: Date) =>
  fromZones(db, now).select((eb) => [
    'zones.name',
    'other_names as otherNames',
    'type',
    eb.fn.coalesce('first_hour_fils', 'rate_fils_per_hour').as('rateFilsPerHour'),
    eb.fn.coalesce('version.max_minutes', 'zones.max_minutes').as('maxMinutes'),
    'capacity',
    schedule.as('schedule'),
    'polygon',
  ]);

export const listZones = (db: Database, now: Date): Promise<Zone[]> =>
  selectZones(db, now).where('retired_at', 'is', null).execute();

export const listRetiredZones = (db: Database, now: Date): Promise<Zone[]> =>
  selectZones(db, now).where('retired_at', 'is not', null).execute();

/** In the order of the list. */
export async function readZones(db: Database, typedCodes: string[], now: Date): Promise<Zone[]> {
  const ids = typedCodes.map(normaliseCode);
  const zones = await selectZones(db, now)
    .where('retired_at', 'is', null)
    .where('zones.id', '=', sql<string>`any(${ids})`)
    .execute();
  const [zoneId] = new Set(ids).difference(new Set(zones.map(({ id }) => id)));
  if (zoneId !== undefined) throw new Refusal('zoneNotFound', { zoneId });
  return zones;
}

export const readZone = async (db: Database, typedCode: string, now: Date) =>
  (await readZones(db, [typedCode], now))[0] as Zone;

/** Enough of every zone, retired or not, to tell which exceptions reach it. */
export const listZonePricings = (db: Database, now: Date) =>
  fromZones(db, now)
    .select([
      sql<boolean>`${schedule} is not null`.as('isScheduled'),
      sql<boolean>`retired_at is not null`.as('isRetired'),
    ])
    .execute();

export type ZonePricing = Awaited<ReturnType<typeof listZonePricings>>[number];

/** The ETags. Zones also change as a version comes into force, and tariffs as an exception ends. */
export async function readRevisions(db: Database, now: Date) {
  const today = dubaiDate(now);
  const { zones, tariffs, since } = await db
    .selectFrom(['zones_revision', 'tariffs_revision'])
    .select((eb) => [
      'zones_revision.revision as zones',
      'tariffs_revision.revision as tariffs',
      eb
        .selectFrom('tariff_versions')
        .select(({ fn }) => fn.max('first_day').as('day'))
        .where('first_day', '<=', today)
        .as('since'),
    ])
    .limit(sql.lit(1))
    .executeTakeFirstOrThrow();
  return { zones: `${zones}.${since}`, tariffs: `${tariffs}.${today}` };
}
