import { formats, linkTo, plateText, type Plate } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { remindFromMorning } from '../notifications/index.ts';
import { claimExpiringRegistrations } from '../vehicles/index.ts';

const { en, ar } = formats;

const registrationReminder = (plate: Plate, expiry: string) => ({
  en: {
    title: 'A registration expires soon',
    body: `${plateText(plate)} is registered until ${en.date(expiry)}. See what it needs, and renew it here.`,
  },
  ar: {
    title: 'ملكية مركبتك تنتهي قريبًا',
    body: `تنتهي ملكية المركبة ${ar.code(plateText(plate))} في ${ar.date(expiry)}. اعرف المتطلبات وجدّدها من هنا.`,
  },
});

export const remindOfRegistrations = (context: Context) =>
  remindFromMorning(context, async (tx, today) =>
    (await claimExpiringRegistrations(tx, today)).map(({ vehicleId, userId, plate, expiry }) => ({
      userId,
      text: registrationReminder(plate, expiry),
      link: vehicleId ? linkTo('/vehicles/:id', { id: vehicleId }) : linkTo('/registration'),
    })),
  );
