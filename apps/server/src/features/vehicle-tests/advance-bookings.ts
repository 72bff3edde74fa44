import type { BookingSummary } from '@city/contract';
import {
  addDays,
  addMinutes,
  cancelDeadline,
  dubaiDate,
  formats,
  linkTo,
  plateText,
  startOfDubaiDay,
  type Instant,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { claimBatch, inBatches } from '../../platform/jobs/sweeps.ts';
import { placeOfLocation } from '../locations/index.ts';
import { notify } from '../notifications/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import { isRecordedBooked, markMissed } from './read-bookings.ts';

const MINUTES_LEFT_TO_CANCEL = 60;
const { en, ar } = formats;

const reminder = ({ plate, centre, slot }: Pick<BookingSummary, 'plate' | 'centre' | 'slot'>) => ({
  en: {
    title: `Vehicle test on ${en.dateTime(slot)}`,
    body: `${plateText(plate)} at ${centre.name.en}. Show your pass when you arrive.`,
  },
  ar: {
    title: `موعد الفحص الفني ${ar.dateTime(slot)}`,
    body: `المركبة ${ar.code(plateText(plate))} في ${centre.name.ar}. أبرز بطاقة الموعد عند وصولك.`,
  },
});

/** On the day before, while cancelling is still open. Null for a booking made later than that. */
export function reminderTimeOf(slot: Instant, now: Date): Date | null {
  const dayBefore = startOfDubaiDay(addDays(dubaiDate(slot), -1));
  const inGoodTime = addMinutes(cancelDeadline(slot), -MINUTES_LEFT_TO_CANCEL);
  const time = inGoodTime > dayBefore ? inGoodTime : dayBefore;
  return time > now ? time : null;
}

async function remindBatch(tx: Database, now: Date): Promise<number> {
  const due = tx
    .selectFrom('test_bookings')
    .select('id')
    .where(isRecordedBooked)
    .where('remind_at', '<=', now);
  const bookings = await tx
    .updateTable('test_bookings')
    .from(['vehicles', 'locations'])
    .set({ remind_at: null })
    .whereRef('vehicles.id', '=', 'vehicle_id')
    .whereRef('locations.id', '=', 'centre_id')
    .where('test_bookings.id', '=', claimBatch(due))
    .returning((eb) => [
      'test_bookings.id',
      'test_bookings.user_id as userId',
      isoText(eb.ref('slot')).as('slot'),
      plateOfVehicle.as('plate'),
      placeOfLocation.as('centre'),
    ])
    .execute();

  const reminders = bookings.map(({ id, userId, ...booking }) => ({
    userId,
    now,
    text: reminder(booking),
    link: linkTo('/vehicle-tests/:id', { id }),
    expiresAt: new Date(booking.slot),
  }));
  await notify(tx, reminders);
  return reminders.length;
}

export async function advanceBookings({ db, clock }: Context): Promise<void> {
  await markMissed(db, clock.now()).execute();
  await inBatches(db, (tx) => remindBatch(tx, clock.now()));
}
