import { formats } from '@city/domain';
import { html } from 'ghtml';
import { accepting, choices, table } from '../page.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { SAVED_CARD_ANSWERS } from './cards.ts';
import { API_KEY, registerMerchantAccess } from './merchant-access.ts';
import { registerOrderApi } from './order-api.ts';
import { CAPTURE_ANSWERS, createOrders, OUTLET, TEST_AMOUNTS, type Orders } from './orders.ts';
import { registerPayPage } from './pay-page.ts';
import { createRefunds, REFUND_ANSWERS, type Refunds } from './refunds.ts';

const WEBHOOK_CHOICES = { sent: 'Send webhooks', dropped: 'Drop webhooks' };
const ORDERS_SHOWN = 15;

function panel(orders: Orders, refunds: Refunds): string {
  const { money } = formats.en;
  const testAmounts = Object.entries(TEST_AMOUNTS).map(
    ([fils, answer]) => `${money(Number(fils))}: ${answer}`,
  );
  const rows = orders
    .all()
    .slice(-ORDERS_SHOWN)
    .reverse()
    .map((order) => [order.merchantOrderReference, money(order.amount.value), order.state]);
  return [
    choices(
      '/control/acquirer/webhooks',
      'webhooks',
      WEBHOOK_CHOICES,
      orders.webhooks.areSent ? 'sent' : 'dropped',
    ),
    html`<p>
      The pay page lets you choose the answer. Its Pay button approves, or follows these test
      amounts. ${testAmounts.join('; ')}.
    </p>`,
    '<p>The next charge of a saved card:</p>',
    choices(
      '/control/acquirer/saved-card',
      'answer',
      SAVED_CARD_ANSWERS,
      orders.savedCards.nextAnswer,
    ),
    '<p>The next refund of a settled payment:</p>',
    choices('/control/acquirer/refund', 'answer', REFUND_ANSWERS, refunds.nextAnswer),
    '<p>Captures of held amounts:</p>',
    choices('/control/acquirer/capture', 'answer', CAPTURE_ANSWERS, orders.captures.nextAnswer),
    table(['Transaction', 'Amount', 'State'], rows),
  ].join('');
}

/** Speaks N-Genius Online's protocol. */
export function createAcquirer(
  context: StandInContext,
): StandIn & { orders: Orders; refunds: Refunds } {
  const orders = createOrders(context);
  const refunds = createRefunds(orders);
  return {
    orders,
    refunds,
    title: 'Card acquirer',
    path: 'acquirer',
    environment: (url) => ({ NGENIUS_URL: url, NGENIUS_OUTLET: OUTLET, NGENIUS_API_KEY: API_KEY }),
    panel: () => panel(orders, refunds),

    routes(http) {
      const requireToken = registerMerchantAccess(http, context.clock);
      http.register(
        async (scope) =>
          registerOrderApi(scope.addHook('onRequest', requireToken), orders, refunds, context),
        {
          prefix: `/transactions/outlets/${OUTLET}/orders`,
        },
      );
      registerPayPage(http, orders);

      const timer = setInterval(() => void orders.giveLateAnswers(), 250);
      http.addHook('onClose', async () => clearInterval(timer));
    },

    controls(http) {
      const offer = <Answer extends string>(
        path: string,
        answers: Record<Answer, string>,
        setting: { nextAnswer: Answer },
      ) =>
        http.post<{ Body: { answer: string } }>(
          path,
          accepting('answer', answers),
          ({ body }, reply) => {
            setting.nextAnswer = body.answer as Answer;
            return reply.redirect('/', 303);
          },
        );
      offer('/saved-card', SAVED_CARD_ANSWERS, orders.savedCards);
      offer('/refund', REFUND_ANSWERS, refunds);
      offer('/capture', CAPTURE_ANSWERS, orders.captures);
      http.post<{ Body: { webhooks: string } }>(
        '/webhooks',
        accepting('webhooks', WEBHOOK_CHOICES),
        ({ body }, reply) => {
          orders.webhooks.areSent = body.webhooks === 'sent';
          return reply.redirect('/', 303);
        },
      );
    },
  };
}
