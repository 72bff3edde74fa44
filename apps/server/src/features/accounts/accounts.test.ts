import { LOAD_DOUBT_HOURS } from '@city/domain';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  cityForFile,
  isListedAsDifference,
  linkToll,
  newNumber,
  newRider,
  raceAtUserLock,
  returnInPortal,
  runAdmin,
  signIn,
} from '../../../../../test/support/index.ts';
import { isRefundOffered, signInAsStaff } from '../../../../../test/support/staff.ts';
import { connectTollOperator } from '../../integrations/operators/index.ts';

const city = await cityForFile();
const { availability, fareCardIssuer, tollOperator } = city.standIns;
const codeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
const linkCard = (user, tagId) => user.call('POST /v1/accounts/fare-card', { body: { tagId } });
const tryPin = (user, number, pin) =>
  codeOf(user.call('POST /v1/accounts/toll', { body: { number, pin } }));
const quote = (user, order) => user.call('POST /v1/quotes', { body: { order } });

describe('linking', () => {
  test('a tag ID is taken as people type it, and one card is linked at a time', async () => {
    const user = await signIn(city);
    expect(await codeOf(linkCard(user, '12345'))).toBe('invalidTagId');
    expect(await codeOf(linkCard(user, '0123450000'))).toBe('fareCardRefused');
    const card = await linkCard(user, ' ٠١٢ 345-6789');
    expect(card).toMatchObject({ number: '0123456789', balanceFils: 1000 });
    expect(await linkCard(user, '0123456789')).toEqual(card);
    expect(await codeOf(linkCard(user, newNumber(10)))).toBe('accountAlreadyLinked');
  });

  test('five wrong PINs close the door for six hours, even when sent at once', async () => {
    const [user, number] = [await signIn(city), newNumber(8)];
    const codes = await Promise.all(Array.from({ length: 9 }, () => tryPin(user, number, '0000')));
    expect(codes.filter((code) => code === 'wrongTollDetails')).toHaveLength(5);
    expect(await tryPin(user, number, '4821')).toBe('tooManyAttempts');
    await city.pass(6 * 60);
    expect(await tryPin(user, number, '٤٨٢١')).toBe('ok');
  });

  test('an outage costs no attempt, and a right PIN wins none back', async () => {
    const user = await signIn(city);
    for (let guess = 0; guess < 4; guess++) await tryPin(user, newNumber(8), '0000');
    availability.set('toll', 'down');
    expect(await tryPin(user, newNumber(8), '0000')).toBe('serviceUnavailable');
    availability.reset();
    await linkToll(user);
    expect(await tryPin(user, newNumber(8), '0000')).toBe('wrongTollDetails');
    expect(await tryPin(user, newNumber(8), '0000')).toBe('tooManyAttempts');
  });

  test('guesses at one account are limited across users', async () => {
    const number = newNumber(8);
    for (let users = 0; users < 6; users++) {
      const user = await signIn(city);
      for (let guess = 0; guess < 5; guess++) await tryPin(user, number, '0000');
    }
    expect(await tryPin(await signIn(city), number, '0000')).toBe('tooManyAttempts');
  });

  test('the PIN is in no table', async () => {
    await linkToll(await signIn(city), '55667788');
    const { rows } =
      await sql`select schema_to_xml('public', true, false, '')::text as dump`.execute(city.db);
    expect(rows[0].dump).toContain('>55667788<');
    expect(rows[0].dump).not.toMatch(/[>":]4821[<"]/);
  });

  test('another user’s account and load are not found', async () => {
    const [owner, stranger] = [await newRider(city), await newRider(city)];
    const { id } = await owner.buy(owner.recharge(5000));
    const tries = [
      quote(stranger, owner.recharge(5000)),
      stranger.loadStatus({ id }),
      stranger.call('POST /v1/loads/:id/send', { params: { id } }),
      stranger.call('DELETE /v1/accounts/:id', { params: { id: owner.account.id } }),
    ];
    expect(await Promise.all(tries.map(codeOf))).toEqual(Array(4).fill('notFound'));
  });
});

test('in an outage the last balance stays, with its time, and Home does not wait', async () => {
  const rider = await newRider(city);
  await linkToll(rider);
  await fareCardIssuer.balances.add(rider.account.number, -300);
  await city.pass(10);
  availability.set('fare-card', 'down');
  await rider.call('POST /v1/accounts/refresh');
  availability.set('fare-card', 'silent');
  const fresh = { isStale: false, balanceReadAt: city.clock.now().toISOString() };
  expect((await rider.call('GET /v1/dashboard')).accounts).toMatchObject([
    { ...rider.account, isStale: true },
    fresh,
  ]);

  availability.reset();
  await rider.call('POST /v1/accounts/refresh');
  expect((await rider.call('GET /v1/accounts')).accounts[0]).toMatchObject({
    ...fresh,
    balanceFils: 700,
  });
});

describe('amounts', () => {
  test('run from 20 to 500 in steps of 10', async () => {
    const rider = await newRider(city);
    for (const order of [rider.recharge(0), await linkToll(rider)]) {
      const codeFor = (amountFils) => codeOf(quote(rider, { ...order, amountFils }));
      for (const fils of [2000, 3000, 50_000]) expect(await codeFor(fils)).toBe('ok');
      for (const fils of [0, 1000, 5500, 5001, 51_000])
        expect(await codeFor(fils)).toBe('invalidRechargeAmount');
    }
  });

  test('the cap counts paid loads, and open payments until they lapse', async () => {
    const rider = await newRider(city);
    await rider.buy(rider.recharge(50_000));
    await rider.order(rider.recharge(40_000));
    await expect(quote(rider, rider.recharge(10_000))).rejects.toMatchObject({
      code: 'balanceCapReached',
      params: { capFils: 100_000, availableFils: 9000 },
    });
    await city.clock.advance(15);
    expect((await quote(rider, rider.recharge(49_000))).amountFils).toBe(49_000);
  });

  test('two people who share a card cannot both take its last room', async () => {
    const first = await newRider(city);
    const second = await newRider(city, first.account.number);
    const begin = (rider) => () =>
      codeOf(
        rider.call('POST /v1/purchases', {
          body: {
            order: rider.recharge(50_000),
            amountFils: 50_000,
            idempotencyKey: crypto.randomUUID(),
            returnUrl: 'citytransport://return',
          },
        }),
      );
    const outcomes = await raceAtUserLock(city, first.account.number, [
      begin(first),
      begin(second),
    ]);
    expect(new Set(outcomes.map(({ value }) => value))).toEqual(
      new Set(['balanceCapReached', 'ok']),
    );
  });
});

describe('a top-up by number', () => {
  test('waits until the operator confirms, and can be neither refunded nor unlinked meanwhile', async () => {
    const rider = await newRider(city);
    const purchase = await rider.buy(rider.recharge(5000, 'number'));
    await city.pass(0);
    expect((await rider.call('GET /v1/accounts')).openLoads).toMatchObject([{ id: purchase.id }]);
    expect(await rider.balanceFils()).toBe(1000);
    expect(await codeOf(rider.unlink())).toBe('loadPending');
    expect(await isRefundOffered(city, purchase.receiptRef)).toBe(false);
    await expect(runAdmin(city, 'refund', purchase.receiptRef)).rejects.toThrow(
      'cannot be refunded',
    );

    await city.pass(2);
    expect([await rider.loadStatus(purchase), await rider.balanceFils()]).toEqual(['loaded', 6000]);
    await rider.unlink();
    expect(await rider.call('GET /v1/accounts')).toEqual({ accounts: [], openLoads: [] });
  });

  test('arrives once after an outage', async () => {
    const [user, number] = [await signIn(city), newNumber(8)];
    const order = await linkToll(user, number);
    availability.set('toll', 'down');
    await user.buy(order);
    await city.pass(1);
    expect((await user.call('GET /v1/accounts')).openLoads).toHaveLength(1);
    availability.reset();
    await city.pass(1);
    await city.pass(30);
    expect(await user.call('GET /v1/accounts')).toMatchObject({
      accounts: [{ balanceFils: 9000 }],
      openLoads: [],
    });
    expect(tollOperator.balances.of(number)).toBe(9000);
  });

  test('is refunded when the operator refuses it', async () => {
    const user = await signIn(city);
    const purchase = await user.buy(await linkToll(user, '12349999'));
    await city.pass(0);
    await city.pass(0);
    expect(await user.reread(purchase)).toMatchObject({
      status: 'refunded',
      refundReason: 'undeliverable',
    });
    expect(await user.call('GET /v1/accounts')).toMatchObject({
      accounts: [{ balanceFils: 4000 }],
      openLoads: [],
    });
  });
});

describe('a top-up that has gone unanswered for a day', () => {
  async function unansweredTopUp() {
    const [user, number] = [await signIn(city), newNumber(8)];
    const order = await linkToll(user, number);
    availability.set('toll', 'down');
    const purchase = await user.buy(order);
    await city.pass(0);
    await city.clock.advance(LOAD_DOUBT_HOURS * 60);
    availability.reset();
    const staff = await signInAsStaff(city, 'administrator');
    return {
      userId: user.profile.id,
      purchase,
      arrive: () => connectTollOperator(city.settings).topUp({ ...purchase, number }),
      refund: () =>
        codeOf(
          staff.call('POST /v1/staff/loads/:id/settle', {
            params: { id: purchase.id },
            body: { hasArrived: false, reason: 'Salik has no record of it' },
          }),
        ),
      outcome: async () => {
        await city.pass(10);
        expect((await user.call('GET /v1/accounts')).openLoads).toEqual([]);
        return [(await user.reread(purchase)).status, tollOperator.balances.of(number)];
      },
    };
  }
  const [REFUNDED, LOADED] = [
    ['refunded', 4000],
    ['paid', 9000],
  ];

  test('is refunded or loaded, never both, when the staff and the retry meet', async () => {
    const { userId, refund, outcome } = await unansweredTopUp();
    await raceAtUserLock(city, userId, [refund, () => city.pass(0)]);
    expect([REFUNDED, LOADED]).toContainEqual(await outcome());
  });

  test('is refunded only once the operator has voided it, and then cannot arrive', async () => {
    const { refund, arrive, outcome } = await unansweredTopUp();
    availability.set('toll', 'down');
    expect(await refund()).toBe('serviceUnavailable');
    availability.reset();
    expect(await refund()).toBe('ok');
    await arrive();
    expect(await outcome()).toEqual(REFUNDED);
  });

  test('is not refunded if it arrived and only the answer was lost', async () => {
    const { refund, arrive, outcome } = await unansweredTopUp();
    await arrive();
    expect(await refund()).toBe('notRefundable');
    expect(await outcome()).toEqual(LOADED);
  });

  test('is not sent again after a refund in the acquirer’s portal', async () => {
    const { purchase, outcome } = await unansweredTopUp();
    await returnInPortal(city, purchase);
    expect(await isListedAsDifference(city, purchase)).toBe(true);
    expect(await outcome()).toEqual(REFUNDED);
    expect(await isListedAsDifference(city, purchase)).toBe(false);
  });
});
