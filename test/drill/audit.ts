import { pairs, sum } from 'd3-array';
import { takenFils } from '../../dev/stand-ins/acquirer/orders.ts';
import type { Books } from './books.ts';

/** Looks up the items that share a key. */
function indexBy<T>(items: T[], keyOf: (item: T) => unknown) {
  const groups = Map.groupBy(items, keyOf);
  return (key: unknown) => groups.get(key) ?? [];
}

const returnedFils = ({ state, amount, refunds }) =>
  state === 'REVERSED'
    ? amount.value
    : sum(
        (refunds ?? []).filter((refund) => refund.state === 'SUCCESS'),
        ({ fils }) => fils,
      );
const isKept = (charge) => returnedFils(charge) < takenFils(charge);
const amountOf = (row) => row.amount_fils;

/** For each promise, the records that break it. */
export function findDifferences(books: Books) {
  const { transactions, lines, creditNotes, sessions } = books;
  const chargesFor = indexBy(books.charges, (charge) => charge.merchantOrderReference);
  const notesFor = indexBy(creditNotes, (note) => note.transaction_id);
  const notesOn = indexBy(creditNotes, (note) => note.line_id);
  const isPaid = (line) =>
    chargesFor(line.transaction_id).some(isKept) &&
    sum(notesOn(line.id), amountOf) < line.amount_fils;
  const withId = indexBy([...transactions, ...sessions], ({ id }) => id);
  const deliveriesFor = indexBy(books.deliveries, (id) => id);
  const timesDelivered = ({ id, product, delivered_id }) =>
    (/parking/i.test(product) ? withId(delivered_id) : deliveriesFor(id)).length;
  const paymentsFor = indexBy(lines.filter(isPaid), (paid) => paid.delivered_id);
  const sessionsOf = indexBy(sessions, (session) => session.user_id);
  const rewardsOf = indexBy(books.creditedRewards, (reward) => reward.user_id);
  const loadsOn = indexBy(books.writtenLoads, (load) => load.number);
  const statusAtBank = (transaction) => {
    if (chargesFor(transaction.id).some(isKept)) return 'paid';
    return chargesFor(transaction.id).length > 0 ? 'refunded' : 'failed';
  };

  return {
    'charged twice': transactions.filter(
      ({ id }) => chargesFor(id).length > 1 || chargesFor(id)[0]?.captures?.length > 1,
    ),
    'charged an amount that was not asked': books.charges.filter(
      (charge) => withId(charge.merchantOrderReference)[0]?.amount_fils !== takenFils(charge),
    ),
    'holds neither charged nor released': books.openHolds,
    'neither delivered nor refunded': lines.filter((line) => isPaid(line) && !timesDelivered(line)),
    'delivered twice': lines.filter((line) => timesDelivered(line) > 1),
    'delivered unpaid': lines.filter((line) => timesDelivered(line) && !isPaid(line)),
    'refunds never made': creditNotes.filter((note) => !note.credit_note_ref),
    'credit notes unlike the bank’s refunds': transactions.filter(
      ({ id }) => sum(notesFor(id), amountOf) !== sum(chargesFor(id), returnedFils),
    ),
    'in another state at the bank': transactions.filter((t) => t.status !== statusAtBank(t)),
    'sessions unlike their payments': sessions.filter(({ id, fee_fils, extensions }) => {
      const payments = paymentsFor(id);
      const stays = payments.filter(({ product }) => product !== 'parkingCorrection');
      const corrections = payments
        .flatMap((line) => notesOn(line.id))
        .filter(({ reason }) => reason === 'corrected');
      return (
        stays.length !== 1 + extensions ||
        sum(payments, amountOf) - sum(corrections, amountOf) !== fee_fils
      );
    }),
    'vehicles with two sessions': [...Map.groupBy(sessions, (s) => s.vehicle_id).values()].filter(
      (stays) => pairs(stays).some(([first, next]) => next.starts_at < first.ends_at),
    ),
    'wrong fines left standing': books.wrongFines.filter(({ status }) => status !== 'cancelled'),
    'slots overbooked': books.slots.filter(({ bookings, lanes }) => bookings > lanes),
    'cards credited wrongly': books.chips.filter(
      ({ tagId, creditedFils }) => sum(loadsOn(tagId), (load) => load.amount_fils) !== creditedFils,
    ),
    'points that do not add up': books.points.filter(
      ({ id, points }) =>
        sum(sessionsOf(id), (s) => Math.floor(s.fee_fils / 100)) !==
        points + sum(rewardsOf(id), (reward) => reward.points),
    ),
  };
}

export function countPurchases({
  transactions,
  lines,
  creditNotes,
  charges,
  creditedRewards,
}: Books) {
  const byProduct = Object.groupBy(lines, ({ product }) => `  ${product}`);
  return {
    purchases: transactions.length,
    ...Object.fromEntries(Object.entries(byProduct).map(([name, { length }]) => [name, length])),
    'charged and delivered': charges.filter(isKept).length,
    'charged and refunded': charges.filter((charge) => !isKept(charge)).length,
    'refunded in part': charges.filter((charge) => isKept(charge) && returnedFils(charge)).length,
    'credit notes': creditNotes.length,
    'rewards credited': creditedRewards.length,
    'never charged': transactions.length - charges.length,
  };
}
