import type { Purchase } from '@city/contract';
import { router } from 'expo-router';
import { IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { useProductView } from './product-views.ts';
import { usePurchaseMessage } from './use-purchase-message.ts';

/** A purchase that needs the user's attention, for Home. */
export function PurchaseAlert({ purchase }: { purchase: Purchase }) {
  const { icon, tone, title, hint } = usePurchaseMessage(purchase);
  const { Summary } = useProductView(purchase.item);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile of={icon} tone={tone} />}
        title={title}
        detail={hint}
        onPress={() => router.navigate(`/payments/${purchase.id}`)}
      />
      <Summary item={purchase.item} />
    </RowGroup>
  );
}
