import { useParts } from '@city/client';
import type { Item, ItemOf, OrderOf, ProductName } from '@city/contract';
import { PURCHASE_STAGES, type Localised } from '@city/domain';
import type { ComponentType } from 'react';

/** How a feature has its product shown while it is being paid for. */
export interface ProductView<Name extends ProductName = ProductName> {
  name: Localised;
  Summary: ComponentType<{ item: ItemOf<Name> }>;
  /** What the user does not have yet, such as "Not covered yet". */
  waitingTitle: Localised;
  /** What a failure means for the buyer, where that matters more than the failure. */
  failureTitle?: Localised;
  /** Its price is only held on the card at first. */
  isChargedLater?: true;
  /** The form on which the order was made, filled in as it was. */
  form: (order: OrderOf<Name>) => string;
  /** The screen that shows what was bought. */
  destination: (deliveredId: string) => string;
}

export interface PaymentParts {
  products: { [Name in ProductName]: ProductView<Name> };
}

export const useProductView = ({ product }: Item) =>
  useParts<PaymentParts>().products[product] as ProductView;

export function knownPurchases(products: ProductName[]) {
  const purchase = { item: { product: products }, stage: PURCHASE_STAGES };
  return {
    'GET /v1/dashboard': { openPurchases: purchase, failedPurchases: purchase },
    'GET /v1/purchases/:id': purchase,
  };
}
