import {
  addDays,
  dubaiDate,
  EXPIRY_NOTICE_DAYS,
  formats,
  plateText,
  type Plate,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { Context } from '../../platform/feature.ts';
import { amongFirst, inBatches } from '../../platform/jobs/sweeps.ts';
import { morningOf, notify } from '../notifications/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';

const { en, ar } = formats;

const licenceReminder = (expiry: string) => ({
  en: { title: 'Your licence expires soon', body: `Its last day is ${en.date(expiry)}.` },
  ar: { title: 'رخصة قيادتك تنتهي قريبًا', body: `آخر يوم لسريانها ${ar.date(expiry)}.` },
});

const registrationReminder = (plate: Plate, expiry: string) => ({
  en: {
    title: 'A registration expires soon',
    body: `${plateText(plate)} is registered until ${en.date(expiry)}. It may need a test first.`,
  },
  ar: {
    title: 'ملكية مركبتك تنتهي قريبًا',
    body: `تنتهي ملكية المركبة ${ar.code(plateText(plate))} في ${ar.date(expiry)}، وقد يلزم فحصها أولًا.`,
  },
});

async function claimLicences(tx: Database, today: string) {
  const due = tx
    .selectFrom('licences')
    .select('user_id')
    .where((eb) => eb.between('expiry', today, addDays(today, EXPIRY_NOTICE_DAYS)))
    .whereRef('reminded_of_expiry', 'is distinct from', 'expiry');
  const licences = await tx
    .updateTable('licences')
    .set((eb) => ({ reminded_of_expiry: eb.ref('expiry') }))
    .where('user_id', '=', amongFirst(due))
    .returning(['user_id as userId', 'expiry'])
    .execute();
  return licences.map(({ userId, expiry }) => ({
    userId,
    text: licenceReminder(expiry),
    link: '/licence',
  }));
}

async function claimRegistrations(tx: Database, today: string) {
  const due = tx
    .selectFrom('vehicles')
    .select('id')
    .where((eb) => eb.between('registration_expiry', today, addDays(today, EXPIRY_NOTICE_DAYS)))
    .whereRef('reminded_of_expiry', 'is distinct from', 'registration_expiry')
    .where('removed_at', 'is', null);
  const vehicles = await tx
    .updateTable('vehicles')
    .set((eb) => ({ reminded_of_expiry: eb.ref('registration_expiry') }))
    .where('id', '=', amongFirst(due))
    .returning((eb) => [
      'id',
      'user_id as userId',
      plateOfVehicle.as('plate'),
      eb.ref('registration_expiry').$notNull().as('expiry'),
    ])
    .execute();
  return vehicles.map(({ id, userId, plate, expiry }) => ({
    userId,
    text: registrationReminder(plate, expiry),
    link: `/vehicle-tests/book?vehicle=${id}`,
  }));
}

/** A record remembers which expiry it announced, so a renewal brings a new reminder by itself. */
export async function remindOfExpiries({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  if (now < morningOf(now)) return;
  for (const claim of [claimLicences, claimRegistrations]) {
    await inBatches(db, async (tx) => {
      const reminders = (await claim(tx, dubaiDate(now))).map((one) => ({ ...one, now }));
      await notify(tx, reminders);
      return reminders.length;
    });
  }
}
