import type { Route } from '@playwright/test';
import { texts } from '../../apps/mobile/src/features/payments/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { Order } from '../../packages/contract/src/products.ts';
import { returningDriver } from '../support/drivers.ts';
import { newApplicant } from '../support/permits.ts';
import { OFFERS } from '../support/products.ts';
import type { City } from '../support/start-city.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const PRODUCTS = Order.anyOf.map(({ properties }) => properties.product.const);

const charges = (city: City) =>
  city.standIns.acquirer.orders
    .all()
    .filter(({ purchasedAt, state }) => purchasedAt || state === 'AUTHORISED').length;

/** The connection dies with the next purchase on its way. Gives a way to deliver that request after all. */
async function cutNextPurchase({ page }: App, { arrives }: { arrives: boolean }) {
  const sent = Promise.withResolvers();
  await page.route(
    '**/v1/purchases',
    async (route) => {
      if (arrives) await route.fetch();
      await page.route(/\/(v1|health)/, (later) => later.abort());
      sent.resolve(route.request());
      await route.abort();
    },
    { times: 1 },
  );
  return async () => (await page.request.fetch(await sent.promise)).json();
}

for (const product of PRODUCTS) {
  const tag = product === 'parking' ? [] : ['@sweep'];
  test(
    `lost reply: ${product} is charged once, and its outcome is shown unasked`,
    { tag },
    async ({ app, city, page }) => {
      const pay = app.button(/^(Pay|Hold) AED/);
      const outcome = app.button(/Receipt R-|^Stop and pay/).first();
      const checking = app.button(texts.en.checking);
      const buyer = await newApplicant(city, 'driver');
      await buyer.pay(await buyer.order(buyer.parking(30), { save: true }));
      const form = await OFFERS[product](city, buyer);
      const before = charges(city);
      await app.enter(buyer.key, form);

      await test.step('the request is lost, and arrives late', async () => {
        const arrive = await cutNextPurchase(app, { arrives: false });
        await pay.click();
        await expect(app.text(/Do not pay again/)).toBeVisible();
        await page.unrouteAll();
        await expect(app.text(texts.en.notCharged)).toBeVisible();
        expect(await arrive()).toMatchObject({ code: 'idempotencyKeyClosed' });
        expect(charges(city)).toBe(before);
      });

      await test.step('the reply is lost, and the connection returns 16 minutes later', async () => {
        await cutNextPurchase(app, { arrives: true });
        await pay.click();
        await expect(app.text(/Do not pay again/)).toBeVisible();
        await expect(checking).toBeDisabled();
        await expect(pay).toBeHidden();
        await city.clock.advance(16);
        await page.unrouteAll();
        await expect(outcome).toBeVisible();
        expect(charges(city)).toBe(before + 1);
      });

      const again = await OFFERS[product](city, buyer);
      if (!again) return;
      await test.step('the next Pay is a new purchase', async () => {
        const soFar = charges(city);
        await app.open(again);
        await pay.click();
        await expect(outcome).toBeVisible();
        expect(charges(city)).toBe(soFar + 1);
      });
    },
  );
}

test('lost reply: checking outlasts another duration, History, Home and a restart @bilingual', async ({
  app,
  city,
  page,
}) => {
  const t = app.t(texts);
  const driver = await returningDriver(city);
  await app.enter(driver.key, '/parking/start?zone=Z214&minutes=60');
  await cutNextPurchase(app, { arrives: true });
  await app.payButton(400).click();
  await expect(app.text(t.checkingOfflineHint(app.format.money(400)))).toBeVisible();
  await app.role('radio', app.format.duration(120)).click();
  await expect(app.button(t.checking)).toBeDisabled();
  await app.inspect('checking-form');

  await app.open('/history');
  await expect(app.text(t.checking)).toBeVisible();
  await app.inspect('checking-history');

  await app.open();
  await expect(app.text(t.checking)).toBeVisible();
  await app.inspect('checking-home');
  await page.unrouteAll();
  await expect(app.text(t.paidHint(app.format.money(400)))).toBeVisible();
  await expect(app.role('timer')).toHaveText(/^0:5\d/);
  await app.inspect('checked-home');
  expect(charges(city)).toBe(2);

  await app.open();
  await expect(app.role('timer')).toBeVisible();
  await expect(app.text(t.paidHint(app.format.money(400)))).toBeHidden();
});

test('late reply: a refusal that comes after the form was left is told on Home @bilingual', async ({
  app,
  city,
  page,
}) => {
  const t = app.t(texts);
  const driver = await returningDriver(city);
  await app.enter(driver.key, '/parking/start?zone=Z214&minutes=60');
  const sent = Promise.withResolvers<Route>();
  await page.route('**/v1/purchases', sent.resolve, { times: 1 });
  await app.payButton(400).click();
  await app.button(app.t(commonTexts).back).click();
  await expect(app.text(t.checking)).toBeVisible();

  // As if the price had moved while the request was on its way.
  const route = await sent.promise;
  await route.continue({ postData: { ...route.request().postDataJSON(), amountFils: 300 } });
  await expect(app.text(t.refusedHint(app.format.money(400)))).toBeVisible();
  await app.inspect('refused-home');
  expect(charges(city)).toBe(1);

  await app.open('/parking/start?zone=Z214&minutes=60');
  await app.payButton(400).click();
  await expect(app.role('timer')).toBeVisible();
  expect(charges(city)).toBe(2);
});

test('a payment on another phone that held Pay back tells its outcome before Pay returns @bilingual', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const driver = await returningDriver(city);
  const { id } = await driver.park(30);
  const elsewhere = await driver.order({
    product: 'parkingExtension',
    sessionId: id,
    durationMinutes: 30,
  });
  await app.enter(driver.key, `/parking/sessions/${id}/extend`);
  await expect(app.button(t.seeOpenPayment)).toBeVisible();
  await app.page.waitForResponse('**/v1/dashboard');

  await driver.pay(elsewhere);
  await expect(app.payButton(200)).toBeVisible();
  await expect(app.button(new RegExp(`: ${t.paid}`))).toBeVisible();
  await app.inspect('earlier-payment');
});

test('lost reply: a proxy’s error page is no answer either', async ({ app, city, page }) => {
  await app.enter((await returningDriver(city)).key, '/parking/start?zone=Z214&minutes=60');
  await page.route('**/v1/purchases', (route) =>
    route.fetch().then(() => route.fulfill({ status: 504, body: '<h1>Gateway Time-out</h1>' })),
  );
  await app.payButton(400).click();
  await expect(app.text('You are covered')).toBeVisible();
  expect(charges(city)).toBe(2);
});

test('lost reply: the outcome outlasts a sign-out, and names its product on another’s form', async ({
  app,
  city,
  page,
}) => {
  const driver = await returningDriver(city);
  await app.enter(driver.key, await OFFERS.tollRecharge(city, driver));
  await cutNextPurchase(app, { arrives: true });
  await app.button(/^Pay AED/).click();
  await expect(app.text(/Do not pay again/)).toBeVisible();

  await app.open('/profile');
  await app.button('Sign out').click();
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => app.storedKeys()).not.toContain('unsent.');
  await page.unrouteAll();
  await app.enter(driver.key, '/parking/start?zone=Z214&minutes=60', { isNew: false });
  await expect(app.text('Salik recharge: Paid')).toBeVisible();
});

test('an extension that was confirmed as the signal went never reads as expired', async ({
  app,
  city,
  page,
}) => {
  const driver = await returningDriver(city);
  const link = `/parking/sessions/${(await driver.park(30)).id}`;
  await page.clock.install();
  await app.enter(driver.key, `${link}/extend`);
  await page.route('**/v1/purchases', async (route) => {
    const response = await route.fetch();
    await page.route(/\/(v1|health)/, (later) => later.abort());
    await route.fulfill({ response });
  });
  await app.button(/^Pay AED/).click();
  await expect(app.text(/went through/)).toBeVisible();

  await page.clock.fastForward('31:00');
  await app.open(link);
  await expect(app.text(/went through/)).toBeVisible();
  await expect(app.text('Parking expired')).toBeHidden();
});

test('lost reply: Home says once that the bank was down and the car is covered', async ({
  app,
  city,
  page,
}) => {
  await app.enter((await returningDriver(city)).key, '/parking/start?zone=Z214&minutes=60');
  city.standIns.availability.set('acquirer', 'down');
  await cutNextPurchase(app, { arrives: true });
  await app.payButton(400).click();
  await expect(app.text(/Do not pay again/)).toBeVisible();
  await app.open();
  await expect(app.text(texts.en.checking)).toBeVisible();
  await page.unrouteAll();
  await expect(app.text(texts.en.checking)).toBeHidden();
  await expect(app.text('at no charge')).toBeVisible();
  await expect(app.text('could not reach the bank')).toHaveCount(1);
});
