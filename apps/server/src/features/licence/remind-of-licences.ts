import { addDays, EXPIRY_NOTICE_DAYS, formats, linkTo } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { claimBatch } from '../../platform/jobs/sweeps.ts';
import { remindFromMorning } from '../notifications/index.ts';

const { en, ar } = formats;

const licenceReminder = (expiry: string) => ({
  en: { title: 'Your licence expires soon', body: `Its last day is ${en.date(expiry)}.` },
  ar: { title: 'رخصة قيادتك تنتهي قريبًا', body: `آخر يوم لسريانها ${ar.date(expiry)}.` },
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
    .where('user_id', '=', claimBatch(due))
    .returning(['user_id as userId', 'expiry'])
    .execute();
  return licences.map(({ userId, expiry }) => ({
    userId,
    text: licenceReminder(expiry),
    link: linkTo('/licence'),
  }));
}

/** A licence remembers which expiry it announced, so a renewal brings a new reminder by itself. */
export const remindOfLicences = (context: Context) => remindFromMorning(context, claimLicences);
