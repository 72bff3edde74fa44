import type { TariffException } from '@city/contract';
import { localise } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { defineImport } from '../../../platform/imports/define-import.ts';
import type { Importer } from '../../../platform/imports/importer.ts';
import { describeException } from '../describe-changes.ts';
import { parseExceptionFile } from '../files/parse-exception-file.ts';
import { listZonePricings } from '../read-zones.ts';
import { inZonesTransaction } from '../zones-transaction.ts';
import { readTargets } from './check-exception.ts';
import { effectsOfException } from './effects.ts';
import { listExceptions } from './read-exceptions.ts';

export async function saveExceptions(tx: Database, exceptions: TariffException[]): Promise<void> {
  await sql`
    insert into tariff_exceptions
      (id, name, first_day, last_day, days, periods, events, zone_ids, tariff_ids)
    select * from json_to_recordset(${JSON.stringify(exceptions)}::json) as given (
      id text, name jsonb, "firstDay" date, "lastDay" date, days text[], periods jsonb, events jsonb,
      "zoneIds" text[], "tariffIds" text[])
    on conflict (id) do update set
      name = excluded.name, first_day = excluded.first_day, last_day = excluded.last_day,
      days = excluded.days, periods = excluded.periods, events = excluded.events,
      zone_ids = excluded.zone_ids, tariff_ids = excluded.tariff_ids
  `.execute(tx);
}

const importRecords = defineImport({
  locked: inZonesTransaction,
  list: listExceptions,
  complete: (given: TariffException) => given,
  save: saveExceptions,
});

export const exceptionImporter = (tx: Database, now: Date): Importer<TariffException> => ({
  parse: async ({ bytes }) => parseExceptionFile(bytes, await readTargets(tx, now)),
  importRecords,
  describe: describeException,
  async effectsOf(changes) {
    const zones = await listZonePricings(tx, now);
    return changes.map((change) => {
      const effects = effectsOfException(change, zones);
      return localise(
        (locale) => `${change.after.name[locale]}: ${effects.map((one) => one[locale]).join(' ')}`,
      );
    });
  },
});
