import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Type, type Static } from 'typebox';
import { TEST_CARDS } from './cards.ts';
import { refuse } from './merchant-access.ts';
import type { Order, Orders } from './orders.ts';
import type { Refunds } from './refunds.ts';

const WebAddress = Type.String({ pattern: '^https?://' });

const NewOrder = Type.Object({
  action: Type.Literal('PURCHASE'),
  amount: Type.Object({ currencyCode: Type.String(), value: Type.Integer({ minimum: 1 }) }),
  emailAddress: Type.Optional(Type.String({ format: 'email' })),
  billingAddress: Type.Object({ firstName: Type.String(), lastName: Type.String() }),
  language: Type.Enum(['en', 'ar']),
  merchantOrderReference: Type.String({ pattern: '^[a-zA-Z0-9-]{1,37}$' }),
  savedCard: Type.Optional(
    Type.Object({ cardToken: Type.String(), maskedPan: Type.String(), scheme: Type.String() }),
  ),
  merchantAttributes: Type.Object({ redirectUrl: WebAddress, cancelUrl: WebAddress }),
});

const cardWith = (token: string | undefined) =>
  Object.values(TEST_CARDS).find(({ cardToken }) => cardToken === token);

export function registerOrderApi(http: FastifyInstance, orders: Orders, refunds: Refunds): void {
  function present(order: Order, { protocol, host }: FastifyRequest) {
    const { reference, amount, state } = order;
    const paymentUrl = `${protocol}://${host}${http.prefix}/${reference}/payments/1`;
    const link = (name: string, path: string) => ({ [name]: { href: paymentUrl + path } });
    const payment = {
      state,
      amount,
      savedCard: order.purchasedAt && order.card,
      _links: {
        ...link('self', ''),
        ...(state === 'STARTED' && link('payment:saved-card', '/saved-card')),
        ...(state === 'PURCHASED' && !orders.isSettled(order) && link('cnp:cancel', '/cancel')),
        ...(refunds.isLinked && refunds.allows(order, 1) && link('cnp:refund', '/refund')),
      },
      _embedded: order.refunds && {
        'cnp:refund': order.refunds.map((refund) => ({
          state: refund.state,
          amount: { ...amount, value: refund.fils },
        })),
      },
    };
    return {
      reference,
      amount,
      merchantOrderReference: order.merchantOrderReference,
      _links: { payment: { href: `${protocol}://${host}/acquirer/pay/${reference}` } },
      _embedded: { payment: [payment] },
    };
  }

  /** A handler that moves an order to `state` where `isAllowed`, and otherwise answers 409. */
  const transition =
    (state: Order['state'], errorCode: string, isAllowed: (order: Order) => boolean) =>
    async (request: FastifyRequest<{ Params: { reference: string } }>, reply: FastifyReply) => {
      const order = orders.get(request.params.reference);
      if (!order) return refuse(reply, 404, 'invalidOrderReference');
      if (!isAllowed(order)) return refuse(reply, 409, errorCode);
      return present(await orders.save({ ...order, state }), request);
    };

  http.post<{ Body: Static<typeof NewOrder> }>(
    '/',
    { schema: { body: NewOrder }, attachValidation: true },
    async (request, reply) => {
      if (request.validationError) return refuse(reply, 422, 'invalidRequest');
      const { amount, language, merchantOrderReference, merchantAttributes } = request.body;
      const { redirectUrl, cancelUrl } = merchantAttributes;
      const order = await orders.save({
        reference: randomUUID(),
        state: 'STARTED',
        amount,
        language,
        merchantOrderReference,
        redirectUrl,
        cancelUrl,
        card: cardWith(request.body.savedCard?.cardToken),
      });
      return reply.code(201).send(present(order, request));
    },
  );

  http.get<{ Params: { reference: string } }>('/:reference', async (request, reply) => {
    const order = orders.get(request.params.reference);
    if (!order) return refuse(reply, 404, 'invalidOrderReference');
    await refunds.approveRequested(order);
    return present(order, request);
  });

  http.put<{ Params: { reference: string }; Body: { cardToken?: string } }>(
    '/:reference/payments/1/saved-card',
    async (request, reply) => {
      const order = orders.get(request.params.reference);
      const card = cardWith(request.body.cardToken);
      if (order?.state !== 'STARTED') return refuse(reply, 409, 'invalidPaymentState');
      if (!card) return refuse(reply, 422, 'invalidCardToken');

      const answer = orders.savedCards.nextAnswer;
      orders.savedCards.nextAnswer = 'approve';
      if (answer === 'lostRequest') return refuse(reply, 504, 'gatewayTimeout');
      const charged = await (answer === 'challenge' || answer === 'silent'
        ? orders.save({ ...order, card, state: answer === 'silent' ? 'PENDING' : 'AWAIT_3DS' })
        : orders.attempt({ ...order, card }, answer === 'decline' ? answer : undefined));
      if (answer === 'lostReply') return refuse(reply, 504, 'gatewayTimeout');
      return present(charged, request)._embedded.payment[0];
    },
  );

  http.put(
    '/:reference/cancel',
    transition('CANCELLED', 'notCancellable', (order) => order.state === 'STARTED'),
  );
  http.put(
    '/:reference/payments/1/cancel',
    transition(
      'REVERSED',
      'notReversible',
      (order) => order.state === 'PURCHASED' && !orders.isSettled(order),
    ),
  );
  http.post<{ Params: { reference: string }; Body: Pick<Static<typeof NewOrder>, 'amount'> }>(
    '/:reference/payments/1/refund',
    { schema: { body: Type.Pick(NewOrder, ['amount']) } },
    async (request, reply) => {
      const order = orders.get(request.params.reference);
      const { value } = request.body.amount;
      if (!order || !refunds.allows(order, value)) return refuse(reply, 409, 'notRefundable');

      const answer = refunds.nextAnswer;
      refunds.nextAnswer = 'approve';
      if (answer === 'lostRequest') return refuse(reply, 504, 'gatewayTimeout');
      const state = (
        {
          approve: 'SUCCESS',
          lostReply: 'SUCCESS',
          requested: 'REQUESTED',
          fail: 'FAILED',
        } as const
      )[answer];
      const refunded = await refunds.add(order, value, state);
      if (answer === 'lostReply') return refuse(reply, 504, 'gatewayTimeout');
      return reply.code(201).send(present(refunded, request)._embedded.payment[0]);
    },
  );
}
