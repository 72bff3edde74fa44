import { useParts } from '@city/client';
import type { Purchase } from '@city/contract';
import { isFulfilled, linkTo } from '@city/domain';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useFailureText, useIsOffline, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { MessageCard, Notice } from '../../ui/index.ts';
import type { Attempt, Progress } from './cart-slice.ts';
import { useProductView, type PaymentParts } from './parts.ts';
import { ItemSummary, PurchaseAlert } from './purchase-alert.tsx';
import { usePurchaseQuery } from './queries.ts';
import { texts } from './texts.ts';
import { usePurchaseMessage, type PaymentMessage } from './use-purchase-message.ts';

interface Props {
  attempt: Attempt & Progress;
}

/** For an attempt that has no purchase: not yet, or not at all. */
function useAttemptMessage({
  step,
  amountFils,
  item,
  refusal,
}: Attempt & Progress): PaymentMessage {
  const locale = useLocale();
  const { products } = useParts<PaymentParts>();
  const view = item && products[item.product];
  const t = useTexts(texts);
  const amount = useFormat().money(amountFils);
  const checkingHint = useIsOffline() ? t.checkingOfflineHint : t.checkingHint;
  const explain = useFailureText();
  if (refusal) {
    const hint = `${t.refusedHint(amount)} ${explain(refusal)}`;
    return { icon: CircleX, tone: 'bad', title: t.otherFailure.title, hint };
  }
  const subject = view ? `${(view.failureTitle ?? view.name)[locale]}. ` : '';
  return step === 'answered'
    ? { icon: CircleX, tone: 'bad', title: t.notCharged, hint: subject + t.notChargedHint(amount) }
    : { icon: Hourglass, tone: 'warning', title: t.checking, hint: checkingHint(amount) };
}

/** The answer was a moment's, and the payment may have moved on. */
const useLatest = (purchase: Purchase) =>
  usePurchaseQuery({ params: { id: purchase.id } }).currentData ?? purchase;

export function AttemptNotice({ attempt }: Props) {
  const { icon, tone, title, hint } = useAttemptMessage(attempt);
  if (attempt.purchase) return <AnswerNotice answer={attempt.purchase} />;
  // While it is being checked, the button beneath says so.
  return (
    <Notice
      icon={icon}
      tone={tone}
      text={attempt.step === 'answered' ? `${title}. ${hint}` : hint}
    />
  );
}

const AnswerNotice = ({ answer }: { answer: Purchase }) => (
  <OutcomeNotice purchase={useLatest(answer)} />
);

/** Only if it succeeded: after a failure, another phone may have tried again. */
export function EarlierPaymentNotice({ id }: { id: string }) {
  const { currentData } = usePurchaseQuery({ params: { id } });
  return currentData && isFulfilled(currentData.stage) && <OutcomeNotice purchase={currentData} />;
}

function OutcomeNotice({ purchase }: { purchase: Purchase }) {
  const t = useTexts(texts);
  const { money, moment } = useFormat();
  const now = useNow();
  const { icon, tone, title } = usePurchaseMessage(purchase);
  // It can stand above another product's form.
  const name = useTexts(useProductView(purchase.item).name);
  const hint = t.lastPayment(money(purchase.amountFils), moment(purchase.createdAt, now));
  return (
    <MessageCard
      icon={icon}
      tone={tone}
      title={`${name}: ${title}`}
      hint={hint}
      link={linkTo('/payments/:id', { id: purchase.id })}
    />
  );
}

export function AttemptCard({ attempt }: Props) {
  const message = useAttemptMessage(attempt);
  if (attempt.purchase) return <OutcomeCard answer={attempt.purchase} />;
  return (
    <MessageCard {...message}>{attempt.item && <ItemSummary item={attempt.item} />}</MessageCard>
  );
}

const OutcomeCard = ({ answer }: { answer: Purchase }) => (
  <PurchaseAlert purchase={useLatest(answer)} />
);
