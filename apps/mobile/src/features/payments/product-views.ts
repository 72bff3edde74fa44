import type { Item, ItemOf, OrderOf, ProductName } from '@city/contract';
import type { Localised } from '@city/domain';
import { createContext, use, type ComponentType } from 'react';

/** How a feature has its product shown while it is being paid for. */
export interface ProductView<Name extends ProductName = ProductName> {
  Summary: ComponentType<{ item: ItemOf<Name> }>;
  /** What the user does not have yet, such as "Not covered yet". */
  waitingTitle: Localised;
  /** The form on which the order was made, filled in as it was. */
  form: (order: OrderOf<Name>) => string;
  /** The screen that shows what was bought. */
  destination: (deliveredId: string) => string;
}

export type ProductViews = { [Name in ProductName]: ProductView<Name> };

export const ProductViewsContext = createContext<ProductViews | undefined>(undefined);

export function useProductView({ product }: Item): ProductView {
  const views = use(ProductViewsContext);
  if (!views) throw new Error('The root layout must provide the product views');
  return views[product] as ProductView;
}
