import { Type, type Static } from 'typebox';
import type { PaymentStatus } from './payment-gateway.ts';

const Link = Type.Object({ href: Type.String() });
const Links = Type.Optional(
  Type.Object({ 'cnp:cancel': Type.Optional(Link), 'cnp:refund': Type.Optional(Link) }),
);

const Payment = Type.Object({
  state: Type.String(),
  _links: Links,
  _embedded: Type.Optional(
    Type.Object({ 'cnp:capture': Type.Optional(Type.Array(Type.Object({ _links: Links }))) }),
  ),
});

export const CreatedOrder = Type.Object({
  reference: Type.String(),
  _links: Type.Object({ payment: Link }),
});

export const Order = Type.Object({
  amount: Type.Object({ currencyCode: Type.String(), value: Type.Integer() }),
  _embedded: Type.Optional(Type.Object({ payment: Type.Optional(Type.Array(Payment)) })),
});
type Order = Static<typeof Order>;

/** No complete list of states is published, so any other one counts as pending. */
const FINAL_STATES: Record<string, PaymentStatus['state']> = {
  PURCHASED: 'paid',
  CAPTURED: 'paid',
  // The payer is still out of pocket, so this is not "returned".
  PARTIALLY_REFUNDED: 'paid',
  FAILED: 'declined',
  DECLINED: 'declined',
  CANCELLED: 'cancelled',
  REVERSED: 'returned',
  REFUNDED: 'returned',
};

const paymentOf = (order: Order) => order._embedded?.payment?.[0];

export function statusOf(order: Order): PaymentStatus {
  return {
    state: FINAL_STATES[paymentOf(order)?.state ?? ''] ?? 'pending',
    amountFils: order.amount.value,
    currency: order.amount.currencyCode,
  };
}

/** A purchase offers reversal until it settles at midnight, and a refund after that. */
export function returnLinksOf(order: Order) {
  const payment = paymentOf(order);
  const capture = payment?._embedded?.['cnp:capture']?.[0];
  return {
    reverseUrl: payment?._links?.['cnp:cancel']?.href,
    refundUrl: (payment?._links?.['cnp:refund'] ?? capture?._links?.['cnp:refund'])?.href,
  };
}
