import type { Context } from '../../../platform/context.ts';
import type { Answers } from '../../assistant/index.ts';
import { selectActiveSessions } from '../read-sessions.ts';
import { describePaidHours } from './paid-hours.ts';
import { describePermitCover, describePrice } from './prices.ts';
import { describeCorrection, describeExtension, describeSessions } from './sessions.ts';

const map = {
  en: 'The map shows each zone’s tariff, and how full it is expected to be.',
  ar: 'تعرض الخريطة تعرفة كل منطقة والإشغال المتوقع فيها.',
};

export const parkingAnswers = {
  'parking.map'(asking) {
    const { mentions, locale } = asking;
    const isAboutHours =
      !mentions('where', 'near', 'searching') &&
      (mentions('free', 'paidHours', 'mustPay', 'pay', 'paid', 'cost', 'money') ||
        (mentions('today', 'tomorrow') && !mentions('availability', 'spot', 'isThere', 'map')));
    return isAboutHours ? describePaidHours(asking) : [map[locale]];
  },
  'parking.session': describeSessions,
  'parking.extend': describeExtension,
  'parking.correct': describeCorrection,
  'parking.start': async (asking) => [
    ...(await describePermitCover(asking, asking.params.zone)),
    ...(await describePrice(asking)),
  ],
} satisfies Partial<Answers>;

export const hasParkingRunning = async ({ db, clock }: Context, userId: string) =>
  (await selectActiveSessions(db, { userId, now: clock.now() }).execute()).length > 0;
