import { DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { defineFeature } from '../../define-feature.ts';
import { NOBODY, ownRows } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import {
  paymentsRevision,
  selectFailedPurchases,
  selectOpenPurchases,
  selectUnsettled,
  toPurchase,
} from './records/read-purchases.ts';
import { refunds } from './refunds/refund.ts';
import { refundCommand } from './refunds/refund-command.ts';
import { reconcile } from './review/reconcile.ts';
import { routes } from './routes.ts';
import { POLL_MS, pollPayments } from './settlement/poll-payments.ts';
import { stuckPayments } from './settlement/stuck-payments.ts';

export { deliverPurchase } from './deliver-purchase.ts';
export type { ItemDescription, PaymentParts, Product, Products, Sale } from './parts.ts';
export { describeItem, itemTexts, summariseItem } from './records/describe-item.ts';
export {
  listPaymentsFor,
  listRecentReceipts,
  paymentFacts,
  readPayment,
  selectFirstPaymentTime,
  selectMatching,
  selectTotal,
  type ListedPayment,
} from './records/read-payments.ts';
export { isRefunded, selectOpenPurchases } from './records/read-purchases.ts';
export { refundUndeliverable, refundWithdrawn } from './refunds/refund-for-feature.ts';

export const payments = defineFeature({
  routes: [routes],
  schedules: [
    { name: 'poll-payments', everyMs: POLL_MS, run: pollPayments },
    { name: 'reconcile-payments', everyMs: DAY_MS, run: reconcile },
  ],
  deliveries: [refunds],
  gauges: [stuckPayments],
  commands: [refundCommand],
  home: {
    openPurchases: homeList(selectOpenPurchases, toPurchase),
    failedPurchases: homeList(selectFailedPurchases, toPurchase),
    paymentsRevision: { select: paymentsRevision },
  },
  blocksDeletion: { payment: selectUnsettled },
  personalData: {
    closed_purchase_keys: { rows: ownRows },
    saved_cards: { rows: ownRows, withheld: ['encrypted_card', 'fingerprint'] },
    transactions: {
      rows: ownRows,
      withheld: ['pay_url'],
      onDeletion: () => sql`user_id = ${NOBODY}, idempotency_key = id, delivered_id = null,
      "order" = null, item = null,
      saved_card_id = null, saves_card = false, pay_url = null, is_refund_acknowledged = true, is_failure_unseen = false`,
    },
  },
});
