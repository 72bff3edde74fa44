import { sum } from 'd3-array';
import { Type, type Static } from 'typebox';
import { Value } from 'typebox/value';
import type { CardOnFile, PaymentStatus } from './payment-gateway.ts';

const Link = Type.Object({ href: Type.String() });
const Links = Type.Optional(
  Type.Object({
    self: Type.Optional(Link),
    'cnp:cancel': Type.Optional(Link),
    'cnp:capture': Type.Optional(Link),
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

const Entry = Type.Object({ state: Type.String(), amount: Amount });
const Refunds = Type.Optional(Type.Array(Entry));

const Capture = Type.Object({
  ...Entry.properties,
  _links: Links,
  _embedded: Type.Optional(Type.Object({ 'cnp:refund': Refunds })),
});

const paymentMethod = Type.Optional(Type.Object({ pan: Type.Optional(Type.String()) }));

const Payment = Type.Object({
  state: Type.String(),
  paymentMethod,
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

export const Charge = Type.Object({ state: Type.String(), amount: Amount, paymentMethod });

export const Order = Type.Object({
  action: Type.Optional(Type.String()),
  amount: Amount,
  _embedded: Payments,
});
type Order = Static<typeof Order>;

/** No complete list of states is published, so any other one counts as pending. */
const STATES: Record<string, PaymentStatus['state']> = {
  AWAIT_3DS: 'challenged',
  AUTHORISED: 'authorised',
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
const SUCCESSES = new Set(['SUCCESS', 'PARTIALLY_REFUNDED', 'REFUNDED']);
const FAILURES = new Set(['FAILED', 'DECLINED', 'REJECTED', 'CANCELLED', 'VOIDED']);

const paymentOf = (order: Pick<Order, '_embedded'>) => order._embedded?.payment?.[0];

export const chargeLinkOf = (order: Static<typeof CreatedOrder>) =>
  paymentOf(order)?._links?.['payment:saved-card']?.href;

function cardOf(order: Order): CardOnFile | undefined {
  const card = paymentOf(order)?.savedCard;
  if (!Value.Check(SavedCard, card)) return undefined;
  const { cardToken, maskedPan, expiry, scheme, cardholderName } = card;
  return { cardToken, maskedPan, expiry, scheme, cardholderName };
}

export const captureLinkOf = (order: Order) => paymentOf(order)?._links?.['cnp:capture']?.href;

const captureEntriesOf = (order: Order) => paymentOf(order)?._embedded?.['cnp:capture'] ?? [];
const captureOf = (order: Order) =>
  captureEntriesOf(order).find(({ state }) => !FAILURES.has(state));

/** Their amounts, by how each stands. */
function tally(entries: Static<typeof Entry>[] = []) {
  const amountsWhere = (matches: (state: string) => boolean) =>
    entries.filter(({ state }) => matches(state)).map(({ amount }) => amount.value);
  return {
    done: amountsWhere((state) => SUCCESSES.has(state)),
    failed: amountsWhere((state) => FAILURES.has(state)),
    underWay: amountsWhere((state) => !SUCCESSES.has(state) && !FAILURES.has(state)),
  };
}

export const capturesOf = (order: Order) => tally(captureEntriesOf(order));

export const refundsOf = (order: Order) =>
  tally(paymentOf(order)?._embedded?.['cnp:refund'] ?? captureOf(order)?._embedded?.['cnp:refund']);

export function statusOf(reference: string, order: Order): PaymentStatus {
  const state = paymentOf(order)?.state ?? '';
  const status = {
    reference,
    state: STATES[state] ?? 'pending',
    amountFils: order.amount.value,
    currency: order.amount.currencyCode,
    returnedFils: sum(refundsOf(order).done),
    cardDigits: paymentOf(order)?.paymentMethod?.pan?.slice(-4),
    card: cardOf(order),
  };
  if (order.action !== 'AUTH')
    return RETURNED_WHOLE.has(state) ? { ...status, returnedFils: status.amountFils } : status;

  // An authorisation has taken only what its captures add up to.
  const capturedFils = sum(capturesOf(order).done);
  if (capturedFils > 0) return { ...status, state: 'paid', amountFils: capturedFils };
  if (state === 'REVERSED') return { ...status, state: 'cancelled' };
  return status.state === 'paid' ? { ...status, state: 'pending' } : status;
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
