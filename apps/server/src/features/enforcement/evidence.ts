import type { PlateCheck } from '@city/contract';
import type { Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { latestBefore, type TimePage } from '../../platform/database/pages.ts';
import { anyVehicleWith } from '../vehicles/index.ts';
import { tariffOfZone } from '../zones/index.ts';
import { freeHoursFrom, isInZone, lastsPast, verdictOf } from './cover.ts';
import type { CoverRecord, EnforcementParts } from './parts.ts';

const UNRECORDED = { id: null, recordedAt: null, zoneId: null, allowsAccessibleBay: false };

type Sources = { db: Database } & Pick<EnforcementParts, 'covers'>;
type Sighting = { plate: Plate; zoneId: string; at: Date };

/** In any zone. */
async function readFindingsAt(
  { db, covers }: Sources,
  { plate, zoneId, at }: Sighting,
): Promise<CoverRecord[]> {
  const moment = sql<Date>`${at}::timestamptz`;
  const question = {
    plate: sql<Plate>`${plate}::jsonb`,
    anyVehicleId: anyVehicleWith(plate),
    zoneId: sql<string>`${zoneId}::text`,
    since: moment,
    now: moment,
  };
  const answers = covers.map(
    (source) => sql`select to_jsonb(cover) from ${source(db, question)} cover`,
  );
  const zone = await db
    .selectFrom('zones')
    .select([
      tariffOfZone(at).as('tariff'),
      sql<CoverRecord[]>`array(${sql.join(answers, sql` union all `)})`.as('records'),
    ])
    .where('zones.id', '=', zoneId)
    .executeTakeFirst();
  if (!zone) return [];
  const freeHours = freeHoursFrom(zone.tariff, at, 1).map((cover) => ({ ...cover, ...UNRECORDED }));
  return [...zone.records, ...freeHours];
}

/** All that covered a normalised plate in a zone at a moment, by what we know today. */
export const readCoversAt = async (sources: Sources, sighting: Sighting) =>
  (await readFindingsAt(sources, sighting))
    .filter(isInZone(sighting.zoneId))
    .filter(lastsPast(sighting.at));

/** What a check at that moment should have said. */
export const readVerdictAt = async (sources: Sources, sighting: Sighting) =>
  verdictOf(await readFindingsAt(sources, sighting), sighting.zoneId, sighting.at);

async function listChecks(db: Database, condition: Expression<boolean>, page?: TimePage) {
  const rows = await db
    .selectFrom('plate_checks')
    .select([
      'id',
      'reference',
      'plate',
      'zone_id as zoneId',
      'checked_at as checkedAt',
      'is_payment_under_way as isPaymentUnderWay',
      'covers',
    ])
    .where(condition)
    .$call((query) =>
      page ? latestBefore(sql`checked_at`, page)(query) : query.orderBy('checked_at'),
    )
    .execute();
  return rows.map(({ covers, checkedAt, ...check }): PlateCheck => ({
    ...check,
    checkedAt: checkedAt.toISOString(),
    ...verdictOf(covers, check.zoneId, checkedAt),
  }));
}

/** A check as it was answered. */
export async function findPlateCheck(db: Database, key: { id: string } | { reference: string }) {
  const [check] = await listChecks(
    db,
    'id' in key ? sql`id = ${key.id}` : sql`reference = ${key.reference}`,
  );
  return check;
}

const isOfPlate = (plate: Plate) => sql`plate ->> 'number' = ${plate.number} and plate = ${plate}`;

/** A plate's checks in a period, the oldest first. */
export const listPlateChecks = (db: Database, plate: Plate, from: Date, to: Date) =>
  listChecks(db, sql`${isOfPlate(plate)} and checked_at between ${from} and ${to}`);

export const listLatestChecks = (db: Database, plate: Plate, page: TimePage) =>
  listChecks(db, sql`${isOfPlate(plate)}`, page);
