import { CURRENCY } from '@city/domain';
import { Outage } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import { createNGeniusClient } from './n-genius-client.ts';
import {
  Charge,
  chargeLinkOf,
  CreatedOrder,
  Order,
  returnLinksOf,
  statusOf,
} from './n-genius-orders.ts';
import type { CardOnFile, PaymentGateway } from './payment-gateway.ts';

/** N-Genius Online's hosted pay page and saved cards. */
export function connectNGenius(settings: Settings): PaymentGateway {
  const call = createNGeniusClient(settings);
  const ordersUrl = `${settings.NGENIUS_URL}/transactions/outlets/${settings.NGENIUS_OUTLET}/orders`;
  const retrieve = (reference: string) => call('GET', `${ordersUrl}/${reference}`);

  async function charge(url: string, { cardToken, expiry, cardholderName }: CardOnFile) {
    const reply = await call('PUT', url, { cardToken, expiry, cardholderName });
    const { state, amount } = reply.read(Charge);
    if (state === 'AWAIT_3DS') return 'needsPayer';
    return statusOf({ amount, _embedded: { payment: [{ state }] } });
  }

  return {
    async createPayment({ transactionId, amountFils, returnUrl, payer, card }) {
      const reply = await call('POST', ordersUrl, {
        action: 'PURCHASE',
        amount: { currencyCode: CURRENCY, value: amountFils },
        emailAddress: payer.email ?? undefined,
        billingAddress: { firstName: payer.firstName, lastName: payer.lastName },
        language: payer.locale,
        merchantOrderReference: transactionId,
        paymentAttempts: 1,
        savedCard: card && { ...card, recaptureCsc: false },
        merchantAttributes: {
          redirectUrl: returnUrl,
          cancelUrl: returnUrl,
          skipConfirmationPage: true,
        },
      });
      const order = reply.read(CreatedOrder);
      const chargeUrl = chargeLinkOf(order);
      return {
        reference: order.reference,
        payUrl: order._links.payment.href,
        chargeCard: card && chargeUrl ? () => charge(chargeUrl, card) : undefined,
      };
    },

    async getStatus(reference) {
      const reply = await retrieve(reference);
      // An order that cannot be found has taken nothing that we know of, and may yet turn up.
      if (reply.status === 404) return { state: 'pending', amountFils: 0, currency: CURRENCY };
      return statusOf(reply.read(Order));
    },

    announcesPayment: (eventName) => eventName === 'PURCHASED',

    async cancel(reference) {
      await call('PUT', `${ordersUrl}/${reference}/cancel`);
    },

    async refund(reference) {
      const order = (await retrieve(reference)).read(Order);
      if (statusOf(order).state !== 'paid') return;

      const { reverseUrl, refundUrl } = returnLinksOf(order);
      if (reverseUrl) (await call('PUT', reverseUrl)).expectSuccess();
      else if (refundUrl) (await call('POST', refundUrl, { amount: order.amount })).expectSuccess();
      else throw new Outage('bank', 'offers neither reversal nor refund yet');
    },
  };
}
