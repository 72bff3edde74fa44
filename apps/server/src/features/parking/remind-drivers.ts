import { addMinutes, parkingReminder, REMINDER_MINUTES } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { Context } from '../../platform/feature.ts';
import { amongFirst, inBatches } from '../../platform/jobs/sweeps.ts';
import { notify } from '../notifications/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import { isRecordedActive } from './read-sessions.ts';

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
    .from('vehicles')
    .set((eb) => ({ reminded_of_end: eb.ref('ends_at') }))
    .whereRef('vehicles.id', '=', 'vehicle_id')
    .where('parking_sessions.id', '=', amongFirst(due))
    .returning([
      'parking_sessions.id',
      'parking_sessions.user_id as userId',
      'zone_id as zoneId',
      'ends_at as endsAt',
      plateOfVehicle.as('plate'),
    ])
    .execute();

  await notify(
    tx,
    sessions.map((session) => ({
      userId: session.userId,
      now,
      expiresAt: session.endsAt,
      ...parkingReminder(session),
    })),
  );
  return sessions.length;
}
