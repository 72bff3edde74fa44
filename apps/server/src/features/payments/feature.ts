import { DAY_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import { returnToApp } from '../../platform/http/return-to-app.ts';
import { found } from '../../platform/refusal.ts';
import { acknowledge } from './acknowledge.ts';
import { beginPurchase } from './begin-purchase.ts';
import { cancelPurchase } from './cancel-purchase.ts';
import type { PaymentsContext } from './context.ts';
import { findOutcome } from './find-outcome.ts';
import { hearWebhook } from './hear-webhook.ts';
import { POLL_MS, pollPayments } from './poll-payments.ts';
import { productOf } from './product.ts';
import { readPurchase } from './read-purchases.ts';
import { reconcile } from './reconcile.ts';
import { returnMoney } from './refund.ts';
import { refundJob } from './refund-job.ts';
import { removeSavedCard } from './remove-saved-card.ts';
import { listOverdue, lookUp, readReconciliation, refundAsStaff } from './review-payments.ts';
import { listSavedCards } from './saved-cards.ts';
import { settleOrLeaveToPoller } from './settle.ts';
import { stuckPayments } from './stuck-payments.ts';
import { findTransaction } from './transaction.ts';

export function paymentsFeature(context: PaymentsContext): Feature {
  const { db, clock, products } = context;
  return {
    routes: {
      'POST /v1/quotes': async ({ userId, body: { order } }) => {
        await context.beforePricing[order.product]?.(userId);
        return productOf(products, order).price(db, userId, order, clock.now());
      },
      'POST /v1/purchases': ({ userId, body }) => beginPurchase(context, userId, body),
      'POST /v1/purchases/outcome': async ({ userId, body }) => ({
        purchase: await findOutcome(context, userId, body.idempotencyKey),
      }),
      'GET /v1/purchases/:id': ({ userId, params }) => readPurchase(context, userId, params.id),
      'POST /v1/purchases/:id/cancel': ({ userId, params }) =>
        cancelPurchase(context, userId, params.id),
      'POST /v1/purchases/:id/acknowledge': ({ userId, params }) =>
        acknowledge(context, userId, params.id),
      'GET /v1/purchases/:id/return': async ({ params }) => {
        const transaction = found(await findTransaction(db, { id: params.id }));
        await settleOrLeaveToPoller(context, transaction);
        return returnToApp(transaction.return_url, { purchase: transaction.id });
      },
      'GET /v1/saved-cards': ({ userId }) => listSavedCards(db, { userId }),
      'DELETE /v1/saved-cards/:id': ({ userId, params }) =>
        removeSavedCard(context, userId, params.id),
      'POST /v1/payments/webhook': async ({ body }) => {
        await hearWebhook(context, body);
        return {};
      },

      'GET /v1/staff/payments': ({ staffId, query }) => lookUp(context, staffId, query.reference),
      'GET /v1/staff/payments/overdue': () => listOverdue(context),
      'GET /v1/staff/payments/reconciliation': () => readReconciliation(context),
      'POST /v1/staff/payments/:id/refund': ({ staffId, params, body }) =>
        refundAsStaff(context, staffId, params.id, body.reason),
    },
    jobs: [refundJob.handle(({ transactionId }) => returnMoney(context, transactionId))],
    readings: [stuckPayments(context)],
    schedules: [
      { name: 'poll-payments', everyMs: POLL_MS, run: () => pollPayments(context) },
      {
        name: 'reconcile-payments',
        everyMs: DAY_MS,
        run: (_, signal) => reconcile(context, signal),
      },
    ],
  };
}
