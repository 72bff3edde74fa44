import type { Order } from '@city/contract';
import { MINUTE_MS, msBetween, nextDubaiBoundary, SECOND_MS } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  asFailure,
  isUnanswered,
  serverNow,
  useAppDispatch,
  type Failure,
} from '../../api/index.ts';
import { checkOut, type WithCart } from './cart.ts';
import { useQuoteQuery } from './queries.ts';
import { useCardChoice } from './use-card-choice.ts';

/** Prices an order on the server and pays for it. Give no order while the form is incomplete. */
export function useCheckout(order: Order | undefined) {
  const dispatch = useAppDispatch();
  const isPaying = useSelector(({ cart }: WithCart) => cart.checkingOut !== null);
  // Priced afresh whenever the screen comes back, since another may have changed what is allowed.
  const isFocused = useIsFocused();
  const pricing = useQuoteQuery(order && isFocused ? { body: { order } } : skipToken);
  const card = useCardChoice();
  const orderText = JSON.stringify(order);
  const [attempt, setAttempt] = useState<{ orderText: string; failure: Failure }>();

  const pricingFailure =
    pricing.error && !pricing.isFetching ? asFailure(pricing.error) : undefined;
  const quote = pricingFailure ? undefined : pricing.currentData;

  // A price can follow the clock, as at the end of free hours, so a quote lasts only its minute.
  const { refetch, fulfilledTimeStamp } = pricing;
  useEffect(() => {
    if (!quote || !fulfilledTimeStamp) return undefined;
    const staleAt = nextDubaiBoundary(serverNow(fulfilledTimeStamp), MINUTE_MS);
    const timer = setTimeout(() => void refetch(), msBetween(serverNow(), staleAt) + SECOND_MS);
    return () => clearTimeout(timer);
  }, [quote, fulfilledTimeStamp, refetch]);

  const pay = async () => {
    if (!order || !quote) return;
    setAttempt(undefined);
    try {
      const purchase = await dispatch(
        checkOut({ order, amountFils: quote.amountFils }, card.choice),
      );
      if (purchase) router.replace(card.withChoice(`/payments/${purchase.id}`));
    } catch (error) {
      const failure = asFailure(error);
      setAttempt({ orderText, failure });
      if (!isUnanswered(failure)) void pricing.refetch();
    }
  };

  return {
    quote,
    failure: pricingFailure ?? (attempt?.orderText === orderText ? attempt?.failure : undefined),
    isBusy: isPaying || card.isLoading || (order !== undefined && !quote && !pricingFailure),
    pay,
    priceAgain: pricing.refetch,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
