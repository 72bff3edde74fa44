import { describe, expect, test } from 'vitest';
import {
  chargesFor,
  cityForFile,
  createApiClient,
  extension,
  newDriver,
  runAdmin,
} from '../../../../../../test/support/index.ts';

const city = await cityForFile();
const { availability, acquirer } = city.standIns;
const cancel = (driver, { id }) => driver.call('POST /v1/purchases/:id/cancel', { params: { id } });
const openPurchases = async (driver) => (await driver.call('GET /v1/dashboard')).openPurchases;

describe('giving up', () => {
  test('cancelling closes the order, so that it can no longer be paid', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.order(driver.parking(30));
    expect(await cancel(driver, purchase)).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
    });
    await driver.pay(purchase);
    expect(chargesFor(city, purchase)).toEqual([]);
  });

  test('cancelling frees the vehicle at once even with the bank down, and ends on the bank’s word', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.order(driver.parking(30));
    availability.set('acquirer', 'down');
    expect(await cancel(driver, purchase)).toMatchObject({
      status: 'pending',
      stage: 'cancelling',
      payUrl: null,
    });
    expect(
      (await driver.call('POST /v1/quotes', { body: { order: driver.parking(30) } })).amountFils,
    ).toBe(200);

    availability.reset();
    await city.pass(0.1);
    expect((await driver.reread(purchase)).status).toBe('failed');
  });

  test('cancelling what is already paid changes nothing', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(30));
    expect(await cancel(driver, purchase)).toEqual(purchase);
  });

  test('after 15 minutes the hold lapses with no job run, and the next one outlives its clean-up', async () => {
    const driver = await newDriver(city);
    const abandoned = await driver.order(driver.parking(30));
    await city.clock.advance(15);
    const next = await driver.order(driver.parking(60));

    await city.pass(0);
    expect(await driver.reread(abandoned)).toMatchObject({
      status: 'failed',
      failureReason: 'cancelled',
    });
    await expect(driver.order(driver.parking(30))).rejects.toMatchObject({
      params: { purchaseId: next.id },
    });
  });

  test('a buyer is told once of a payment that lapsed, and not of one that they cancelled', async () => {
    const driver = await newDriver(city);
    await cancel(driver, await driver.order(driver.parking(30)));
    const abandoned = await driver.order(driver.parking(30));
    availability.set('acquirer', 'down');
    await city.pass(15);
    availability.reset();
    await city.pass(2);
    expect((await driver.call('GET /v1/notifications')).notifications).toMatchObject([
      {
        text: { en: { title: 'You are not covered' } },
        link: `/payments/${abandoned.id}`,
      },
    ]);
  });

  test('money that arrives after a cancellation goes back unasked, and the user is told', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(30), 'late');
    expect((await cancel(driver, purchase)).stage).toBe('cancelling');
    const session = await driver.park(60);

    await city.pass(2);
    expect(chargesFor(city, purchase)).toMatchObject([{ state: 'REVERSED' }]);
    expect(await driver.sessions()).toEqual([session]);
    expect(await openPurchases(driver)).toMatchObject([
      { id: purchase.id, stage: 'refunded', refundReason: 'tooLate' },
    ]);

    const sawOnlyFailure = { params: purchase, query: { isFailureOnly: true } };
    await driver.call('POST /v1/purchases/:id/acknowledge', sawOnlyFailure);
    expect(await openPurchases(driver)).toHaveLength(1);
    await driver.call('POST /v1/purchases/:id/acknowledge', { params: purchase });
    expect(await openPurchases(driver)).toEqual([]);
  });
});

describe('a granted refund', () => {
  test('says what it was for, and leaves Home by itself after 30 days', async () => {
    const driver = await newDriver(city);
    await runAdmin(city, 'refund', (await driver.buy(driver.parking(30))).receiptRef);
    await city.pass(0);
    const [{ text }] = (await driver.call('GET /v1/notifications')).notifications;
    expect(text.en.body).toMatch(/^Parking: the payment has gone back/);

    await city.clock.advance(30 * 24 * 60 - 1);
    expect(await openPurchases(driver)).toMatchObject([{ stage: 'refunded' }]);
    await city.clock.advance(1);
    expect(await openPurchases(driver)).toEqual([]);
  });

  test('withdraws the session, and is "refunded" only on the bank’s word', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(90));
    await runAdmin(city, 'refund', purchase.receiptRef!);
    await runAdmin(city, 'refund', purchase.receiptRef!.toLowerCase());
    expect(await driver.reread(purchase)).toMatchObject({ status: 'paid', stage: 'refunding' });
    expect(await driver.sessions()).toMatchObject([{ status: 'ended', feeFils: 0 }]);

    await city.pass(0);
    expect((await driver.reread(purchase)).status).toBe('refunded');
    expect(chargesFor(city, purchase)).toMatchObject([{ state: 'REVERSED' }]);
  });

  test('is tried again after the bank was down', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(90));
    await runAdmin(city, 'refund', purchase.receiptRef!);
    availability.set('acquirer', 'down');
    await city.pass(1);
    expect((await driver.reread(purchase)).stage).toBe('refunding');

    availability.reset();
    await city.pass(5);
    expect((await driver.reread(purchase)).stage).toBe('refunded');
  });

  test('of an extension takes back only that time', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(60);
    await runAdmin(city, 'refund', (await driver.buy(extension(session, 30))).receiptRef!);
    expect(await driver.sessions()).toEqual([session]);
  });

  test('is a refund, not a reversal, once midnight has settled the payment', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(30));
    await city.pass(1440);
    await runAdmin(city, 'refund', purchase.receiptRef!);
    await city.pass(0);
    expect(chargesFor(city, purchase)).toMatchObject([{ state: 'REFUNDED' }]);
  });

  test('made in the acquirer’s portal reaches us by webhook and withdraws the session', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(30));
    const order = await acquirer.orders.save({
      ...chargesFor(city, purchase)[0],
      state: 'REVERSED',
    });
    const announce = (eventName: string) =>
      createApiClient(city.apiUrl)('POST /v1/payments/webhook', { body: { eventName, order } });
    await announce('PURCHASED');
    expect((await driver.reread(purchase)).status).toBe('paid');
    await announce('PURCHASE_REVERSED');
    expect((await driver.reread(purchase)).status).toBe('refunded');
    expect(await driver.sessions()).toMatchObject([{ status: 'ended' }]);
  });
});
