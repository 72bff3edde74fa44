import { addMinutes, parkingReminder, REMINDER_MINUTES, withPermits } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { claimBatch, inBatches } from '../../platform/jobs/sweeps.ts';
import { notify } from '../notifications/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import { tariffOfZone } from '../zones/index.ts';
import {
  isRecordedActive,
  isZoneRetired,
  minutesOfSession,
  zoneOfSession,
} from './read-sessions.ts';

/** A session remembers which end it announced, so an extension brings a new reminder by itself. */
export async function remindDrivers({ db, clock }: Context): Promise<void> {
  await inBatches(db, (tx) => remindBatch(tx, clock.now()));
}

async function remindBatch(tx: Database, now: Date): Promise<number> {
  const due = tx
    .selectFrom('parking_sessions')
    .select('id')
    .where(isRecordedActive)
    .where('ends_at', '>', now)
    .where('ends_at', '<=', addMinutes(now, REMINDER_MINUTES))
    .whereRef('reminded_of_end', 'is distinct from', 'ends_at')
    .orderBy('ends_at');
  const sessions = await tx
    .updateTable('parking_sessions')
    .from(['vehicles', 'zones'])
    .set((eb) => ({ reminded_of_end: eb.ref('ends_at') }))
    .whereRef('vehicles.id', '=', 'vehicle_id')
    .whereRef('zones.id', '=', 'zone_id')
    .where('parking_sessions.id', '=', claimBatch(due))
    .returning([
      'parking_sessions.id',
      'parking_sessions.user_id as userId',
      zoneOfSession.as('zone'),
      isZoneRetired.as('isZoneRetired'),
      minutesOfSession.as('durationMinutes'),
      'ends_at as endsAt',
      'meter',
      plateOfVehicle.as('plate'),
      tariffOfZone(now).as('tariff'),
      jsonArrayFrom(
        selectPermitDays(tx, { vehicleId: sql`vehicles.id`, zoneId: sql`zones.id`, now }),
      ).as('permits'),
    ])
    .execute();

  await notify(
    tx,
    sessions.map((session) => ({
      userId: session.userId,
      now,
      expiresAt: session.endsAt,
      ...parkingReminder(session, withPermits(session.tariff, session.permits)),
    })),
  );
  return sessions.length;
}
