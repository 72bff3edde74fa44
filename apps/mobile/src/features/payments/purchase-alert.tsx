import type { Purchase } from '@city/contract';
import { MessageCard } from '../../ui/index.ts';
import { useProductView } from './product-views.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

/** A purchase that needs the user's attention, for Home. */
export function PurchaseAlert({ purchase }: { purchase: Purchase }) {
  const message = usePurchaseMessage(purchase);
  const { Summary } = useProductView(purchase.item);
  return (
    <MessageCard {...message} link={`/payments/${purchase.id}`}>
      <Summary item={purchase.item} />
    </MessageCard>
  );
}
