import { defineTexts, formats } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { accepting, sendPage } from '../page.ts';
import { LATE_ANSWER_SECONDS, type Order, type Orders } from './orders.ts';

const texts = defineTexts({
  en: {
    title: 'Bank stand-in',
    card: 'Test card: Visa ending in 4242',
    closed: 'This order has had its one attempt, or was cancelled.',
    choices: {
      pay: 'Pay',
      decline: 'Decline',
      late: `Approve after ${LATE_ANSWER_SECONDS} seconds`,
      leave: 'Back to the app',
    },
  },
  ar: {
    title: 'بديل البنك',
    card: 'بطاقة تجريبية: فيزا تنتهي بـ 4242',
    closed: 'استُخدمت المحاولة الوحيدة لهذا الطلب، أو تم إلغاؤه.',
    choices: {
      pay: 'ادفع',
      decline: 'رفض',
      late: `الموافقة بعد ${LATE_ANSWER_SECONDS} ثانية`,
      leave: 'العودة إلى التطبيق',
    },
  },
});

type Choice = keyof typeof texts.en.choices;

interface PayPage {
  Params: { reference: string };
  Body: { choice: Choice };
}

function content({ language, amount, state }: Order): string {
  const t = texts[language];
  const isOpen = state === 'STARTED';
  const offered: Choice[] = isOpen ? ['pay', 'decline', 'late', 'leave'] : ['leave'];
  const buttons = offered.map(
    (choice, index) =>
      html`<button name="choice" value="${choice}" class="${index === 0 ? 'main' : ''}">
        ${t.choices[choice]}
      </button>`,
  );
  return html`<section>
    <h2>${formats[language].money(amount.value)}</h2>
    <p>${isOpen ? t.card : t.closed}</p>
    <form method="post" class="stack">!${buttons}</form>
  </section>`;
}

export function registerPayPage(http: FastifyInstance, orders: Orders): void {
  http.get<PayPage>('/pay/:reference', ({ params }, reply) => {
    const order = orders.get(params.reference);
    if (!order) return reply.callNotFound();
    return sendPage(reply, texts[order.language].title, content(order), order.language);
  });

  http.post<PayPage>(
    '/pay/:reference',
    accepting('choice', texts.en.choices),
    async ({ params, body: { choice } }, reply) => {
      const order = orders.get(params.reference);
      if (!order) return reply.callNotFound();
      if (choice !== 'leave') await orders.attempt(order, choice === 'pay' ? undefined : choice);
      return reply.redirect(
        `${choice === 'leave' ? order.cancelUrl : order.redirectUrl}?ref=${order.reference}`,
        303,
      );
    },
  );
}
