import type { Purchase } from '@city/contract';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Loaded, useAppDispatch } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { EmptyState, Fact, LinkButton, RowGroup, Screen } from '../../ui/index.ts';
import { openReceipt } from '../history/index.ts';
import { PaymentMethod } from './payment-method.tsx';
import { useProductView } from './product-views.ts';
import { canBeRetried, PurchaseActions } from './purchase-actions.tsx';
import { paymentsChanged, usePurchaseQuery } from './queries.ts';
import { texts } from './texts.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';
import { useRefetchWhileUndecided } from './use-refetch-while-undecided.ts';

/** Follows any payment to its end, and gives way to what was bought. */
export function PurchaseScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePurchaseQuery({ params: { id } });
  const purchase = query.currentData;
  useRefetchWhileUndecided(purchase ? [purchase] : [], query.refetch);

  return (
    <Screen
      title={t.payment}
      footer={purchase && <PurchaseActions purchase={purchase} onChange={query.refetch} />}
    >
      <Loaded query={query}>{(loaded) => <PurchaseProgress purchase={loaded} />}</Loaded>
    </Screen>
  );
}

function PurchaseProgress({ purchase }: { purchase: Purchase }) {
  const t = useTexts(texts);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const message = usePurchaseMessage(purchase);
  const { Summary, destination } = useProductView(purchase.item);
  const { stage, deliveredId, receiptRef } = purchase;

  useEffect(() => {
    if (stage !== 'waiting') dispatch(paymentsChanged());
  }, [stage, dispatch]);

  useEffect(() => {
    if (isFocused && stage === 'delivered' && deliveredId)
      router.dismissTo(destination(deliveredId));
  }, [isFocused, stage, deliveredId, destination]);

  return (
    <>
      <EmptyState {...message} />
      <RowGroup>
        <Summary item={purchase.item} />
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
