import { randomUUID } from 'node:crypto';
import { addMinutes } from '@city/domain';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import {
  chargesFor,
  cityForFile,
  createApiClient,
  followRedirect,
  newDriver,
  raceAtUserLock,
  RETURN_URL,
} from '../../../../../../test/support/index.ts';
import { submitForm } from '../../../../../../test/support/pages.ts';

const city = await cityForFile();
const { availability, acquirer } = city.standIns;
const referenceOf = (purchase) => purchase.payUrl.split('/').at(-1);
const sendWebhook = (purchase) =>
  createApiClient(city.apiUrl)('POST /v1/payments/webhook', {
    body: { eventName: 'PURCHASED', order: { reference: referenceOf(purchase) } },
  });
const requestFor = (driver, changes = {}) => ({
  body: {
    idempotencyKey: randomUUID(),
    order: driver.parking(90),
    amountFils: 600,
    returnUrl: RETURN_URL,
    ...changes,
  },
});

describe('beginning a purchase', () => {
  test('a double tap gives one purchase, one pay page and one charge', async () => {
    const driver = await newDriver(city);
    const request = requestFor(driver);
    const tap = () => driver.call('POST /v1/purchases', request);
    const [first, second] = (await raceAtUserLock(city, driver.profile.id, [tap, tap])).map(
      (outcome) => outcome.value,
    );
    expect(second).toEqual(first);

    await driver.pay(first);
    await driver.pay(second);
    expect(await tap()).toMatchObject({ id: first.id, status: 'paid', payUrl: null });
    expect(chargesFor(city, first)).toHaveLength(1);
    expect(await driver.sessions()).toHaveLength(1);
  });

  test('a key cannot be used for another order', async () => {
    const driver = await newDriver(city);
    const { body } = requestFor(driver);
    await driver.call('POST /v1/purchases', { body });
    const other = { body: { ...body, order: driver.parking(90, 'Z118') } };
    await expect(driver.call('POST /v1/purchases', other)).rejects.toMatchObject({
      code: 'idempotencyKeyReused',
    });
  });

  test('an amount other than the price is refused with the price, and holds nothing', async () => {
    const driver = await newDriver(city);
    await expect(
      driver.call('POST /v1/purchases', requestFor(driver, { amountFils: 450 })),
    ).rejects.toMatchObject({ code: 'priceChanged', params: { amountFils: 600 } });
    expect((await driver.call('GET /v1/dashboard')).openPurchases).toEqual([]);
  });

  test('the pay page returns only to the app’s own addresses', async () => {
    const driver = await newDriver(city);
    const elsewhere = requestFor(driver, { returnUrl: 'https://elsewhere.example/return.html' });
    await expect(driver.call('POST /v1/purchases', elsewhere)).rejects.toMatchObject({
      code: 'returnUrlNotAllowed',
    });

    const purchase = await driver.order(driver.parking(30));
    expect(await followRedirect(await submitForm(purchase.payUrl!, { choice: 'pay' }))).toBe(
      `${RETURN_URL}?purchase=${purchase.id}`,
    );
  });

  test('with the bank down it fails at once, and can be retried', async () => {
    const driver = await newDriver(city);
    availability.set('acquirer', 'down');
    expect(await driver.order(driver.parking(30))).toMatchObject({
      status: 'failed',
      failureReason: 'bankUnavailable',
    });
    availability.reset();
    expect((await driver.park(30)).status).toBe('active');
  });

  test('a replay opens the order that a crash left unopened', async () => {
    const driver = await newDriver(city);
    const request = requestFor(driver);
    const { id } = await driver.call('POST /v1/purchases', request);
    await city.db
      .updateTable('transactions')
      .set({ gateway_ref: null, pay_url: null })
      .where('id', '=', id)
      .execute();
    expect(await driver.pay(await driver.call('POST /v1/purchases', request))).toMatchObject({
      id,
      stage: 'delivered',
    });
  });
});

describe('settling', () => {
  test('a decline leaves a failed transaction and nothing else, and a retry works', async () => {
    const driver = await newDriver(city);
    expect(await driver.buy(driver.parking(90), 'decline')).toMatchObject({
      status: 'failed',
      failureReason: 'declined',
      receiptRef: null,
      deliveredId: null,
    });
    expect(await driver.sessions()).toEqual([]);
    expect((await driver.park(90)).status).toBe('active');
  });

  test('a webhook or a return proves nothing by itself', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.order(driver.parking(30));
    await sendWebhook(purchase);
    expect(await driver.pay(purchase, 'leave')).toEqual(purchase);
    expect((await driver.call('GET /v1/dashboard')).openPurchases).toEqual([purchase]);
  });

  test.each([
    ['webhook', sendWebhook],
    ['poller', () => city.pass(0.1)],
  ])(
    'with the app killed on the bank’s page, the %s alone starts the session',
    async (_, notice) => {
      const driver = await newDriver(city);
      const purchase = await driver.order(driver.parking(30));
      await submitForm(purchase.payUrl!, { choice: 'pay' });
      await notice(purchase);
      expect(await driver.call('GET /v1/dashboard')).toMatchObject({
        activeSessions: [{ feeFils: 200 }],
        openPurchases: [],
      });
    },
  );

  test('after a handler crashes, webhook and poller together deliver once', async () => {
    const driver = await newDriver(city);
    await driver.call('POST /v1/accounts/fare-card', { body: { tagId: '0123456789' } });
    const purchase = await driver.order(driver.parking(30));
    await sql`alter sequence receipt_numbers rename to broken`.execute(city.db);
    expect((await driver.pay(purchase)).status).toBe('pending');
    expect(await driver.sessions()).toEqual([]);
    await sql`alter sequence broken rename to receipt_numbers`.execute(city.db);

    await raceAtUserLock(city, driver.profile.id, [
      () => sendWebhook(purchase),
      () => city.pass(0.1),
    ]);
    expect(await driver.sessions()).toHaveLength(1);
    expect(await driver.reread(purchase)).toMatchObject({
      stage: 'delivered',
      receiptRef: expect.stringMatching(/^R-\d{8}$/),
    });
    expect(await driver.call('GET /v1/rewards')).toMatchObject({
      points: 2,
      entries: [{ points: 2 }],
    });
    expect((await driver.call('GET /v1/history')).entries).toHaveLength(1);
  });

  test('a late confirmation stays pending past 60 s, and the full time runs from it', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(90), 'late');
    await city.pass(61 / 60);
    expect(await driver.reread(purchase)).toMatchObject({ status: 'pending', stage: 'waiting' });
    expect(await driver.sessions()).toEqual([]);

    await city.pass(0.5);
    expect(await driver.sessions()).toMatchObject([
      { endsAt: addMinutes(city.clock.now(), 90).toISOString() },
    ]);
  });

  test.each([{ value: 599 }, { currencyCode: 'USD' }])(
    'a payment with %j buys nothing and goes back',
    async (change) => {
      const driver = await newDriver(city);
      const purchase = await driver.order(driver.parking(90));
      const order = acquirer.orders.get(referenceOf(purchase))!;
      await acquirer.orders.save({ ...order, amount: { ...order.amount, ...change } });
      await driver.pay(purchase);
      await city.pass(0);
      expect(await driver.reread(purchase)).toMatchObject({
        status: 'refunded',
        refundReason: 'wrongAmount',
      });
      expect(await driver.sessions()).toEqual([]);
    },
  );
});

test('another user’s purchase answers 404', async () => {
  const [owner, stranger] = [await newDriver(city), await newDriver(city)];
  const params = await owner.order(owner.parking(30));
  for (const route of [
    'GET /v1/purchases/:id',
    'POST /v1/purchases/:id/cancel',
    'POST /v1/purchases/:id/acknowledge',
  ] as const) {
    await expect(stranger.call(route, { params })).rejects.toMatchObject({ status: 404 });
  }
});
