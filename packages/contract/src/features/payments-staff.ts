import { MAX_NOTE_LENGTH, TRANSACTION_KINDS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, Exact, Fils, Localised, Moment, Nullable, Text } from '../shapes.ts';
import { Purchase, Refund } from './payments.ts';

const { id, stage, amountFils, createdAt, receiptRef } = Purchase.properties;

/** A Transaction as staff see it. */
const Payment = Type.Object({
  id,
  stage,
  amountFils,
  createdAt,
  receiptRef,
  kind: Type.Enum(TRANSACTION_KINDS),
  gatewayRef: Nullable(Type.String()),
});
export type Payment = Static<typeof Payment>;

const OpenedLine = Type.Object({
  id,
  kind: Payment.properties.kind,
  amountFils,
  /** What it bought, unless the payer's account has been deleted. */
  detail: Nullable(Localised),
  refunds: Type.Array(Refund),
  leftFils: Fils,
  isRefundable: Type.Boolean(),
  isRefundableInPart: Type.Boolean(),
});
export type OpenedLine = Static<typeof OpenedLine>;

const OpenedPayment = Type.Object({
  ...Payment.properties,
  paidAt: Nullable(Moment),
  payerName: Localised,
  /** Its first line's. */
  detail: OpenedLine.properties.detail,
  isRefundable: Type.Boolean(),
  lines: Type.Array(OpenedLine),
});
export type OpenedPayment = Static<typeof OpenedPayment>;

export const paymentStaffEndpoints = defineEndpoints({
  'GET /v1/staff/payments': {
    audience: ['finance', 'administrator'],
    summary:
      'Find a payment by its receipt or credit note number, its id or the acquirer’s reference',
    query: Type.Object({ reference: Text(100) }),
    response: Type.Array(OpenedPayment),
  },
  'GET /v1/staff/payments/overdue': {
    audience: ['finance', 'administrator'],
    summary: 'List the oldest payments that are still pending after their hold has run out',
    response: Type.Object({ payments: Type.Array(Payment), count: Type.Integer() }),
  },
  'GET /v1/staff/payments/reconciliation': {
    audience: ['finance', 'administrator'],
    summary: 'List the latest payments on which our records and the acquirer’s still differ',
    response: Type.Object({
      lastDay: Nullable(Type.String()),
      differences: Type.Array(
        Type.Object({
          ...Payment.properties,
          recordedFils: Type.Integer(),
          takenFils: Type.Integer(),
        }),
      ),
    }),
  },
  'POST /v1/staff/payments/:id/refund': {
    audience: 'administrator',
    summary: 'Refund part of a line, or else the whole payment, taking back what it bought',
    params: ById,
    body: Exact({
      reason: Text(MAX_NOTE_LENGTH),
      part: Type.Optional(
        Exact({
          lineId: id,
          amountFils: Type.Integer({ minimum: 1 }),
          /** As it was shown. */
          leftFils: Fils,
        }),
      ),
    }),
  },
  'GET /v1/staff/captures/failed': {
    audience: 'finance',
    summary: 'List the held amounts that are due, and that the bank has not let us charge',
    response: Type.Array(
      Type.Object({
        id,
        gatewayRef: Type.String(),
        amountFils,
        heldFils: amountFils,
        orderedAt: Moment,
        tries: Type.Integer(),
      }),
    ),
  },
  'POST /v1/staff/captures/:id/resolve': {
    audience: 'finance',
    summary: 'Try such a charge again, or write it off and release the hold',
    params: ById,
    body: Exact({ action: Type.Enum(['retry', 'writeOff']), reason: Text(MAX_NOTE_LENGTH) }),
  },
  'GET /v1/staff/refunds/in-doubt': {
    audience: ['finance', 'administrator'],
    summary:
      'List the partial refunds that were sent over an hour ago, and that the bank has not confirmed',
    response: Type.Array(
      Type.Object({ id, paymentId: id, receiptRef: Type.String(), amountFils, sentAt: Moment }),
    ),
  },
  'POST /v1/staff/refunds/:id/resend': {
    audience: 'administrator',
    summary: 'Send such a refund again, having seen in the acquirer’s portal that it never arrived',
    params: ById,
    body: Exact({ reason: Text(MAX_NOTE_LENGTH) }),
  },
});
