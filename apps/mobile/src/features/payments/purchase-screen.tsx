import type { Purchase } from '@city/contract';
import { isFulfilled } from '@city/domain';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { EmptyState, Fact, LinkButton, RowGroup, Screen } from '../../ui/index.ts';
import { openReceipt, SavedEntry, useSavedEntry } from '../history/index.ts';
import { useRefetchWhileUndecided } from './follow-payments.ts';
import { useProductView } from './parts.ts';
import { PaymentMethod } from './payment-method.tsx';
import { canBeRetried, PurchaseActions } from './purchase-actions.tsx';
import { ItemSummary } from './purchase-alert.tsx';
import { isBatch, LineRow } from './purchase-lines.tsx';
import { usePurchaseQuery } from './queries.ts';
import { texts } from './texts.ts';
import { useShownAttempt } from './use-attempt.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

/** Follows any payment to its end, and gives way to what was bought. */
export function PurchaseScreen() {
  const t = useTexts(texts);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePurchaseQuery({ params: { id } });
  const attempt = useShownAttempt((shown) => shown.purchase?.id === id);
  const purchase = query.currentData ?? attempt?.purchase ?? undefined;
  const entry = useSavedEntry(id);
  useRefetchWhileUndecided(purchase ? [purchase] : [], query.refetch);

  return (
    <Screen title={t.payment} footer={purchase && <PurchaseActions purchase={purchase} />}>
      <Loaded
        query={{ ...query, currentData: purchase }}
        fallback={entry && <SavedEntry entry={entry} />}
      >
        {(loaded) => <PurchaseProgress purchase={loaded} />}
      </Loaded>
      {/* Only once the server has answered, or "Paid" could give way to a screen that cannot load. */}
      {query.isSuccess && purchase && !isBatch(purchase) && <GiveWay purchase={purchase} />}
    </Screen>
  );
}

function GiveWay({ purchase: { stage, deliveredId, item } }: { purchase: Purchase }) {
  const isFocused = useIsFocused();
  const { destination } = useProductView(item);
  useEffect(() => {
    if (isFocused && isFulfilled(stage) && deliveredId) router.dismissTo(destination(deliveredId));
  }, [isFocused, stage, deliveredId, destination]);
  return null;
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
