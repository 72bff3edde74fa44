import {
  FAILURE_REASONS,
  MAX_LINES,
  PURCHASE_STAGES,
  REFUND_REASONS,
  TRANSACTION_STATUSES,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Item, Order } from '../products.ts';
import { ById, Exact, Fils, Id, Moment, Nullable, ReturnUrl, Text } from '../shapes.ts';

/** Why an order needs no payment, and until when that holds: null if no end is in sight. */
const NothingToPay = Type.Object({
  reason: Type.Enum(['freeHours', 'permit']),
  until: Nullable(Moment),
});
export type NothingToPay = Static<typeof NothingToPay>;

const priced = { amountFils: Fils, item: Item };

const QuotedLine = Type.Object({ ...priced, nothingToPay: Type.Optional(NothingToPay) });
/** The first order's item, and the amount of them all. */
const Quote = Type.Object({
  ...QuotedLine.properties,
  moreLines: Type.Optional(Type.Array(QuotedLine)),
});
export type Quote = Static<typeof Quote>;

const SavedCard = Type.Object({
  id: Id,
  scheme: Type.String(),
  lastDigits: Type.String(),
  /** `YYYY-MM` */
  expiryMonth: Type.String(),
});
export type SavedCard = Static<typeof SavedCard>;

/** A saved card, or a new one on the acquirer's page that is saved if the payment succeeds. */
const CardChoice = Type.Union([Exact({ savedId: Id }), Exact({ save: Type.Boolean() })]);
export type CardChoice = Static<typeof CardChoice>;

const basket = {
  order: Order,
  /** To be paid for in the same charge, each as a line of its own. */
  moreOrders: Type.Optional(Type.Array(Order, { maxItems: MAX_LINES - 1 })),
};

const RefundReason = Type.Enum(REFUND_REASONS);

export const Refund = Type.Object({
  /** Also its credit note's, among the documents. */
  id: Id,
  amountFils: Fils,
  reason: RefundReason,
  /** The day on which it is sent to the bank. */
  dueOn: Type.String(),
  refundedAt: Nullable(Moment),
  creditNoteRef: Nullable(Type.String()),
});
export type Refund = Static<typeof Refund>;

const Line = Type.Object({
  order: Order,
  ...priced,
  /** What it bought, such as a parking session. */
  deliveredId: Nullable(Id),
  /** Set once all of it is going back. */
  refundReason: Nullable(RefundReason),
});

/** A Transaction as its buyer sees it. Its own order, item and delivery are its first line's. */
export const Purchase = Type.Object({
  id: Id,
  status: Type.Enum(TRANSACTION_STATUSES),
  stage: Type.Enum(PURCHASE_STAGES),
  ...Line.properties,
  lines: Type.Array(Line),
  createdAt: Moment,
  heldUntil: Moment,
  /** The acquirer's page, while the payer is needed there. */
  payUrl: Nullable(Type.String()),
  receiptRef: Nullable(Type.String()),
  failureReason: Nullable(Type.Enum(FAILURE_REASONS)),
  refundedAt: Nullable(Moment),
  /** The bank could not be reached, so the buyer has what they asked for free until then. */
  excusedUntil: Nullable(Moment),
  /** It bought nothing, and the buyer has since tried for the same thing again. */
  isSuperseded: Type.Boolean(),
});
export type Purchase = Static<typeof Purchase>;

export const paymentEndpoints = defineEndpoints({
  'POST /v1/quotes': {
    audience: 'user',
    summary: 'Check an order against the rules and price it, changing nothing',
    body: Exact(basket),
    response: Quote,
  },
  'POST /v1/purchases': {
    audience: 'user',
    summary: 'Begin to pay for an order; the same key returns the same purchase',
    body: Exact({
      idempotencyKey: Id,
      ...basket,
      amountFils: Fils,
      returnUrl: ReturnUrl,
      card: Type.Optional(CardChoice),
    }),
    response: Purchase,
  },
  'POST /v1/purchases/outcome': {
    audience: 'user',
    summary: 'Find the purchase that a key began; a key that began none is closed for good',
    body: Exact({ idempotencyKey: Id }),
    response: Type.Object({ purchase: Nullable(Purchase) }),
  },
  'GET /v1/purchases/:id': {
    audience: 'user',
    summary: 'Read a purchase',
    params: ById,
    response: Purchase,
  },
  'POST /v1/purchases/:id/cancel': {
    audience: 'user',
    summary: 'Give up a pending purchase; money that still arrives is refunded',
    params: ById,
    response: Purchase,
  },
  'POST /v1/purchases/:id/acknowledge': {
    audience: 'user',
    summary: 'Take the notice of a refund or a failure off the dashboard',
    params: ById,
    query: Type.Object({
      /** For a buyer who saw the failure, and not a refund that may have followed it since. */
      isFailureOnly: Type.Optional(Type.Boolean()),
    }),
  },
  'GET /v1/purchases/:id/return': {
    audience: 'public',
    summary: 'Where the pay page returns; settles the purchase and forwards to the app',
    params: ById,
    redirects: true,
  },
  'GET /v1/saved-cards': {
    audience: 'user',
    summary: 'List the user’s saved cards, the last used first',
    response: Type.Array(SavedCard),
  },
  'DELETE /v1/saved-cards/:id': {
    audience: 'user',
    summary: 'Forget a saved card, and cancel the payments still open on it',
    params: ById,
  },
  'POST /v1/payments/webhook': {
    audience: 'public',
    summary: 'The acquirer’s hint that an order changed; nothing in it is believed',
    body: Type.Object({
      eventName: Type.Optional(Text(100)),
      order: Type.Object({ reference: Text(100) }),
    }),
    response: Type.Object({}),
  },
});
