import type { Database } from '../../platform/database/connection.ts';
import type { Operand } from '../../platform/database/expressions.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { VehicleUsageCheck } from '../vehicles/index.ts';
import { isRecordedActive } from './read-sessions.ts';

export const selectVehicleUse = (
  db: Database,
  { vehicleId, now }: { vehicleId: Operand<string>; now: Operand<Date> },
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

/** The vehicle's active session and its payment under way, where it has them. */
export async function readVehicleUse(db: Database, vehicleId: string, now: Date) {
  return found(await selectVehicleUse(db, { vehicleId, now }).executeTakeFirst());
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
