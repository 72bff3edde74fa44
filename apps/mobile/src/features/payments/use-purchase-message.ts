import type { Purchase } from '@city/contract';
import { addMinutes } from '@city/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import { useHasPassed } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import type { Glyph, Tone } from '../../ui/index.ts';
import { useProductView } from './product-views.ts';
import { texts } from './texts.ts';

/** What happened, whether money moved, and what to do next. */
export function usePurchaseMessage(purchase: Purchase): {
  icon: Glyph;
  tone: Tone;
  title: string;
  hint: string;
} {
  const t = useTexts(texts);
  const amount = useFormat().money(purchase.amountFils);
  const waitingTitle = useTexts(useProductView(purchase.item).waitingTitle);
  const isSlow = useHasPassed(addMinutes(purchase.createdAt, 1));
  const { stage, failureReason, refundReason } = purchase;

  if (failureReason)
    return {
      icon: CircleX,
      tone: failureReason === 'cancelled' ? 'muted' : 'bad',
      ...t.failures[failureReason],
    };
  if (refundReason) {
    const title = stage === 'refunded' ? t.refunded : t.refunding;
    return {
      icon: Undo,
      tone: 'warning',
      title,
      hint: `${t.refundReasons[refundReason]} ${t.refundArrival}`,
    };
  }
  if (stage === 'cancelling')
    return {
      icon: CircleX,
      tone: 'muted',
      title: t.failures.cancelled.title,
      hint: t.cancellingHint,
    };
  if (stage === 'waiting')
    return {
      icon: Hourglass,
      tone: 'warning',
      title: waitingTitle,
      hint: isSlow ? t.slowHint(amount) : t.waitingHint(amount),
    };
  return { icon: CircleCheck, tone: 'good', title: t.paid, hint: amount };
}
