import { compileOnce, compileUnread } from '../../platform/database/compile-once.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { VehicleUsageCheck } from '../vehicles/index.ts';
import { isRecordedActive } from './read-sessions.ts';
import type { StaySale } from './stays.ts';

export const selectVehicleUse = (
  db: Database,
  { vehicleId, now }: { vehicleId: string; now: Date },
) =>
  db.selectNoFrom((eb) => [
    eb
      .selectFrom('parking_sessions')
      .select('id')
      .where('vehicle_id', '=', vehicleId)
      .where(isRecordedActive)
      .where('ends_at', '>', now)
      .limit(eb.lit(1))
      .as('sessionId'),
    eb
      .selectFrom('parking_holds')
      .select('transaction_id')
      .where('vehicle_id', '=', vehicleId)
      .where('held_until', '>', now)
      .as('purchaseId'),
  ]);

const findVehicleUse = compileOnce(selectVehicleUse);

/** The vehicle's active session and its payment under way, where it has them. */
export async function readVehicleUse(db: Database, vehicleId: string, now: Date) {
  return found((await findVehicleUse(db, { vehicleId, now }))[0]);
}

export function refuseIfInUse({
  sessionId,
  purchaseId,
}: Awaited<ReturnType<typeof readVehicleUse>>) {
  if (sessionId) throw new Refusal('vehicleAlreadyParked', { sessionId });
  if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
}

export const isVehicleParking: VehicleUsageCheck = async (tx, vehicleId, now) => {
  const { sessionId, purchaseId } = await readVehicleUse(tx, vehicleId, now);
  return sessionId !== null || purchaseId !== null;
};

/** Pricing has refused a live hold under the same lock, so a row found here is a lapsed one. */
const saveHold = compileUnread((db, hold: Tables['parking_holds']) =>
  db
    .insertInto('parking_holds')
    .values(hold)
    .onConflict((conflict) => conflict.column('vehicle_id').doUpdateSet(hold)),
);

export async function holdVehicle(tx: Database, sale: StaySale): Promise<void> {
  await saveHold(tx, {
    vehicle_id: sale.item.vehicleId,
    user_id: sale.userId,
    transaction_id: sale.transactionId,
    held_until: sale.heldUntil,
  });
}

const deleteHold = compileUnread((db, { transactionId }: { transactionId: string }) =>
  db.deleteFrom('parking_holds').where('transaction_id', '=', transactionId),
);

export async function releaseVehicle(tx: Database, { transactionId }: StaySale): Promise<void> {
  await deleteHold(tx, { transactionId });
}
