import {
  FAILURE_REASONS,
  PURCHASE_STAGES,
  REFUND_REASONS,
  TRANSACTION_STATUSES,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Item, Order } from '../products.ts';
import { ById, Exact, Fils, Id, Moment, Nullable, ReturnUrl, Text } from '../shapes.ts';

const Quote = Type.Object({ amountFils: Fils, item: Item });
export type Quote = Static<typeof Quote>;

/** A Transaction as its buyer sees it. */
export const Purchase = Type.Object({
  id: Id,
  status: Type.Enum(TRANSACTION_STATUSES),
  stage: Type.Enum(PURCHASE_STAGES),
  order: Order,
  ...Quote.properties,
  createdAt: Moment,
  heldUntil: Moment,
  /** The acquirer's page, while the purchase can still be paid. */
  payUrl: Nullable(Type.String()),
  /** What the payment bought, such as a parking session. */
  deliveredId: Nullable(Id),
  receiptRef: Nullable(Type.String()),
  failureReason: Nullable(Type.Enum(FAILURE_REASONS)),
  refundReason: Nullable(Type.Enum(REFUND_REASONS)),
});
export type Purchase = Static<typeof Purchase>;

export const paymentEndpoints = defineEndpoints({
  'POST /v1/quotes': {
    audience: 'user',
    summary: 'Check an order against the rules and price it, changing nothing',
    body: Exact({ order: Order }),
    response: Quote,
  },
  'POST /v1/purchases': {
    audience: 'user',
    summary: 'Begin to pay for an order; the same key returns the same purchase',
    body: Exact({ idempotencyKey: Id, order: Order, amountFils: Fils, returnUrl: ReturnUrl }),
    response: Purchase,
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
    summary: 'Take a refund’s notice off the dashboard',
    params: ById,
  },
  'GET /v1/purchases/:id/return': {
    audience: 'public',
    summary: 'Where the pay page returns; settles the purchase and forwards to the app',
    params: ById,
    redirects: true,
  },
  'POST /v1/payments/webhook': {
    audience: 'public',
    summary: 'The acquirer’s hint that an order changed; nothing in it is believed',
    body: Type.Object({ order: Type.Object({ reference: Text(100) }) }),
    response: Type.Object({}),
  },
});
