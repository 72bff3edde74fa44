import type { Order } from '@city/contract';
import { linkTo, MINUTE_MS, msBetween, nextDubaiBoundary, SECOND_MS } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { asFailure, serverNow, useAppDispatch, type Failure } from '../../api/index.ts';
import { useSession } from '../auth/index.ts';
import { useHome } from '../dashboard/index.ts';
import { useAttempt } from './cart-slice.ts';
import { checkOut } from './check-out.ts';
import { useQuoteQuery } from './queries.ts';
import { useCardChoice } from './use-card-choice.ts';
import { useEarlierPayment } from './use-earlier-payment.ts';

/** Prices an order on the server and pays for it. Give no order while the form is incomplete. */
export function useCheckout(order: Order | undefined, ...moreOrders: Order[]) {
  const basket = order && { order, ...(moreOrders.length > 0 && { moreOrders }) };
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [formId] = useState(randomUUID);
  const attempt = useAttempt();
  const formerRevision = useHome()?.paymentsRevision;
  const userId = useSession().profile?.id;
  // Priced afresh whenever the screen comes back, since another may have changed what is allowed.
  const isFocused = useIsFocused();
  const pricing = useQuoteQuery(basket && isFocused ? { body: basket } : skipToken);
  const card = useCardChoice();
  const orderText = JSON.stringify(basket);
  const [refused, setRefused] = useState<{ orderText: string; failure: Failure }>();
  const [refusedOrder, setRefusedOrder] = useState<Order>();
  if (refusedOrder && !isFocused) setRefusedOrder(undefined);

  const pricingFailure =
    pricing.error && !pricing.isFetching ? asFailure(pricing.error) : undefined;
  const quote = pricingFailure ? undefined : pricing.currentData;
  // Or it would come back with the price, after its cause has been dealt with.
  if (refused && (pricingFailure || refused.orderText !== orderText)) setRefused(undefined);

  const failure = pricingFailure ?? refused?.failure;
  const earlierId = useEarlierPayment(failure, orderText);

  // A price can follow the clock, as at the end of free hours, so a quote lasts only its minute.
  const { refetch, fulfilledTimeStamp } = pricing;
  useEffect(() => {
    if (!quote || !fulfilledTimeStamp) return undefined;
    const staleAt = nextDubaiBoundary(serverNow(fulfilledTimeStamp), MINUTE_MS);
    const timer = setTimeout(() => void refetch(), msBetween(serverNow(), staleAt) + SECOND_MS);
    return () => clearTimeout(timer);
  }, [quote, fulfilledTimeStamp, refetch]);

  // A user who has gone elsewhere stays there.
  const own = attempt?.formId === formId ? attempt : undefined;
  const nextScreen =
    isFocused && own?.purchase && card.withChoice(linkTo('/payments/:id', { id: own.purchase.id }));
  useEffect(() => {
    if (nextScreen) router.replace(nextScreen);
  }, [nextScreen]);

  const pay = async () => {
    if (!basket || !quote || !userId) return;
    setRefused(undefined);
    setRefusedOrder(undefined);
    const shown = {
      userId,
      formId,
      amountFils: quote.amountFils,
      item: quote.item,
      formerRevision,
    };
    try {
      await dispatch(
        checkOut(shown, { ...basket, card: card.choice }, () => navigation.isFocused()),
      );
    } catch (error) {
      setRefused({ orderText, failure: asFailure(error) });
      setRefusedOrder(basket.order);
    }
  };

  return {
    quote,
    failure,
    /** What Pay was last refused for, once no failure says so. */
    refusedOrder: failure ? undefined : refusedOrder,
    earlierId,
    isBusy: card.isLoading || (order !== undefined && !quote && !pricingFailure),
    isPaying: own?.step === 'sending' || Boolean(own?.purchase),
    pay,
    priceAgain: pricing.refetch,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
