import { expect, test } from 'vitest';
import { returnLinksOf, statusOf } from './n-genius-orders.ts';

const orderWith = (payment) => ({
  amount: { currencyCode: 'AED', value: 600 },
  _embedded: { payment: [payment] },
});

test.each([
  ['CAPTURED', 'paid'],
  ['AUTHORISED', 'pending'],
  ['PARTIALLY_CAPTURED', 'pending'],
  ['A_STATE_NOBODY_LISTED', 'pending'],
  ['DECLINED', 'declined'],
  ['REVERSED', 'returned'],
])('%s counts as %s', (state, expected) => {
  expect(statusOf(orderWith({ state })).state).toBe(expected);
});

test('the refund link is found on the capture too', () => {
  const capture = { _links: { 'cnp:refund': { href: 'https://bank.example/refund' } } };
  const order = orderWith({ state: 'CAPTURED', _embedded: { 'cnp:capture': [capture] } });
  expect(returnLinksOf(order).refundUrl).toBe('https://bank.example/refund');
});
