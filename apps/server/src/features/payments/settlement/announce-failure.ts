import { defineTexts, formats, linkTo, localise, type FailureReason } from '@city/domain';
import { notify } from '../../notifications/index.ts';
import { kindsText, type Locked } from '../transaction.ts';

const texts = defineTexts({
  en: {
    title: (kind: string) => `${kind}: payment not completed`,
    payment: (amount: string, time: string) => `your payment of ${amount} at ${time}`,
    declined: (payment: string) => `The bank declined ${payment}. Nothing was charged.`,
    bankUnavailable: (payment: string) =>
      `The bank did not answer ${payment}. Nothing was charged.`,
    cancelled: (payment: string) =>
      `The bank did not confirm ${payment} in time, so nothing was bought.`,
    retry: 'You can try again in the app.',
    excused: (time: string) => `You are covered until ${time}, at no charge`,
    payLater: 'Please pay before then.',
  },
  ar: {
    title: (kind) => `${kind}: لم يكتمل الدفع`,
    payment: (amount, time) => `دفعتك بمبلغ ${amount} الساعة ${time}`,
    declined: (payment) => `رفض البنك ${payment}، ولم يُخصم أي مبلغ.`,
    bankUnavailable: (payment) => `لم يردّ البنك على ${payment}، ولم يُخصم أي مبلغ.`,
    cancelled: (payment) => `لم يؤكد البنك ${payment} في الوقت المحدد، فلم يتم الشراء.`,
    retry: 'يمكنك المحاولة مرة أخرى في التطبيق.',
    excused: (time) => `وقوفك نظامي دون رسوم حتى ${time}`,
    payLater: 'يرجى الدفع قبل ذلك.',
  },
});

/**
 * The buyer may have walked away in the belief that they paid. One whose hold is already released
 * has cancelled, or has been told.
 */
export async function announceFailure(
  { tx, now, transaction, lines, update }: Locked,
  reason: FailureReason,
  excusedUntil?: Date,
): Promise<void> {
  if (transaction.is_released) return;

  const ownTitle = lines.map(({ sold }) => sold?.product.failureTitle).find(Boolean);
  const text = localise((locale) => {
    const [t, { money, time }] = [texts[locale], formats[locale]];
    const payment = t.payment(money(transaction.amount_fils), time(transaction.created_at));
    if (excusedUntil)
      return { title: t.excused(time(excusedUntil)), body: `${t[reason](payment)} ${t.payLater}` };
    return {
      title: ownTitle?.[locale] ?? t.title(kindsText(lines, locale)),
      body: `${t[reason](payment)} ${t.retry}`,
    };
  });
  // Home shows the free time instead.
  await update({ is_failure_unseen: !excusedUntil });
  await notify(tx, {
    userId: transaction.user_id,
    now,
    text,
    link: linkTo('/payments/:id', { id: transaction.id }),
  });
}
