import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Type, type Static } from 'typebox';
import type { StandInContext } from '../stand-in.ts';
import { TEST_CARDS } from './cards.ts';
import { refuse } from './merchant-access.ts';
import { takenFils, type Order, type Orders } from './orders.ts';
import type { Refunds } from './refunds.ts';

const WebAddress = Type.String({ pattern: '^https?://' });

const NewOrder = Type.Object({
  action: Type.Enum(['PURCHASE', 'AUTH']),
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

export function registerOrderApi(
  http: FastifyInstance,
  orders: Orders,
  refunds: Refunds,
  { clock }: StandInContext,
): void {
  const isReversible = (order: Order) =>
    order.state === 'AUTHORISED' || (order.state === 'PURCHASED' && !orders.isSettled(order));
  const isCapturable = ({ state }: Order) =>
    state === 'AUTHORISED' || state === 'PARTIALLY_CAPTURED';

  function present(order: Order, { protocol, host }: FastifyRequest) {
    const { reference, amount, state } = order;
    const paymentUrl = `${protocol}://${host}${http.prefix}/${reference}/payments/1`;
    const link = (name: string, path: string) => ({ [name]: { href: paymentUrl + path } });
    const entries = (list: { state: string; fils: number }[] | undefined) =>
      list?.map((entry) => ({ state: entry.state, amount: { ...amount, value: entry.fils } }));
    const payment = {
      state,
      amount,
      paymentMethod: order.card && { name: order.card.scheme, pan: order.card.maskedPan },
      savedCard: order.purchasedAt || state === 'AUTHORISED' ? order.card : undefined,
      _links: {
        ...link('self', ''),
        ...(state === 'STARTED' && link('payment:saved-card', '/saved-card')),
        ...(isReversible(order) && link('cnp:cancel', '/cancel')),
        ...(isCapturable(order) && link('cnp:capture', '/captures')),
        ...(refunds.isLinked && refunds.allows(order, 1) && link('cnp:refund', '/refund')),
      },
      _embedded: { 'cnp:refund': entries(order.refunds), 'cnp:capture': entries(order.captures) },
    };
    return {
      reference,
      action: order.action,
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
      const { action, amount, language, merchantOrderReference, merchantAttributes } = request.body;
      const { redirectUrl, cancelUrl } = merchantAttributes;
      const order = await orders.save({
        reference: randomUUID(),
        state: 'STARTED',
        action,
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
  http.put('/:reference/payments/1/cancel', transition('REVERSED', 'notReversible', isReversible));

  http.post<{ Params: { reference: string }; Body: Pick<Static<typeof NewOrder>, 'amount'> }>(
    '/:reference/payments/1/captures',
    { schema: { body: Type.Pick(NewOrder, ['amount']) } },
    async (request, reply) => {
      const order = orders.get(request.params.reference);
      if (!order || !isCapturable(order)) return refuse(reply, 409, 'invalidPaymentState');
      const fils = request.body.amount.value;
      const leftFils = order.amount.value - takenFils(order) - fils;
      if (leftFils < 0) return refuse(reply, 422, 'invalidAmount');
      const answer = orders.captures.nextAnswer;
      if (answer !== 'fail') orders.captures.nextAnswer = 'approve';
      if (answer === 'lostRequest') return refuse(reply, 504, 'gatewayTimeout');
      const captured = await orders.save({
        ...order,
        captures: [
          ...(order.captures ?? []),
          { state: answer === 'fail' ? 'FAILED' : 'SUCCESS', fils },
        ],
        ...(answer !== 'fail' && {
          state: leftFils > 0 ? 'PARTIALLY_CAPTURED' : 'CAPTURED',
          purchasedAt: clock.now().toISOString(),
        }),
      });
      if (answer === 'lostReply') return refuse(reply, 504, 'gatewayTimeout');
      return reply.code(201).send(present(captured, request)._embedded.payment[0]);
    },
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
