import { beforeAll, expect, test } from 'vitest';
import { parts } from '../../apps/server/src/features.ts';
import { countPurchases, findDifferences } from './audit.ts';
import { runDrill } from './run-drill.ts';

let drill;
beforeAll(async () => void (drill = await runDrill(120, 1)), 300_000);

const brokenPromises = (books) =>
  Object.fromEntries(Object.entries(findDifferences(books)).filter(([, { length }]) => length > 0));

test('every dirham is accounted for after killed processes, cut connections and lost replies', () => {
  expect(brokenPromises(drill.books)).toEqual({});
  expect(new Set(drill.books.lines.map(({ product }) => product))).toEqual(
    new Set(Object.keys(parts.products)),
  );
  expect(drill.books.lines.length).toBeGreaterThan(drill.books.transactions.length);
  expect(countPurchases(drill.books)['refunded in part']).toBeGreaterThan(0);
  expect(Object.keys(drill.faults)).toHaveLength(9);
});

// Timing decides which records the drill makes first, so none of these may rely on their kind.
test.for([
  ['charged twice', ({ charges }) => charges.push(charges[0])],
  [
    'charged an amount that was not asked',
    ({ transactions }) => transactions.forEach((each) => each.amount_fils++),
  ],
  ['neither delivered nor refunded', ({ deliveries }) => deliveries.splice(0)],
  ['delivered twice', ({ deliveries }) => deliveries.push(...deliveries)],
  ['delivered unpaid', ({ charges }) => charges.splice(0)],
  ['in another state at the bank', ({ transactions }) => (transactions[0].status = 'pending')],
  ['refunds never made', ({ creditNotes }) => (creditNotes[0].credit_note_ref = null)],
  ['credit notes unlike the bank’s refunds', ({ creditNotes }) => creditNotes[0].amount_fils--],
  ['sessions unlike their payments', ({ sessions }) => sessions[0].extensions++],
  ['vehicles with two sessions', ({ sessions }) => sessions.push(...sessions)],
  ['wrong fines left standing', ({ wrongFines }) => wrongFines.push({ status: 'unpaid' })],
  ['slots overbooked', ({ slots }) => slots.push({ bookings: 3, lanes: 2 })],
  ['cards credited wrongly', ({ chips }) => chips[0].creditedFils++],
  [
    'points that do not add up',
    ({ creditedRewards, points }) => creditedRewards.push({ user_id: points[0].id, points: 1 }),
  ],
  ['points that do not add up', ({ points }) => points[0].points++],
])('the audit notices: %s', ([name, tamper]) => {
  const books = structuredClone(drill.books);
  tamper(books);
  expect(Object.keys(brokenPromises(books))).toContain(name);
});
