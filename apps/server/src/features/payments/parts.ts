import type { ItemOf, OrderOf, ProductName, Quote } from '@city/contract';
import type { Fact, Locale, Localised, Plate, ServiceKey, TransactionKind } from '@city/domain';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';

/** A line of a Transaction, as the feature that sells the product sees it. */
export interface Sale<Name extends ProductName = ProductName> {
  lineId: string;
  transactionId: string;
  userId: string;
  order: OrderOf<Name>;
  item: ItemOf<Name>;
  amountFils: number;
  heldUntil: Date;
}

export interface Delivery {
  /** Of what was bought. */
  id: string;
  covers?: { from: Date; until: Date };
}

/** What was bought: the facts that tell it from others, and those that only its receipt gives. */
export interface ItemDescription {
  title: string;
  facts: Fact[];
  particulars?: Fact[];
}

/**
 * How a feature sells something. From `price` on, a step may run inside the user's transaction, and
 * so may call no outside service: `deliver` puts the line's id in an outbox for that.
 */
export interface Product<Name extends ProductName = ProductName> {
  kind: TransactionKind;
  /** Each delivery counts as one use of it. */
  service: ServiceKey;
  /** What a failed payment means for the buyer, where that matters more than the failure. */
  failureTitle?: Localised;
  /** An outside system takes it, so it is refunded whole or not at all. */
  isIndivisible?: true;
  /** Its price is only held on the card, until the feature calls `orderCapture`. It is bought alone. */
  isChargedLater?: true;
  /** The vehicle and the zone under which History and the books file it. */
  subjectOf?(item: ItemOf<Name>): { plate: Plate; zoneId?: string };
  describe(item: ItemOf<Name>, locale: Locale): ItemDescription;
  /** Fetches what the registry says of the terms. */
  beforePricing?: (context: Context & { registry: Registry }, userId: string) => Promise<void>;
  /** Checks the rules, refusing by throwing, and prices the order or says why it costs nothing. */
  price(
    db: Database,
    userId: string,
    order: OrderOf<Name>,
    now: Date,
  ): Promise<Omit<Quote, 'item'> & { item: ItemOf<Name> }>;
  /** Reserves what is scarce. The hold must lapse at `heldUntil` even if nobody releases it. */
  hold(tx: Database, sale: Sale<Name>, now: Date): Promise<void>;
  /** Ends the hold. It is called once, whatever the outcome, and after any delivery. */
  release(tx: Database, sale: Sale<Name>): Promise<void>;
  /** Resolves to undefined when it can no longer be had. */
  deliver(tx: Database, sale: Sale<Name>, now: Date): Promise<Delivery | undefined>;
  /** Hears how a held price ended. The sale's amount is what was charged, which may be nothing. */
  onCharged?(tx: Database, sale: Sale<Name>, deliveredId: string, now: Date): Promise<void>;
  /** The bank could not be reached at all. Resolves to the end of any free time that is given for that. */
  excuse?(tx: Database, sale: Sale<Name>, now: Date): Promise<Date | undefined>;
  /** Whether a delivery is past taking back: used up, or done or in doubt at an outside system. */
  isFinal?(db: Database, sale: Sale<Name>, now: Date): Promise<boolean>;
  /** Takes a delivery back for a refund. False, changing nothing, if it has just become final. */
  withdraw(tx: Database, sale: Sale<Name>, deliveredId: string, now: Date): Promise<boolean>;
}

export type Products = { [Name in ProductName]: Product<Name> };

export interface PaymentParts {
  products: Products;
}

export function productOf(products: Products, order: { product: ProductName }): Product {
  return products[order.product] as Product;
}
