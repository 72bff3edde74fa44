import { sql } from 'kysely';
import { Refusal } from '../../platform/refusal.ts';
import type { PermitMoveCheck } from '../permits/index.ts';
import { isRecordedActive } from './read-sessions.ts';
import { readVehicleUse, refuseIfInUse } from './vehicle-holds.ts';

const neededUntil = sql<Date>`least(needs_permit_until, ends_at)`;

/** A session keeps the minutes that a permit made free, so moving the permit would cover two vehicles. */
export const refuseIfPermitInUse: PermitMoveCheck = async (tx, vehicleId, now) => {
  // A payment under way may have been priced with it too.
  refuseIfInUse({ ...(await readVehicleUse(tx, vehicleId, now)), sessionId: null });
  const session = await tx
    .selectFrom('parking_sessions')
    .select(neededUntil.as('until'))
    .where('vehicle_id', '=', vehicleId)
    .where(isRecordedActive)
    .where('ends_at', '>', now)
    .where('needs_permit_until', '>', now)
    .executeTakeFirst();
  if (session) throw new Refusal('permitInUse', { until: session.until.toISOString() });
};
