import { CURRENCY } from '@city/domain';
import { Outage } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import { createNGeniusClient } from './n-genius-client.ts';
import { CreatedOrder, Order, returnLinksOf, statusOf } from './n-genius-orders.ts';
import type { PaymentGateway } from './payment-gateway.ts';

/** N-Genius Online's hosted pay page. */
export function connectNGenius(settings: Settings): PaymentGateway {
  const call = createNGeniusClient(settings);
  const ordersUrl = `${settings.NGENIUS_URL}/transactions/outlets/${settings.NGENIUS_OUTLET}/orders`;
  const retrieve = async (reference: string) =>
    (await call('GET', `${ordersUrl}/${reference}`)).read(Order);

  return {
    async createPayment({ transactionId, amountFils, returnUrl, payer }) {
      const reply = await call('POST', ordersUrl, {
        action: 'PURCHASE',
        amount: { currencyCode: CURRENCY, value: amountFils },
        emailAddress: payer.email ?? undefined,
        billingAddress: { firstName: payer.firstName, lastName: payer.lastName },
        language: payer.locale,
        merchantOrderReference: transactionId,
        paymentAttempts: 1,
        merchantAttributes: {
          redirectUrl: returnUrl,
          cancelUrl: returnUrl,
          skipConfirmationPage: true,
        },
      });
      const order = reply.read(CreatedOrder);
      return { reference: order.reference, payUrl: order._links.payment.href };
    },

    getStatus: async (reference) => statusOf(await retrieve(reference)),

    async cancel(reference) {
      await call('PUT', `${ordersUrl}/${reference}/cancel`);
    },

    async refund(reference) {
      const order = await retrieve(reference);
      if (statusOf(order).state !== 'paid') return;

      const { reverseUrl, refundUrl } = returnLinksOf(order);
      if (reverseUrl) (await call('PUT', reverseUrl)).expectSuccess();
      else if (refundUrl) (await call('POST', refundUrl, { amount: order.amount })).expectSuccess();
      else throw new Outage('bank', 'offers neither reversal nor refund yet');
    },
  };
}
