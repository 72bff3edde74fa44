import { returnToApp } from '../../platform/http/return-to-app.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { found } from '../../platform/refusal.ts';
import { removeSavedCard } from './cards/remove-saved-card.ts';
import { listSavedCards } from './cards/saved-cards.ts';
import type { PaymentsContext } from './context.ts';
import { productOf } from './parts.ts';
import { acknowledge } from './purchases/acknowledge.ts';
import { beginPurchase } from './purchases/begin-purchase.ts';
import { cancelPurchase } from './purchases/cancel-purchase.ts';
import { findOutcome } from './purchases/find-outcome.ts';
import { readPurchase } from './records/read-purchases.ts';
import {
  listOverdue,
  lookUp,
  readReconciliation,
  refundAsStaff,
} from './review/review-payments.ts';
import { handleWebhook } from './settlement/handle-webhook.ts';
import { settleOrLeaveToPoller } from './settlement/settle.ts';
import { findTransaction } from './transaction.ts';

export function routes(context: PaymentsContext): Partial<Routes> {
  const { db, clock, products } = context;
  return {
    'POST /v1/quotes': async ({ userId, body: { order } }) => {
      const product = productOf(products, order);
      await product.beforePricing?.(context, userId);
      return product.price(db, userId, order, clock.now());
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
      await handleWebhook(context, body);
      return {};
    },

    'GET /v1/staff/payments': ({ staffId, query }) => lookUp(context, staffId, query.reference),
    'GET /v1/staff/payments/overdue': () => listOverdue(context),
    'GET /v1/staff/payments/reconciliation': () => readReconciliation(context),
    'POST /v1/staff/payments/:id/refund': ({ staffId, params, body }) =>
      refundAsStaff(context, staffId, params.id, body.reason),
  };
}
