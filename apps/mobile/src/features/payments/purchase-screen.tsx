import { useParts } from '@city/client';
import type { Purchase } from '@city/contract';
import { isFulfilled } from '@city/domain';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { catchUpWithPayment, Loaded, useAppDispatch, useOnChange } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { EmptyState, Fact, LinkButton, RowGroup, Screen, useIfStillHere } from '../../ui/index.ts';
import { openReceipt, SavedEntry, useSavedEntry } from '../history/index.ts';
import { useRefetchWhileUndecided } from './follow-payments.ts';
import type { PaymentParts } from './parts.ts';
import { PaymentMethod } from './payment-method.tsx';
import { canBeRetried, PurchaseActions } from './purchase-actions.tsx';
import { ItemSummary } from './purchase-alert.tsx';
import { isBatch, LineRow } from './purchase-lines.tsx';
import { paymentsChanged, usePurchaseQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useShownAttempt } from './use-attempt.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

/** Follows any payment to its end, and gives way to what was bought. */
export function PurchaseScreen() {
  const t = useTexts(texts);
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePurchaseQuery({ params: { id } });
  const attempt = useShownAttempt((shown) => shown.purchase?.id === id);
  const purchase = query.currentData ?? attempt?.purchase ?? undefined;
  const entry = useSavedEntry(id);
  useRefetchWhileUndecided(purchase ? [purchase] : [], query.refetch);
  // This screen hears of it before Home does.
  useOnChange(purchase?.stage, () => dispatch(paymentsChanged()));
  // Only once the server has answered, or "Paid" could give way to a screen that cannot load.
  useGiveWay(query.isSuccess ? purchase : undefined);

  return (
    <Screen title={t.payment} footer={purchase && <PurchaseActions purchase={purchase} />}>
      <Loaded
        query={{ ...query, currentData: purchase }}
        fallback={entry && <SavedEntry entry={entry} />}
      >
        {(loaded) => <PurchaseProgress purchase={loaded} />}
      </Loaded>
    </Screen>
  );
}

/** What was bought may be open underneath, still as it was before: unpaid, or not extended. */
function useGiveWay(purchase: Purchase | undefined) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const ifStillHere = useEffectEvent(useIfStillHere());
  const { products } = useParts<PaymentParts>();
  const link =
    purchase?.deliveredId && isFulfilled(purchase.stage) && !isBatch(purchase)
      ? products[purchase.item.product].destination(purchase.deliveredId)
      : undefined;

  useEffect(() => {
    if (!isFocused || !link) return;
    void dispatch(catchUpWithPayment).then(() => ifStillHere(() => router.dismissTo(link)));
  }, [isFocused, link, dispatch]);
}

function PurchaseProgress({ purchase }: { purchase: Purchase }) {
  const t = useTexts(texts);
  const format = useFormat();
  const message = usePurchaseMessage(purchase);
  const { receiptRef } = purchase;

  return (
    <>
      <EmptyState {...message} />
      <RowGroup>
        {purchase.lines.length > 1 ? (
          purchase.lines.map((line, index) => <LineRow key={index} line={line} />)
        ) : (
          <ItemSummary item={purchase.item} />
        )}
        <Fact label={t.amount} value={format.money(purchase.amountFils)} />
        <Fact
          label={receiptRef ? t.receipt : t.attempt}
          value={
            <LinkButton
              label={receiptRef ? format.code(receiptRef) : format.dateTime(purchase.createdAt)}
              onPress={() => openReceipt(purchase.id)}
            />
          }
        />
      </RowGroup>
      {canBeRetried(purchase) && <PaymentMethod />}
    </>
  );
}
