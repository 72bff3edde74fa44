import { sum } from '@city/domain';
import { takenFils, type Order, type Orders } from './orders.ts';

export const REFUND_ANSWERS = {
  approve: 'Approve',
  requested: 'Accept, and approve when next asked',
  fail: 'Fail',
  lostReply: 'Approve, but lose the reply',
  lostRequest: 'Lose the request',
};
export type RefundAnswer = keyof typeof REFUND_ANSWERS;

type Entries = NonNullable<Order['refunds']>;

const totalOf = (entries: Entries, ...states: Entries[number]['state'][]) =>
  sum(entries.filter(({ state }) => states.includes(state)).map(({ fils }) => fils));

export function createRefunds(orders: Orders) {
  function saveEntries(order: Order, refunds: Entries) {
    const returnedFils = totalOf(refunds, 'SUCCESS');
    const state = returnedFils === takenFils(order) ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
    return orders.save({ ...order, refunds, ...(returnedFils > 0 && { state }) });
  }

  return {
    nextAnswer: 'approve' as RefundAnswer,
    /** The real service does not always give a refund's address. */
    isLinked: true,

    allows: (order: Order, fils: number) =>
      ['PURCHASED', 'CAPTURED', 'PARTIALLY_CAPTURED', 'PARTIALLY_REFUNDED'].includes(order.state) &&
      orders.isSettled(order) &&
      fils > 0 &&
      fils + totalOf(order.refunds ?? [], 'SUCCESS', 'REQUESTED') <= takenFils(order),

    add: (order: Order, fils: number, state: Entries[number]['state'] = 'SUCCESS') =>
      saveEntries(order, [...(order.refunds ?? []), { state, fils }]),

    async approveRequested({ refunds = [], ...order }: Order): Promise<void> {
      if (totalOf(refunds, 'REQUESTED') === 0) return;
      await saveEntries(
        order,
        refunds.map(({ state, fils }) => ({ state: state === 'FAILED' ? state : 'SUCCESS', fils })),
      );
    },
  };
}

export type Refunds = ReturnType<typeof createRefunds>;
