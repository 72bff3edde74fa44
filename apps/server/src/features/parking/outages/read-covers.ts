import type { ZoneSummary } from '@city/contract';
import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { isoText, type Operand } from '../../../platform/database/expressions.ts';
import type { OwnerAsOf } from '../../../platform/database/owners.ts';
import { coverColumns, type CoverSource } from '../../enforcement/index.ts';
import { plateOfVehicle } from '../../vehicles/index.ts';
import { summaryOfZone } from '../../zones/index.ts';

/** The driver has since paid, there or somewhere else. */
const isSuperseded = sql<boolean>`exists (
  select from parking_sessions paid
  where paid.vehicle_id = outage_covers.vehicle_id and paid.ends_at > outage_covers.starts_at
    and (paid.starts_at > granted_at
      or (paid.zone_id = outage_covers.zone_id and coalesce(ended_at, paid.ends_at) > outage_covers.starts_at)))`;

/** Those that still leave their driver something to pay. */
export const selectUnpaidCovers = (db: Database, now: Operand<Date>) =>
  db
    .selectFrom('outage_covers')
    .select((eb) => [
      'id',
      'vehicle_id as vehicleId',
      sql<ZoneSummary>`(select ${summaryOfZone(now)} from zones where id = zone_id)`.as('zone'),
      sql<Plate>`(select ${plateOfVehicle} from vehicles where id = vehicle_id)`.as('plate'),
      isoText(eb.ref('ends_at')).as('endsAt'),
    ])
    .where('ends_at', '>', now)
    .where((eb) => eb.not(isSuperseded));

export const selectOwnCovers = (db: Database, { userId, now }: OwnerAsOf) =>
  selectUnpaidCovers(db, now).where('user_id', '=', userId);

/** It holds until the time that the driver was told, whether or not they pay before. */
export const outageCover: CoverSource = (db, { anyVehicleId, zoneId, since, now }) =>
  db
    .selectFrom('outage_covers')
    .select((eb) =>
      coverColumns({
        kind: 'outage',
        id: eb.ref('outage_covers.id'),
        recordedAt: eb.ref('granted_at'),
        from: eb.ref('starts_at'),
        until: eb.ref('ends_at'),
      }),
    )
    .where('vehicle_id', '=', anyVehicleId)
    .where('zone_id', '=', zoneId)
    .where('ends_at', '>=', since)
    .where('starts_at', '<=', now);
