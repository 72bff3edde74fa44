import {
  CORRECTION_MINUTES,
  defineTexts,
  formats,
  linkTo,
  localise,
  plateName,
  TRANSACTION_KIND_NAMES,
} from '@city/domain';
import { unlessMissing } from '../../../platform/refusal.ts';
import { factLine, helpAnswer, type RecordReader } from '../../help/index.ts';
import { periodText } from '../../payments/index.ts';
import { readSession } from '../read-sessions.ts';

export const parkingHelp = {
  wrongParking: helpAnswer(linkTo('/parking/sessions'), {
    en: (_fees, { duration }) => ({
      question: 'I paid for the wrong zone or car',
      answer: `Open the session within ${duration(CORRECTION_MINUTES)} and choose “Wrong vehicle or zone?”. You pay, or get back, only the difference.`,
      action: 'Open my parking',
    }),
    ar: (_fees, { duration }) => ({
      question: 'دفعت لمنطقة أو مركبة خاطئة',
      answer: `افتح الجلسة خلال ${duration(CORRECTION_MINUTES)} واختر «أخطأت في المركبة أو المنطقة؟». تدفع الفرق فقط أو تستردّه.`,
      action: 'فتح جلسات الوقوف',
    }),
  }),
  heldAmount: helpAnswer(linkTo('/parking/sessions'), {
    en: () => ({
      question: 'Why is an amount held on my card?',
      answer:
        '“Until I leave” holds the price of your limit. We charge only the half hours begun, and your bank releases the rest in its own time.',
      action: 'See what was charged',
    }),
    ar: () => ({
      question: 'لماذا حُجز مبلغ على بطاقتي؟',
      answer:
        'يحجز خيار «حتى أغادر» سعر المدة القصوى. نخصم فقط عن كل نصف ساعة بدأت، ويحرّر بنكك الباقي وفق مواعيده.',
      action: 'عرض ما خُصم',
    }),
  }),
};

const covered = defineTexts({
  en: (plate: string, zone: string, period: string) =>
    `${plate} is covered in zone ${zone} for ${period}.`,
  ar: (plate, zone, period) => `وقوف المركبة ${plate} مدفوع في المنطقة ${zone} للفترة ${period}.`,
});

export const explainSession: RecordReader = async ({ db, clock }, { userId, id }) => {
  const session = await unlessMissing(readSession(db, userId, id, clock.now()));
  if (!session) return undefined;
  const { plate, zone, startsAt, correctedAt, endsAt, endedAt } = session;
  return {
    title: factLine((locale, { code }) => [TRANSACTION_KIND_NAMES.parking[locale], code(zone.id)]),
    link: linkTo('/parking/sessions/:id', { id }),
    findings: [
      localise((locale) =>
        covered[locale](
          plateName(plate, locale),
          formats[locale].code(zone.id),
          periodText(correctedAt ?? startsAt, endedAt ?? endsAt, locale),
        ),
      ),
    ],
  };
};
