import { isConcession, type Plate } from '@city/domain';
import { sql, type UpdateObject } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { readNationalId } from '../profile/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import type { PermitsContext } from './context.ts';

export const permitOutbox = defineOutbox('permit-reports', 'permitOffice');

/** Makes a change that leaves the status as it is, and tells the back office. */
export async function amendPermit(
  tx: Database,
  key: OwnedKey,
  now: Date,
  changes: UpdateObject<Tables, 'permits'> = {},
): Promise<void> {
  await tx
    .updateTable('permits')
    .set({ ...changes, amendments: sql`amendments + 1` })
    .where('id', '=', key.id)
    .execute();
  await permitOutbox.enqueue(tx, key, now);
}

/** Sends the permit as it is by now, so a late retry never reports an old status. */
export const permitReports = permitOutbox.deliverBy(
  async (context: PermitsContext, { userId, id }) => {
    const { db, permitOffice } = context;
    const permit = await db
      .selectFrom('permits')
      .innerJoin('cases', 'cases.id', 'permits.id')
      .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
      .select([
        'reference',
        sql<number>`version + amendments`.as('version'),
        'type',
        'permits.status',
        plateOfVehicle.as('plate'),
        'zone_id as zoneId',
        'valid_from as validFrom',
        sql<string | null>`coalesce(extended_to, valid_to)`.as('validTo'),
        'awaits_renewal as awaitsRenewal',
        isoText(sql<Date | null>`vehicle_since`).as('plateSince'),
        sql<Plate[]>`to_json(array(
          select ${plateOfVehicle} from permit_spare_vehicles spare join vehicles on vehicles.id = spare.vehicle_id
          where permit_id = permits.id order by added_at))`.as('sparePlates'),
      ])
      .where('permits.id', '=', id)
      .executeTakeFirst();
    if (!permit) return true;
    await permitOffice.report({
      ...permit,
      zoneId: isConcession(permit.type) ? null : permit.zoneId,
      emiratesId: await readNationalId(context, userId),
    });
    return true;
  },
);
