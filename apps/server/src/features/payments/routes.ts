import { returnToApp } from '../../platform/http/return-to-app.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { found } from '../../platform/refusal.ts';
import { listFailedCaptures, resolveCapture } from './captures/failed-captures.ts';
import { removeSavedCard } from './cards/remove-saved-card.ts';
import { listSavedCards } from './cards/saved-cards.ts';
import type { PaymentsContext } from './context.ts';
import { acknowledge } from './purchases/acknowledge.ts';
import { beginPurchase } from './purchases/begin-purchase.ts';
import { cancelPurchase } from './purchases/cancel-purchase.ts';
import { findOutcome } from './purchases/find-outcome.ts';
import { quote } from './purchases/price-orders.ts';
import { readPurchase } from './records/read-purchases.ts';
import { listRefundsInDoubt, resendRefund } from './review/refunds-in-doubt.ts';
import {
  listOverdue,
  lookUp,
  readReconciliation,
  refundAsStaff,
} from './review/review-payments.ts';
import { handleWebhook } from './settlement/handle-webhook.ts';
import { pollForBuyer } from './settlement/poll-payments.ts';
import { settleOrLeaveToPoller } from './settlement/settle.ts';
import { findTransaction } from './transaction.ts';

export function routes(context: PaymentsContext): Partial<Routes> {
  const { db } = context;
  return {
    'POST /v1/quotes': ({ userId, body }) => quote(context, userId, body),
    'POST /v1/purchases': ({ userId, body }) => beginPurchase(context, userId, body),
    'POST /v1/purchases/outcome': async ({ userId, body }) => ({
      purchase: await findOutcome(context, userId, body.idempotencyKey),
    }),
    'GET /v1/purchases/:id': async ({ userId, params: { id } }) => {
      await pollForBuyer(context, { userId, id });
      return readPurchase(context, userId, id);
    },
    'POST /v1/purchases/:id/cancel': ({ userId, params }) =>
      cancelPurchase(context, userId, params.id),
    'POST /v1/purchases/:id/acknowledge': ({ userId, params, query }) =>
      acknowledge(context, userId, params.id, query),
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
      refundAsStaff(context, staffId, params.id, body),
    'GET /v1/staff/captures/failed': () => listFailedCaptures(context),
    'POST /v1/staff/captures/:id/resolve': ({ staffId, params, body }) =>
      resolveCapture(context, staffId, params.id, body),
    'GET /v1/staff/refunds/in-doubt': () => listRefundsInDoubt(context),
    'POST /v1/staff/refunds/:id/resend': ({ staffId, params, body }) =>
      resendRefund(context, staffId, params.id, body.reason),
  };
}
