import { CURRENCY } from '@city/domain';
import type { Settings } from '../../platform/settings.ts';
import { createNGeniusClient } from './n-genius-client.ts';
import {
  captureLinkOf,
  capturesOf,
  Charge,
  chargeLinkOf,
  CreatedOrder,
  Order,
  refundsOf,
  returnLinksOf,
  statusOf,
} from './n-genius-orders.ts';
import type { CardOnFile, PaymentGateway } from './payment-gateway.ts';

const amountOf = (fils: number) => ({ currencyCode: CURRENCY, value: fils });

/** N-Genius Online's hosted pay page and saved cards. */
export function connectNGenius(settings: Settings): PaymentGateway {
  const call = createNGeniusClient(settings);
  const ordersUrl = `${settings.NGENIUS_URL}/transactions/outlets/${settings.NGENIUS_OUTLET}/orders`;
  const retrieve = (reference: string) => call('GET', `${ordersUrl}/${reference}`);

  async function charge(
    reference: string,
    url: string,
    { cardToken, expiry, cardholderName }: CardOnFile,
  ) {
    const reply = await call('PUT', url, { cardToken, expiry, cardholderName });
    const { state, amount, paymentMethod } = reply.read(Charge);
    return statusOf(reference, { amount, _embedded: { payment: [{ state, paymentMethod }] } });
  }

  return {
    async createPayment({ transactionId, amountFils, isAuthorisation, returnUrl, payer, card }) {
      const reply = await call('POST', ordersUrl, {
        action: isAuthorisation ? 'AUTH' : 'PURCHASE',
        amount: amountOf(amountFils),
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
        chargeCard: card && chargeUrl ? () => charge(order.reference, chargeUrl, card) : undefined,
      };
    },

    async getStatus(reference) {
      const reply = await retrieve(reference);
      // An order that cannot be found has taken nothing that we know of, and may yet turn up.
      if (reply.status === 404) return statusOf(reference, { amount: amountOf(0) });
      return statusOf(reference, reply.read(Order));
    },

    announcesPayment: (eventName) => eventName === 'PURCHASED',

    async cancel(reference) {
      await call('PUT', `${ordersUrl}/${reference}/cancel`);
    },

    async readForCapture(reference) {
      const order = (await retrieve(reference)).read(Order);
      const [captureUrl, { reverseUrl }] = [captureLinkOf(order), returnLinksOf(order)];
      return {
        status: statusOf(reference, order),
        hasCaptureUnderWay: capturesOf(order).underWay.length > 0,
        async capture(amountFils) {
          if (captureUrl) await call('POST', captureUrl, { amount: amountOf(amountFils) });
        },
        async release() {
          if (reverseUrl) (await call('PUT', reverseUrl)).expectSuccess();
        },
      };
    },

    async readForRefund(reference) {
      const order = (await retrieve(reference)).read(Order);
      const { reverseUrl, refundUrl } = returnLinksOf(order);
      const { failed, underWay } = refundsOf(order);
      return {
        status: statusOf(reference, order),
        hasRefundUnderWay: underWay.length > 0,
        failedRefundsFils: failed,
        ...(reverseUrl && { reverse: async () => (await call('PUT', reverseUrl)).expectSuccess() }),
        async refund(amountFils) {
          if (!refundUrl) return false;
          const reply = await call('POST', refundUrl, { amount: amountOf(amountFils) });
          if (reply.status >= 400 && reply.status < 500) return false;
          reply.expectSuccess();
          return true;
        },
      };
    },
  };
}
