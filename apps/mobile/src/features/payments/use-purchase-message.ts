import type { Purchase } from '@city/contract';
import { addMinutes } from '@city/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useHasPassed, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import type { Glyph, Tone } from '../../ui/index.ts';
import { useProductView } from './parts.ts';
import { texts } from './texts.ts';

/** What happened, whether money moved, and what to do next. */
export interface PaymentMessage {
  icon: Glyph;
  tone: Tone;
  title: string;
  hint: string;
}

export function usePurchaseMessage(purchase: Purchase): PaymentMessage {
  const t = useTexts(texts);
  const locale = useLocale();
  const { money, moment } = useFormat();
  const now = useNow();
  const amount = money(purchase.amountFils);
  const { waitingTitle, failureTitle } = useProductView(purchase.item);
  const isSlow = useHasPassed(addMinutes(purchase.createdAt, 1));
  const { stage, failureReason, refundReason, isSuperseded, excusedUntil } = purchase;
  const isExcuseOver = useHasPassed(excusedUntil ?? purchase.createdAt);

  if (excusedUntil && !isExcuseOver && !isSuperseded)
    return {
      icon: ShieldCheck,
      tone: 'warning',
      title: t.excused(moment(excusedUntil, now)),
      hint: t.excusedHint,
    };
  if (stage === 'authorised')
    return { icon: CircleCheck, tone: 'good', title: t.held, hint: t.heldHint(amount) };
  if (stage === 'released')
    return { icon: CircleCheck, tone: 'good', title: t.notCharged, hint: t.releasedHint };

  if (stage === 'delivered')
    return { icon: CircleCheck, tone: 'good', title: t.paid, hint: t.paidHint(amount) };

  // A newer server may give a reason that has no text here.
  if (stage === 'failed' || stage === 'cancelling') {
    const { title, hint } = failureReason
      ? (t.failures[failureReason] ?? t.otherFailure)
      : t.cancelling;
    if (failureTitle && !isSuperseded)
      return { icon: CircleX, tone: 'bad', title: failureTitle[locale], hint: `${title}. ${hint}` };
    const isCancelled = stage === 'cancelling' || failureReason === 'cancelled';
    return { icon: CircleX, tone: isCancelled ? 'muted' : 'bad', title, hint };
  }
  if (refundReason) {
    const title = stage === 'refunded' ? t.refunded : t.refunding;
    const hint = `${t.refundReasons[refundReason] ?? ''} ${t.refundArrival}`.trim();
    return { icon: Undo, tone: 'warning', title, hint };
  }

  const hint = isSlow ? t.slowHint(amount) : t.waitingHint(amount);
  return { icon: Hourglass, tone: 'warning', title: waitingTitle[locale], hint };
}
