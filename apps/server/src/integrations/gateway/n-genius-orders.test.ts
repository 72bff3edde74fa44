import { expect, test } from 'vitest';
import { returnLinksOf, statusOf } from './n-genius-orders.ts';

const orderWith = (payment) => ({
  amount: { currencyCode: 'AED', value: 600 },
  _embedded: { payment: [payment] },
});

test.each([
  ['CAPTURED', 'paid'],
  ['AUTHORISED', 'authorised'],
  ['PARTIALLY_CAPTURED', 'pending'],
  ['A_STATE_NOBODY_LISTED', 'pending'],
  ['DECLINED', 'declined'],
  ['AWAIT_3DS', 'challenged'],
])('%s counts as %s', (state, expected) => {
  expect(statusOf('order', orderWith({ state })).state).toBe(expected);
});

test('only refunds that succeeded count as returned, wherever they are listed', () => {
  const states = ['SUCCESS', 'REQUESTED', 'FAILED', 'DECLINED', 'REJECTED', 'CANCELLED', 'SUCCESS'];
  const listed = { 'cnp:refund': states.map((state) => ({ state, amount: { value: 100 } })) };
  const returned = (payment) => statusOf('order', orderWith(payment)).returnedFils;

  expect(returned({ state: 'PARTIALLY_REFUNDED', _embedded: listed })).toBe(200);
  expect(
    returned({ state: 'CAPTURED', _embedded: { 'cnp:capture': [{ _embedded: listed }] } }),
  ).toBe(200);
  expect(returned({ state: 'REVERSED' })).toBe(600);
});

test.each([
  [{ 'cnp:refund': { href: '/given' }, self: { href: '/capture' } }, '/given'],
  [{ self: { href: '/capture' } }, '/capture/refund'],
  [{}, '/payment/refund'],
])('with the capture’s links %j, a refund goes to %s', (_links, expected) => {
  const payment = { state: 'CAPTURED', _links: { self: { href: '/payment' } } };
  expect(
    returnLinksOf(orderWith({ ...payment, _embedded: { 'cnp:capture': [{ _links }] } })).refundUrl,
  ).toBe(expected);
});

test.each([
  ['AUTHORISED', ['FAILED', 'VOIDED'], { state: 'authorised', amountFils: 600 }],
  ['PARTIALLY_CAPTURED', ['FAILED', 'SUCCESS'], { state: 'paid', amountFils: 100 }],
  ['PARTIALLY_CAPTURED', ['SUCCESS', 'SUCCESS'], { state: 'paid', amountFils: 200 }],
  ['CAPTURED', ['A_STATE_NOBODY_LISTED'], { state: 'pending' }],
  ['REVERSED', [], { state: 'cancelled', returnedFils: 0 }],
])('an authorisation that is %s, with the captures %j, is %j', (state, states, expected) => {
  const captures = states.map((each) => ({ state: each, amount: { value: 100 } }));
  const order = orderWith({ state, _embedded: { 'cnp:capture': captures } });
  expect(statusOf('order', { ...order, action: 'AUTH' })).toMatchObject(expected);
});
