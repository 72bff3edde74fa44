import type { Insertable } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { selectFareCard } from '../accounts/index.ts';
import type { Sale } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { plateOfVehicle, selectVehicles } from '../vehicles/index.ts';
import { selectZoneTariff } from '../zones/index.ts';
import { selectVehicleUse } from './vehicle-holds.ts';

/** All that a price depends on, in one round trip. */
export const selectPriceFacts = compileOnce(
  (
    db,
    {
      userId,
      vehicleId,
      zoneId,
      now,
    }: Params<Record<'userId' | 'vehicleId' | 'zoneId', string> & { now: Date }>,
  ) =>
    selectVehicleUse(db, { vehicleId, now }).select([
      jsonObjectFrom(
        selectVehicles(db, { userId })
          .where('id', '=', vehicleId)
          .clearSelect()
          .select(plateOfVehicle.as('plate')),
      ).as('vehicle'),
      jsonObjectFrom(selectZoneTariff(db, { zoneId, from: now })).as('place'),
      jsonArrayFrom(selectPermitDays(db, { vehicleId, zoneId, now })).as('permits'),
      selectFareCard(db, { userId }).as('fareCardId'),
    ]),
);

/** Pricing has refused a live hold under the same lock, so a row found here is a lapsed one. */
const saveHold = compileOnce((db, hold: Params<Tables['parking_holds']>) =>
  db
    .insertInto('parking_holds')
    .values(hold)
    .onConflict((conflict) => conflict.column('vehicle_id').doUpdateSet(hold)),
);

export async function holdVehicle(
  tx: Database,
  sale: Omit<Sale, 'item'> & { item: { vehicleId: string } },
): Promise<void> {
  await saveHold(tx, {
    vehicle_id: sale.item.vehicleId,
    user_id: sale.userId,
    transaction_id: sale.transactionId,
    held_until: sale.heldUntil,
  });
}

const deleteHold = compileOnce((db, { id }: Params<{ id: string }>) =>
  db.deleteFrom('parking_holds').where('transaction_id', '=', id),
);

export async function releaseVehicle(
  tx: Database,
  { transactionId }: { transactionId: string },
): Promise<void> {
  await deleteHold(tx, { id: transactionId });
}

export const insertSession = compileOnce(
  (db, row: Params<Insertable<Tables['parking_sessions']>>) =>
    db.insertInto('parking_sessions').values(row),
);
