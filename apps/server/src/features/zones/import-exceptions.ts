import type { TariffException } from '@city/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { defineImport } from '../../platform/imports/define-import.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { inZonesTransaction } from './zones-transaction.ts';

export const selectExceptions = (db: Database) =>
  db
    .selectFrom('tariff_exceptions')
    .select([
      'id',
      'name',
      'first_day as firstDay',
      'last_day as lastDay',
      'periods',
      'zone_ids as zoneIds',
    ]);

export const listExceptions = (db: Database): Promise<TariffException[]> =>
  selectExceptions(db).orderBy('first_day').execute();

export async function saveExceptions(tx: Database, exceptions: TariffException[]): Promise<void> {
  await sql`
    insert into tariff_exceptions (id, name, first_day, last_day, periods, zone_ids)
    select * from json_to_recordset(${JSON.stringify(exceptions)}::json) as given (
      id text, name jsonb, "firstDay" date, "lastDay" date, periods jsonb, "zoneIds" text[])
    on conflict (id) do update set
      name = excluded.name, first_day = excluded.first_day, last_day = excluded.last_day,
      periods = excluded.periods, zone_ids = excluded.zone_ids
  `.execute(tx);
}

export async function listScheduledZones(db: Database): Promise<Set<string>> {
  const zones = await db
    .selectFrom('zones')
    .select('id')
    .where('schedule', 'is not', null)
    .execute();
  return new Set(zones.map(({ id }) => id));
}

/** An exception for a mistyped or unscheduled zone would silently do nothing. */
async function checkZones(tx: Database, exceptions: TariffException[]): Promise<void> {
  const scheduled = await listScheduledZones(tx);
  for (const { id, zoneIds } of exceptions) {
    const stray = zoneIds?.find((zoneId) => !scheduled.has(zoneId));
    if (stray)
      throw new OperatorError(
        `Nothing was imported: ${id} names ${stray}, which is not a zone with a schedule.`,
      );
  }
}

export const importExceptions = defineImport({
  locked: inZonesTransaction,
  list: listExceptions,
  complete: (given: TariffException) => given,
  save: saveExceptions,
  check: checkZones,
});
