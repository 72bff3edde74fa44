import { isConcession } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey, Owner } from '../../platform/database/owners.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { readNationalId } from '../profile/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import type { PermitsContext } from './context.ts';

export const reportJob = defineJob<OwnedKey>('report-permit');

export const tellBackOffice = (tx: Database, key: OwnedKey) => reportJob.enqueue(tx, key.id, key);

export const selectUnreportedPermits = (db: Database, { userId }: Owner) =>
  db
    .selectFrom('permits')
    .select('id')
    .where('user_id', '=', userId)
    .where((eb) => reportJob.isOwed(eb.ref('permits.id')));

/** Sends the permit as it is by now, so a late retry never reports an old status. */
export async function reportPermit(
  context: PermitsContext,
  { userId, id }: OwnedKey,
): Promise<void> {
  const { db, permitOffice } = context;
  const permit = await db
    .selectFrom('permits')
    .innerJoin('cases', 'cases.id', 'permits.id')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .select([
      'reference',
      'version',
      'type',
      'permits.status',
      plateOfVehicle.as('plate'),
      'zone_id as zoneId',
      'valid_from as validFrom',
      'valid_to as validTo',
    ])
    .where('permits.id', '=', id)
    .executeTakeFirst();
  if (!permit) return;
  await permitOffice.report({
    ...permit,
    zoneId: isConcession(permit.type) ? null : permit.zoneId,
    emiratesId: await readNationalId(context, userId),
  });
}
