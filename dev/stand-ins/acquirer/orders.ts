import { randomUUID } from 'node:crypto';
import { addMs, dubaiDate, hasPassed, SECOND_MS, sum, type Locale } from '@city/domain';
import { request } from 'undici';
import type { StandInContext } from '../stand-in.ts';
import type { Card, SavedCardAnswer } from './cards.ts';

export const OUTLET = 'development-outlet';
export const LATE_ANSWER_SECONDS = 75;

export type Answer = 'approve' | 'decline' | 'late';

/** No tariff or recharge in the sample city comes to any of these. */
export const TEST_AMOUNTS: Record<number, Answer> = {
  9101: 'approve',
  9102: 'decline',
  9103: 'late',
};

export const CAPTURE_ANSWERS = {
  approve: 'Approve',
  lostReply: 'Approve the next, but lose the reply',
  lostRequest: 'Lose the next request',
  fail: 'Fail every one',
};
export type CaptureAnswer = keyof typeof CAPTURE_ANSWERS;

export interface Order {
  reference: string;
  merchantOrderReference: string;
  action: 'PURCHASE' | 'AUTH';
  amount: { currencyCode: string; value: number };
  language: Locale;
  redirectUrl: string;
  cancelUrl: string;
  state:
    | 'STARTED'
    | 'PENDING'
    | 'AWAIT_3DS'
    | 'AUTHORISED'
    | 'PARTIALLY_CAPTURED'
    | 'CAPTURED'
    | 'PURCHASED'
    | 'FAILED'
    | 'CANCELLED'
    | 'REVERSED'
    | 'PARTIALLY_REFUNDED'
    | 'REFUNDED';
  refunds?: { state: 'SUCCESS' | 'REQUESTED' | 'FAILED'; fils: number }[];
  captures?: { state: 'SUCCESS' | 'FAILED'; fils: number }[];
  card?: Card;
  answerDueAt?: string;
  purchasedAt?: string;
}

/** The page does not resume a challenge that a direct charge has met. */
export const awaitsPayer = ({ state }: Order) => state === 'STARTED';

/** What the card was charged, before any refund. */
export const takenFils = ({ action, amount, captures = [] }: Order) =>
  action === 'AUTH'
    ? sum(captures.filter(({ state }) => state === 'SUCCESS').map(({ fils }) => fils))
    : amount.value;

const EVENTS: Partial<Record<Order['state'], string>> = {
  PURCHASED: 'PURCHASED',
  AUTHORISED: 'AUTHORISED',
  PARTIALLY_CAPTURED: 'PARTIALLY_CAPTURED',
  CAPTURED: 'CAPTURED',
  FAILED: 'PURCHASE_DECLINED',
  CANCELLED: 'ORDER_CLOSED',
  REVERSED: 'PURCHASE_REVERSED',
  PARTIALLY_REFUNDED: 'PARTIALLY_REFUNDED',
  REFUNDED: 'REFUNDED',
};

/** The acquirer's own books. */
export function createOrders({ clock, store, apiUrl }: StandInContext) {
  const book = store.collection<Order>('acquirer-orders');
  const webhooks = { areSent: true };
  const savedCards = { nextAnswer: 'approve' as SavedCardAnswer };

  /** Sent once and never again, whatever becomes of it. */
  async function sendWebhook({ reference, state }: Order): Promise<void> {
    if (!webhooks.areSent || !EVENTS[state]) return;
    const reply = await request(`${apiUrl}/v1/payments/webhook`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        eventId: randomUUID(),
        eventName: EVENTS[state],
        outletId: OUTLET,
        order: { reference },
      }),
    });
    await reply.body.dump();
  }

  async function save(order: Order): Promise<Order> {
    await book.set(order.reference, order);
    sendWebhook(order).catch(() => {});
    return order;
  }

  const purchase = (order: Order) =>
    order.action === 'AUTH'
      ? save({ ...order, state: 'AUTHORISED' })
      : save({ ...order, state: 'PURCHASED', purchasedAt: clock.now().toISOString() });

  return {
    webhooks,
    savedCards,
    captures: { nextAnswer: 'approve' as CaptureAnswer },
    save,
    get: (reference: string) => book.get(reference),
    all: () => book.values(),

    /** Purchases settle at midnight in Dubai. */
    isSettled: ({ purchasedAt }: Order) =>
      purchasedAt !== undefined && dubaiDate(purchasedAt) < dubaiDate(clock.now()),

    /** An order allows one attempt. */
    async attempt(
      order: Order,
      answer = TEST_AMOUNTS[order.amount.value] ?? 'approve',
    ): Promise<Order> {
      if (!awaitsPayer(order)) return order;
      if (answer === 'approve') return purchase(order);
      if (answer === 'decline') return save({ ...order, state: 'FAILED' });
      const answerDueAt = addMs(clock.now(), LATE_ANSWER_SECONDS * SECOND_MS).toISOString();
      return save({ ...order, state: 'PENDING', answerDueAt });
    },

    async giveLateAnswers(): Promise<void> {
      const isDue = ({ state, answerDueAt }: Order) =>
        state === 'PENDING' && answerDueAt && hasPassed(answerDueAt, clock.now());
      await Promise.all(book.values().filter(isDue).map(purchase));
    },
  };
}

export type Orders = ReturnType<typeof createOrders>;
