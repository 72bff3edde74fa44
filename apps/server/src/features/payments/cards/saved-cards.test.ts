import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../../../../../dev/stand-ins/acquirer/cards.ts';
import { returningDriver } from '../../../../../../test/support/drivers.ts';
import {
  chargesFor,
  cityForFile,
  followRedirect,
  newDriver,
  raceAtUserLock,
  RETURN_URL,
} from '../../../../../../test/support/index.ts';
import { submitForm } from '../../../../../../test/support/pages.ts';

const city = await cityForFile();
const cardsOf = (driver) => driver.call('GET /v1/saved-cards');
const remove = (driver, id: string) =>
  driver.call('DELETE /v1/saved-cards/:id', { params: { id } });

async function parkWithAnswer(answer: string) {
  const driver = await returningDriver(city);
  await submitForm(`${city.standIns.url}/control/acquirer/saved-card`, { answer });
  return { driver, purchase: await driver.order(driver.parking(60), driver.card) };
}

test('a card is saved only on request, and only when it paid', async () => {
  const driver = await newDriver(city);
  await driver.pay(await driver.order(driver.parking(30), { save: true }), 'decline');
  await driver.park(30);
  expect(await cardsOf(driver)).toEqual([]);
});

test('a card is kept once, encrypted, and the last one used comes first', async () => {
  const driver = await returningDriver(city);
  for (const choice of ['pay', 'otherCard']) {
    await driver.pay(await driver.order(driver.parking(30), { save: true }), choice);
    await city.pass(30);
  }
  expect(await cardsOf(driver)).toMatchObject([
    { scheme: 'MASTERCARD', lastDigits: '4444', expiryMonth: '2039-12' },
    { scheme: 'VISA', lastDigits: '4242' },
  ]);
  await driver.order(driver.parking(30), driver.card);
  expect((await cardsOf(driver))[0].scheme).toBe('VISA');

  const rows = await city.db.selectFrom('saved_cards').selectAll().execute();
  expect(rows.flatMap(Object.values).join()).not.toContain(TEST_CARDS.visa.cardToken);
});

test('a saved card pays without the page, once, however the request is repeated', async () => {
  const driver = await returningDriver(city);
  const body = {
    idempotencyKey: randomUUID(),
    order: driver.parking(60),
    amountFils: 400,
    returnUrl: RETURN_URL,
  };
  const tap = (card: object = driver.card) =>
    driver.call('POST /v1/purchases', { body: { ...body, card } });
  const outcomes = await raceAtUserLock(city, driver.profile.id, [tap, tap, tap]);

  const purchase = await tap({ save: false });
  expect(purchase.stage).toBe('delivered');
  for (const outcome of outcomes)
    expect(outcome.value).toMatchObject({ id: purchase.id, payUrl: null });
  expect(chargesFor(city, purchase)).toHaveLength(1);
  expect((await driver.session(purchase.deliveredId)).status).toBe('active');
});

test('when the bank asks for 3-D Secure, the payment finishes on the page', async () => {
  const { driver, purchase } = await parkWithAnswer('challenge');
  expect(purchase.stage).toBe('waiting');
  expect(chargesFor(city, purchase)).toEqual([]);
  expect((await driver.pay(purchase)).stage).toBe('delivered');
  expect(chargesFor(city, purchase)).toHaveLength(1);
});

test('a charge whose reply is lost is found out, not sent again', async () => {
  const { purchase } = await parkWithAnswer('lostReply');
  expect(purchase.stage).toBe('delivered');
  expect(chargesFor(city, purchase)).toHaveLength(1);
});

test.each([
  ['decline', 'declined'],
  ['lostRequest', 'bankUnavailable'],
])('after "%s" nothing is charged or held', async (answer, failureReason) => {
  const { driver, purchase } = await parkWithAnswer(answer);
  expect(purchase).toMatchObject({ stage: 'failed', failureReason });
  expect(chargesFor(city, purchase)).toEqual([]);
  expect((await driver.order(driver.parking(60), driver.card)).stage).toBe('delivered');
});

test.each([
  ['opening the order', { gateway_ref: null, pay_url: null }],
  ['charging the card', { pay_url: null }],
])('a server that died before %s holds the vehicle for only a minute', async (_, asLeft) => {
  const driver = await returningDriver(city);
  const purchase = await driver.order(driver.parking(60));
  await city.db.updateTable('transactions').set(asLeft).where('id', '=', purchase.id).execute();
  await city.pass(0.5);
  expect((await driver.reread(purchase)).stage).toBe('waiting');

  await city.pass(0.5);
  expect(await driver.reread(purchase)).toMatchObject({ failureReason: 'bankUnavailable' });
  expect(chargesFor(city, purchase)).toEqual([]);
  expect((await driver.order(driver.parking(60), driver.card)).stage).toBe('delivered');
});

test('a removed card, or another user’s, is not charged: the page asks for one', async () => {
  const [owner, stranger] = [await returningDriver(city), await newDriver(city)];
  const onThePage = { stage: 'waiting', payUrl: expect.any(String) };
  await expect(remove(stranger, owner.card.savedId)).rejects.toMatchObject({ status: 404 });
  expect(await stranger.order(stranger.parking(30), owner.card)).toMatchObject(onThePage);
  await remove(owner, owner.card.savedId);
  expect(await owner.order(owner.parking(30), owner.card)).toMatchObject(onThePage);
});

test('a repeated confirmation does not bring a removed card back', async () => {
  const driver = await newDriver(city);
  const { id } = await driver.pay(await driver.order(driver.parking(30), { save: true }));
  await remove(driver, (await cardsOf(driver))[0].id);
  await followRedirect(`${city.apiUrl}/v1/purchases/${id}/return`);
  expect(await cardsOf(driver)).toEqual([]);
});
