import type { Item, Purchase } from '@city/contract';
import { hasPassed } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useByServerClock } from '../../api/index.ts';
import { useHome, type HomeCards } from '../dashboard/index.ts';
import { AttemptCard } from './attempt-messages.tsx';
import { PurchaseAlert } from './purchase-alert.tsx';
import { purchasesOnHome, usePurchaseQuery } from './queries.ts';
import { useShownAttempt } from './use-attempt.ts';

/** While a buyer has something free because the bank was down, its service says so on Home. */
function useIsExcused(answer: Purchase | null | undefined) {
  const { currentData } = usePurchaseQuery(answer ? { params: { id: answer.id } } : skipToken);
  const until = (currentData ?? answer)?.excusedUntil;
  return useByServerClock((now) => (until ? !hasPassed(until, now) : false));
}

/** The payments that need attention: all of them, or those for the thing on screen. */
export function OpenPayments({ isFor }: { isFor?: (item: Item) => boolean }) {
  const isWanted = ({ item }: { item?: Item }) => !isFor || (item !== undefined && isFor(item));
  const attempt = useShownAttempt(isWanted);
  const isToldElsewhere = useIsExcused(attempt?.purchase) && !isFor;
  const home = useHome();
  // Home can list a purchase before its own request is answered, and so before its id is known.
  const isAttempt = ({ id, stage, item, amountFils }: Purchase) =>
    attempt?.step === 'answered'
      ? id === attempt.purchase?.id
      : stage === 'waiting' &&
        item.product === attempt?.item?.product &&
        amountFils === attempt.amountFils;
  const others = (home ? purchasesOnHome(home) : []).filter((purchase) => !isAttempt(purchase));

  return (
    <>
      {attempt && !isToldElsewhere && <AttemptCard attempt={attempt} />}
      {others.filter(isWanted).map((purchase) => (
        <PurchaseAlert key={purchase.id} purchase={purchase} />
      ))}
    </>
  );
}

export const paymentCards: HomeCards = () => [
  { key: 'purchases', place: 'payment', content: <OpenPayments /> },
];
