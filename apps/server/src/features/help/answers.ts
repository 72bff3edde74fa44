import {
  defineTexts,
  PURCHASE_STANDINGS,
  purchaseStage,
  TRANSACTION_KIND_NAMES,
  type HelpTopic,
} from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { selectMatching } from '../payments/index.ts';

const PAYMENTS_NAMED = 3;

const texts = defineTexts({
  en: {
    person: (number: string) => `To speak to a person, call ${number}, or write to us from Help.`,
    latest: 'Your latest payments:',
    askForRefund:
      'To ask for a refund, write to us from Help, and an agent will look at the payment.',
  },
  ar: {
    person: (number) => `للتحدث إلى موظف اتصل بالرقم ${number}، أو راسلنا من صفحة المساعدة.`,
    latest: 'آخر مدفوعاتك:',
    askForRefund: 'لطلب استرداد مبلغ راسلنا من صفحة المساعدة، وسيراجع موظف الدعم عملية الدفع.',
  },
});

function topicOf({ mentions }: Asking): HelpTopic | undefined {
  if (mentions('twice', 'overcharged')) return 'chargedTwice';
  if (mentions('held')) return 'heldAmount';
  if (mentions('refund'))
    return mentions('when', 'where', 'status', 'notArrived', 'arrived', 'timeLeft')
      ? 'refund'
      : undefined;
  if (mentions('recharge', 'fareCard', 'toll') && mentions('notArrived', 'failed'))
    return 'missingRecharge';
  // Its answer tells how to see whether any attempt took money.
  return mentions('paid', 'payments') ? 'chargedTwice' : undefined;
}

/** A charge that puzzles someone is most often a recent one, or only a hold. */
async function describeLatestPayments({ db, clock, userId, locale, format }: Asking) {
  const now = clock.now();
  const payments = await selectMatching(db, userId, {}, 'desc').limit(PAYMENTS_NAMED).execute();
  const lines = payments.map((payment) =>
    [
      TRANSACTION_KIND_NAMES[payment.kind][locale],
      format.moment(payment.datedAt, now),
      format.money(payment.amountFils),
      PURCHASE_STANDINGS[purchaseStage(payment, now)].name[locale],
    ].join(' · '),
  );
  return lines.length > 0 ? [texts[locale].latest, ...lines] : [];
}

export const assistantAnswers = {
  async help(asking) {
    const { locale, format, settings, mentions, helpOn } = asking;
    const t = texts[locale];
    const person = t.person(format.code(settings.HELPLINE_NUMBER));
    const topic = topicOf(asking);
    if (topic === 'chargedTwice')
      return [await helpOn(topic), ...(await describeLatestPayments(asking)), person];
    if (topic) return [await helpOn(topic), person];
    return mentions('refund') ? [t.askForRefund, person] : [person];
  },
} satisfies Partial<Answers>;
