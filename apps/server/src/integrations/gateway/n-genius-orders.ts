import { sum } from 'd3-array';
import { Type, type Static } from 'typebox';
import { Value } from 'typebox/value';
import type { CardOnFile, PaymentStatus } from './payment-gateway.ts';

const Link = Type.Object({ href: Type.String() });
const Links = Type.Optional(
  Type.Object({
    self: Type.Optional(Link),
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

const Refunds = Type.Optional(Type.Array(Type.Object({ state: Type.String(), amount: Amount })));
const Capture = Type.Object({
  _links: Links,
  _embedded: Type.Optional(Type.Object({ 'cnp:refund': Refunds })),
});

const Payment = Type.Object({
  state: Type.String(),
  // Checked apart, so that a card which cannot be saved does not hide a payment.
  savedCard: Type.Optional(Type.Unknown()),
  _links: Links,
  _embedded: Type.Optional(
    Type.Object({ 'cnp:capture': Type.Optional(Type.Array(Capture)), 'cnp:refund': Refunds }),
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
const STATES: Record<string, PaymentStatus['state']> = {
  AWAIT_3DS: 'challenged',
  PURCHASED: 'paid',
  CAPTURED: 'paid',
  PARTIALLY_REFUNDED: 'paid',
  REFUNDED: 'paid',
  REVERSED: 'paid',
  FAILED: 'declined',
  DECLINED: 'declined',
  CANCELLED: 'cancelled',
};
const RETURNED_WHOLE = new Set(['REFUNDED', 'REVERSED']);
const REFUND_FAILURES = new Set(['FAILED', 'DECLINED', 'REJECTED', 'CANCELLED']);

const paymentOf = (order: Pick<Order, '_embedded'>) => order._embedded?.payment?.[0];

export const chargeLinkOf = (order: Static<typeof CreatedOrder>) =>
  paymentOf(order)?._links?.['payment:saved-card']?.href;

function cardOf(order: Order): CardOnFile | undefined {
  const card = paymentOf(order)?.savedCard;
  if (!Value.Check(SavedCard, card)) return undefined;
  const { cardToken, maskedPan, expiry, scheme, cardholderName } = card;
  return { cardToken, maskedPan, expiry, scheme, cardholderName };
}

const captureOf = (order: Order) => paymentOf(order)?._embedded?.['cnp:capture']?.[0];

/** The amounts of its refunds, by how each stands. */
export function refundsOf(order: Order) {
  const entries =
    paymentOf(order)?._embedded?.['cnp:refund'] ?? captureOf(order)?._embedded?.['cnp:refund'];
  const amountsWhere = (matches: (state: string) => boolean) =>
    (entries ?? []).filter(({ state }) => matches(state)).map(({ amount }) => amount.value);
  return {
    done: amountsWhere((state) => state === 'SUCCESS'),
    failed: amountsWhere((state) => REFUND_FAILURES.has(state)),
    underWay: amountsWhere((state) => state !== 'SUCCESS' && !REFUND_FAILURES.has(state)),
  };
}

export function statusOf(reference: string, order: Order): PaymentStatus {
  const state = paymentOf(order)?.state ?? '';
  return {
    reference,
    state: STATES[state] ?? 'pending',
    amountFils: order.amount.value,
    currency: order.amount.currencyCode,
    returnedFils: RETURNED_WHOLE.has(state) ? order.amount.value : sum(refundsOf(order).done),
    card: cardOf(order),
  };
}

/** A purchase offers reversal until it settles. Its refund's address is not always given. */
export function returnLinksOf(order: Order) {
  const [payment, capture] = [paymentOf(order)?._links, captureOf(order)?._links];
  const given = payment?.['cnp:refund'] ?? capture?.['cnp:refund'];
  const self = capture?.self ?? payment?.self;
  return {
    reverseUrl: payment?.['cnp:cancel']?.href,
    refundUrl: given?.href ?? (self && `${self.href}/refund`),
  };
}
