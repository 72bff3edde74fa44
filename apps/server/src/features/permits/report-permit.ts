import { isConcession } from '@city/domain';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { readNationalId } from '../profile/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import type { PermitsContext } from './context.ts';

export const permitOutbox = defineOutbox('permit-reports', 'permitOffice');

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
    if (!permit) return true;
    await permitOffice.report({
      ...permit,
      zoneId: isConcession(permit.type) ? null : permit.zoneId,
      emiratesId: await readNationalId(context, userId),
    });
    return true;
  },
);
