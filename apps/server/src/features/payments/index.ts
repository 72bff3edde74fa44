import { MINUTE_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { captures } from './captures/send-captures.ts';
import { encryptedCards } from './cards/encrypted-cards.ts';
import {
  paymentsRevision,
  selectFailedPurchases,
  selectOpenPurchases,
  selectUnsettled,
  toPurchase,
} from './records/read-purchases.ts';
import { refundCommand } from './refunds/refund-command.ts';
import { refunds } from './refunds/send-refunds.ts';
import { restoreCommand } from './restore-command.ts';
import { reconcile, reconciliationLag } from './review/reconcile.ts';
import { routes } from './routes.ts';
import { pollPayments } from './settlement/poll-payments.ts';
import { stuckPayments } from './settlement/stuck-payments.ts';
import { POLL_MS } from './transaction.ts';

export { orderCapture } from './captures/order-capture.ts';
export { deliverPurchase } from './deliver-purchase.ts';
export type { ItemDescription, PaymentParts, Product, Products, Sale } from './parts.ts';
export {
  correctionsOf,
  describeItem,
  itemTexts,
  periodText,
  summariseItem,
} from './records/describe-item.ts';
export { hasRefund } from './records/has-refund.ts';
export { listPaymentsUnderWay } from './records/payments-under-way.ts';
export { readBankTotals, selectCredited, selectInvoiced } from './records/ledger.ts';
export {
  closeGapLeftBy,
  correctSubject,
  heldByLine,
  isRefunded,
  paymentFacts,
} from './records/lines.ts';
export {
  leftOfLineColumns,
  listPaymentsFor,
  platesPaidFor,
  selectFirstPaymentTime,
  selectMatching,
  selectReceipts,
  selectTotal,
  listTotalsByKind,
  findLastPaid,
  type ListedLine,
  type Receipt,
} from './records/read-payments.ts';
export { findPendingPurchaseId } from './records/read-purchases.ts';
export { selectCreditNotes, type CreditNote } from './records/read-refunds.ts';
export {
  refundPartOf,
  refundUndeliverable,
  refundWithdrawn,
} from './refunds/refund-for-feature.ts';
export {
  findPayersByCard,
  findPayersByReference,
  lineBalances,
  listIdsOfKinds,
  listPaymentsAround,
  listPaymentsOf,
  listRefundsOf,
} from './records/search-payments.ts';
export { checkPart, grantSeenPart, isPastRefunding, withLine } from './refunds/grant-refund.ts';
export type { Supplier } from './settlement/invoicing.ts';

export const payments = defineFeature({
  routes: [routes],
  urgentRoutes: [
    'POST /v1/payments/webhook',
    'GET /v1/purchases/:id/return',
    'GET /v1/purchases/:id',
    'POST /v1/purchases/outcome',
  ],
  schedules: [
    { name: 'poll-payments', everyMs: POLL_MS, run: pollPayments },
    { name: 'reconcile-payments', everyMs: 10 * MINUTE_MS, run: reconcile },
  ],
  deliveries: [refunds, captures],
  gauges: [stuckPayments, reconciliationLag],
  commands: [refundCommand, restoreCommand],
  home: {
    openPurchases: homeList(selectOpenPurchases, toPurchase),
    failedPurchases: homeList(selectFailedPurchases, toPurchase),
    paymentsRevision: { select: paymentsRevision },
  },
  encryptedData: [encryptedCards],
  blocksDeletion: { payment: selectUnsettled },
  personalData: {
    closed_purchase_keys: { rows: ownRows },
    saved_cards: { rows: ownRows, withheld: ['encrypted_card', 'fingerprint'] },
    refunds: { rows: ownRows, onDeletion: () => sql`user_id = ${NOBODY}` },
    transaction_lines: {
      rows: ownRows,
      onDeletion: () => sql`user_id = ${NOBODY}, "order" = null, item = null, delivered_id = null,
        plate = null, zone_id = null, covered_from = null, covered_until = null`,
    },
    transactions: {
      rows: ownRows,
      withheld: ['pay_url'],
      onDeletion: () =>
        sql`user_id = ${NOBODY}, idempotency_key = id, saved_card_id = null, saves_card = false, card_digits = null, pay_url = null, is_refund_acknowledged = true, is_failure_unseen = false`,
    },
  },
});
