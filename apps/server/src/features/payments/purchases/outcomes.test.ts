import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { returningDriver } from '../../../../../../test/support/drivers.ts';
import {
  chargesFor,
  cityForFile,
  extension,
  linkToll,
  newDriver,
  raceAtUserLock,
  RETURN_URL,
  runAdmin,
} from '../../../../../../test/support/index.ts';

const city = await cityForFile();

const requestFor = (driver, idempotencyKey = randomUUID()) => ({
  body: {
    idempotencyKey,
    order: driver.parking(60),
    amountFils: 400,
    card: driver.card,
    returnUrl: RETURN_URL,
  },
});
const outcomeOf = async ({ call }, { body: { idempotencyKey } }) =>
  (await call('POST /v1/purchases/outcome', { body: { idempotencyKey } })).purchase;
const titles = async ({ call }) =>
  (await call('GET /v1/notifications')).notifications.map(({ text }) => text.en.title);
const failedOnHome = async ({ call }) =>
  (await call('GET /v1/dashboard')).failedPurchases.map(({ id }) => id);

test('a key gives its purchase to its own buyer, and asking buys nothing', async () => {
  const [driver, stranger] = [await returningDriver(city), await returningDriver(city)];
  const request = requestFor(driver);
  expect(await outcomeOf(stranger, request)).toBeNull();
  const purchase = await driver.call('POST /v1/purchases', request);

  expect(await outcomeOf(driver, request)).toEqual(purchase);
  expect(await outcomeOf(stranger, request)).toBeNull();
  expect(await driver.call('POST /v1/purchases', request)).toEqual(purchase);
  expect(chargesFor(city, purchase)).toHaveLength(1);
});

test('a request that arrives after "nothing was charged" is refused, however late', async () => {
  const driver = await returningDriver(city);
  const request = requestFor(driver);
  expect(await outcomeOf(driver, request)).toBeNull();
  await city.pass(2 * 24 * 60);

  await expect(driver.call('POST /v1/purchases', request)).rejects.toMatchObject({
    code: 'idempotencyKeyClosed',
  });
  expect(await outcomeOf(driver, request)).toBeNull();
  expect(await driver.sessions()).toHaveLength(1);
});

test('when a request and the question about it race, the answer is true', async () => {
  const driver = await returningDriver(city);
  const request = requestFor(driver);
  const [bought, asked] = await raceAtUserLock(city, driver.profile.id, [
    () => driver.call('POST /v1/purchases', request),
    () => outcomeOf(driver, request),
  ]);
  expect(asked.status).toBe('fulfilled');
  expect(asked.value?.id).toBe(bought.value?.id);
  expect(await driver.sessions()).toHaveLength(asked.value ? 2 : 1);
});

test('a decline is announced once, and leaves Home when it is seen or tried again', async () => {
  const driver = await newDriver(city);
  const declined = await driver.buy(driver.parking(60), 'decline');
  await city.pass(1);
  expect(await titles(driver)).toEqual(['You are not covered']);
  expect(await failedOnHome(driver)).toEqual([declined.id]);

  const session = await driver.park(60);
  expect(await failedOnHome(driver)).toEqual([]);
  expect(await driver.reread(declined)).toMatchObject({ isSuperseded: true });

  await city.pass(1);
  const { id } = await driver.buy(extension(session, 30), 'decline');
  expect((await titles(driver))[0]).toBe('Your parking was not extended');
  expect(await failedOnHome(driver)).toEqual([id]);
  await driver.call('POST /v1/purchases/:id/acknowledge', { params: { id } });
  expect(await failedOnHome(driver)).toEqual([]);
});

test('the buyer’s own cancellation is not announced', async () => {
  const driver = await newDriver(city);
  await driver.call('POST /v1/purchases/:id/cancel', {
    params: await driver.order(driver.parking(60)),
  });
  await city.pass(20);
  expect([await titles(driver), await failedOnHome(driver)]).toEqual([[], []]);
});

test('removing a card ends its payment at 3-D Secure, and the open page takes nothing', async () => {
  const driver = await returningDriver(city);
  city.standIns.acquirer.orders.savedCards.nextAnswer = 'challenge';
  const purchase = await driver.order(driver.parking(60), driver.card);
  await driver.call('DELETE /v1/saved-cards/:id', { params: { id: driver.card.savedId } });
  expect(await driver.reread(purchase)).toMatchObject({ stage: 'failed', payUrl: null });

  await driver.pay(purchase);
  expect(chargesFor(city, purchase)).toEqual([]);
});

test('Home’s revision moves with each step of a payment, and not otherwise', async () => {
  const driver = await newDriver(city);
  const revisions = [];
  const note = async () =>
    revisions.push((await driver.call('GET /v1/dashboard')).paymentsRevision);
  await note();
  const begun = await driver.order(driver.parking(60));
  await note();
  const { receiptRef } = await driver.pay(begun);
  await note();
  await driver.buy(await linkToll(driver));
  await note();
  await runAdmin(city, 'refund', receiptRef);
  await note();
  await city.pass(1);
  await note();
  await note();
  expect(new Set(revisions).size).toBe(6);
});
