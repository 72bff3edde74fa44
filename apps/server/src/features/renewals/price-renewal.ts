import type { Delivery, RenewalOffer } from '@city/contract';
import {
  deliveryFeeFils,
  isAddress,
  readMobileNumber,
  type RenewedCard,
  type TransactionKind,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';
import { Refusal } from '../../platform/refusal.ts';
import { readFees } from '../fees/index.ts';
import { findPendingPurchaseId, type Product } from '../payments/index.ts';

function checkDelivery(delivery: Delivery): void {
  if (delivery.method !== 'courier') return;
  if (!isAddress(delivery.address)) throw new Refusal('invalidAddress');
  if (!readMobileNumber(delivery.mobile)) throw new Refusal('invalidMobile');
}

export async function checkNonePending(db: Database, owner: OwnerAsOf, kind: TransactionKind) {
  const purchaseId = await findPendingPurchaseId(db, owner, kind);
  if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
}

/** Adds the delivery to the registry's offer. */
export async function priceRenewal(
  db: Database,
  card: RenewedCard,
  { feeFils, lateFeeFils, newExpiry }: RenewalOffer,
  delivery: Delivery,
) {
  checkDelivery(delivery);
  const terms = {
    feeFils,
    lateFeeFils,
    newExpiry,
    method: delivery.method,
    deliveryFeeFils: deliveryFeeFils(card, delivery.method, await readFees(db)),
  };
  return { amountFils: feeFils + lateFeeFils + terms.deliveryFeeFils, terms };
}

export const RENEWAL_STEPS = {
  isIndivisible: true,
  // The pending payment is itself what keeps a second renewal out.
  hold: async () => {},
  release: async () => {},
  // It is on its way to the registry from the moment that it is paid for.
  isFinal: async () => true,
  withdraw: async () => false,
} satisfies Partial<Product>;
