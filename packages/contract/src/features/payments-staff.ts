import { MAX_NOTE_LENGTH, TRANSACTION_KINDS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, Exact, Localised, Nullable, Text } from '../shapes.ts';
import { Purchase } from './payments.ts';

const { id, stage, amountFils, createdAt, receiptRef } = Purchase.properties;

/** A Transaction as an administrator sees it. */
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

const OpenedPayment = Type.Object({
  ...Payment.properties,
  payerName: Localised,
  /** What it bought, unless the payer's account has been deleted. */
  detail: Nullable(Localised),
  isRefundable: Type.Boolean(),
});
export type OpenedPayment = Static<typeof OpenedPayment>;

export const paymentStaffEndpoints = defineEndpoints({
  'GET /v1/staff/payments': {
    audience: 'administrator',
    summary: 'Find a payment by its receipt number, its id or the acquirer’s reference',
    query: Type.Object({ reference: Text(100) }),
    response: Type.Array(OpenedPayment),
  },
  'GET /v1/staff/payments/overdue': {
    audience: 'administrator',
    summary: 'List the oldest payments that are still pending after their hold has run out',
    response: Type.Object({ payments: Type.Array(Payment), count: Type.Integer() }),
  },
  'GET /v1/staff/payments/reconciliation': {
    audience: 'administrator',
    summary: 'List the latest payments on which our records and the acquirer’s differed',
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
    summary: 'Refund a payment in full and take back what it bought',
    params: ById,
    body: Exact({ reason: Text(MAX_NOTE_LENGTH) }),
  },
});
