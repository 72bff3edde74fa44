import { Type, type Static } from 'typebox';
import { Value } from 'typebox/value';
import type { CardOnFile, PaymentStatus } from './payment-gateway.ts';

const Link = Type.Object({ href: Type.String() });
const Links = Type.Optional(
  Type.Object({
    'cnp:cancel': Type.Optional(Link),
    'cnp:refund': Type.Optional(Link),
    'payment:saved-card': Type.Optional(Link),
  }),
);
const Amount = Type.Object({ currencyCode: Type.String(), value: Type.Integer() });

const SavedCard = Type.Object({
  cardToken: Type.String(),
  maskedPan: Type.String(),
  expiry: Type.String({ pattern: '^\\d{4}-\\d\\d$' }),
  scheme: Type.String(),
  cardholderName: Type.Optional(Type.String()),
});

const Payment = Type.Object({
  state: Type.String(),
  // Checked apart, so that a card which cannot be saved does not hide a payment.
  savedCard: Type.Optional(Type.Unknown()),
  _links: Links,
  _embedded: Type.Optional(
    Type.Object({ 'cnp:capture': Type.Optional(Type.Array(Type.Object({ _links: Links }))) }),
  ),
});

const Payments = Type.Optional(Type.Object({ payment: Type.Optional(Type.Array(Payment)) }));

export const CreatedOrder = Type.Object({
  reference: Type.String(),
  _links: Type.Object({ payment: Link }),
  _embedded: Payments,
});

export const Charge = Type.Object({ state: Type.String(), amount: Amount });

export const Order = Type.Object({ amount: Amount, _embedded: Payments });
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

const paymentOf = (order: Pick<Order, '_embedded'>) => order._embedded?.payment?.[0];

export const chargeLinkOf = (order: Static<typeof CreatedOrder>) =>
  paymentOf(order)?._links?.['payment:saved-card']?.href;

function cardOf(order: Order): CardOnFile | undefined {
  const card = paymentOf(order)?.savedCard;
  if (!Value.Check(SavedCard, card)) return undefined;
  const { cardToken, maskedPan, expiry, scheme, cardholderName } = card;
  return { cardToken, maskedPan, expiry, scheme, cardholderName };
}

export function statusOf(order: Order): PaymentStatus {
  return {
    state: FINAL_STATES[paymentOf(order)?.state ?? ''] ?? 'pending',
    amountFils: order.amount.value,
    currency: order.amount.currencyCode,
    card: cardOf(order),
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
