import type { ItemOf, OrderOf, ProductName, Quote } from '@city/contract';
import type { Localised, ServiceKey, TransactionKind } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';

/** A Transaction as the feature that sells the product sees it. */
export interface Sale<Name extends ProductName = ProductName> {
  transactionId: string;
  userId: string;
  order: OrderOf<Name>;
  item: ItemOf<Name>;
  amountFils: number;
  heldUntil: Date;
}

/**
 * How a feature sells something. Every step but a quote's `price` runs inside the user's
 * transaction, so none may call an outside service: `deliver` enqueues a job for that, keyed by
 * the Transaction's id.
 */
export interface Product<Name extends ProductName = ProductName> {
  kind: TransactionKind;
  /** Each delivery counts as one use of it. */
  service: ServiceKey;
  /** What a failed payment means for the buyer, where that matters more than the failure. */
  failureTitle?: Localised;
  /** Checks the rules, refusing by throwing, and prices the order or says why it costs nothing. */
  price(
    db: Database,
    userId: string,
    order: OrderOf<Name>,
    now: Date,
  ): Promise<Omit<Quote, 'item'> & { item: ItemOf<Name> }>;
  /** Reserves what is scarce. The hold must lapse at `heldUntil` even if nobody releases it. */
  hold(tx: Database, sale: Sale<Name>): Promise<void>;
  /** Ends the hold. It is called once, whatever the outcome, and after any delivery. */
  release(tx: Database, sale: Sale<Name>): Promise<void>;
  /** Resolves to the id of what was bought, or to undefined when it can no longer be had. */
  deliver(tx: Database, sale: Sale<Name>, now: Date): Promise<string | undefined>;
  /** Whether a delivery is past taking back: used up, or done or in doubt at an outside system. */
  isFinal?(db: Database, sale: Sale<Name>, now: Date): Promise<boolean>;
  /** Takes a delivery back for a refund. False, changing nothing, if it has just become final. */
  withdraw(tx: Database, sale: Sale<Name>, deliveredId: string, now: Date): Promise<boolean>;
}

export type Products = { [Name in ProductName]: Product<Name> };

export function productOf(products: Products, order: { product: ProductName }): Product {
  return products[order.product] as Product;
}
