import { pairs, sum } from 'd3-array';
import type { Books } from './books.ts';

/** Looks up the items that share a key. */
function indexBy<T>(items: T[], keyOf: (item: T) => unknown) {
  const groups = Map.groupBy(items, keyOf);
  return (key: unknown) => groups.get(key) ?? [];
}

const isKept = (charge) => charge.state === 'PURCHASED';

/** For each promise, the records that break it. */
export function findDifferences(books: Books) {
  const { transactions, sessions } = books;
  const chargesFor = indexBy(books.charges, (charge) => charge.merchantOrderReference);
  const keptFils = ({ id }) => sum(chargesFor(id).filter(isKept), ({ amount }) => amount.value);
  const withId = indexBy([...transactions, ...sessions], ({ id }) => id);
  const deliveriesFor = indexBy(books.deliveries, (id) => id);
  const timesDelivered = ({ id, product, delivered_id }) =>
    (product.startsWith('parking') ? withId(delivered_id) : deliveriesFor(id)).length;
  const paymentsFor = indexBy(transactions.filter(keptFils), (paid) => paid.delivered_id);
  const sessionsOf = indexBy(sessions, (session) => session.user_id);
  const loadsOn = indexBy(books.writtenLoads, (load) => load.number);
  const statusAtBank = (transaction) => {
    if (keptFils(transaction)) return 'paid';
    return chargesFor(transaction.id).length > 0 ? 'refunded' : 'failed';
  };

  return {
    'charged twice': transactions.filter(({ id }) => chargesFor(id).length > 1),
    'charged an amount that was not asked': books.charges.filter(
      (charge) => withId(charge.merchantOrderReference)[0]?.amount_fils !== charge.amount.value,
    ),
    'neither delivered nor refunded': transactions.filter((t) => keptFils(t) && !timesDelivered(t)),
    'delivered twice': transactions.filter((t) => timesDelivered(t) > 1),
    'delivered unpaid': transactions.filter((t) => timesDelivered(t) && !keptFils(t)),
    'in another state at the bank': transactions.filter((t) => t.status !== statusAtBank(t)),
    'sessions unlike their payments': sessions.filter(({ id, fee_fils, extensions }) => {
      const payments = paymentsFor(id);
      return payments.length !== 1 + extensions || sum(payments, keptFils) !== fee_fils;
    }),
    'vehicles with two sessions': [...Map.groupBy(sessions, (s) => s.vehicle_id).values()].filter(
      (stays) => pairs(stays).some(([first, next]) => next.starts_at < first.ends_at),
    ),
    'slots overbooked': books.slots.filter(({ bookings, lanes }) => bookings > lanes),
    'cards credited wrongly': books.chips.filter(
      ({ tagId, creditedFils }) => sum(loadsOn(tagId), (load) => load.amount_fils) !== creditedFils,
    ),
    'points that do not add up': books.points.filter(
      ({ id, points }) => sum(sessionsOf(id), (s) => Math.floor(s.fee_fils / 100)) !== points,
    ),
  };
}

export function countPurchases({ transactions, charges }: Books) {
  const byProduct = Object.groupBy(transactions, ({ product }) => `  ${product}`);
  return {
    purchases: transactions.length,
    ...Object.fromEntries(Object.entries(byProduct).map(([name, { length }]) => [name, length])),
    'charged and delivered': charges.filter(isKept).length,
    'charged and refunded': charges.filter((charge) => !isKept(charge)).length,
    'never charged': transactions.length - charges.length,
  };
}
