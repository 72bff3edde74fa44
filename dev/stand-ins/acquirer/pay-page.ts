import { defineTexts, formats } from '@city/domain';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { accepting, sendPage } from '../page.ts';
import { TEST_CARDS } from './cards.ts';
import { awaitsPayer, LATE_ANSWER_SECONDS, type Order, type Orders } from './orders.ts';

const texts = defineTexts({
  en: {
    title: 'Bank stand-in',
    card: 'Test card: Visa ending in 4242',
    challenge: '3-D Secure: confirm this payment with your saved card.',
    closed: 'This order has had its one attempt, or was cancelled.',
    choices: {
      pay: 'Pay',
      otherCard: 'Pay with Mastercard 4444',
      decline: 'Decline',
      late: `Approve after ${LATE_ANSWER_SECONDS} seconds`,
      leave: 'Back to the app',
    },
  },
  ar: {
    title: 'بديل البنك',
    card: 'بطاقة تجريبية: فيزا تنتهي بـ 4242',
    challenge: 'التحقق الآمن: أكّد هذه الدفعة ببطاقتك المحفوظة.',
    closed: 'استُخدمت المحاولة الوحيدة لهذا الطلب، أو تم إلغاؤه.',
    choices: {
      pay: 'ادفع',
      otherCard: 'ادفع بماستركارد 4444',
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

const STEPS = {
  card: ['pay', 'otherCard', 'decline', 'late', 'leave'],
  challenge: ['pay', 'decline', 'leave'],
  closed: ['leave'],
} satisfies Record<string, Choice[]>;

function stepOf(order: Order): keyof typeof STEPS {
  if (!awaitsPayer(order)) return 'closed';
  return order.card ? 'challenge' : 'card';
}

function content(order: Order): string {
  const { language, amount } = order;
  const t = texts[language];
  const step = stepOf(order);
  const buttons = STEPS[step].map(
    (choice, index) =>
      html`<button name="choice" value="${choice}" class="${index === 0 ? 'main' : ''}">
        ${t.choices[choice]}
      </button>`,
  );
  return html`<section>
    <h2>${formats[language].money(amount.value)}</h2>
    <p>${t[step]}</p>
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
      const card = order.card ?? TEST_CARDS[choice === 'otherCard' ? 'mastercard' : 'visa'];
      const answer = choice === 'decline' || choice === 'late' ? choice : undefined;
      if (choice !== 'leave') await orders.attempt({ ...order, card }, answer);
      return reply.redirect(
        `${choice === 'leave' ? order.cancelUrl : order.redirectUrl}?ref=${order.reference}`,
        303,
      );
    },
  );
}
