import { texts } from '../../apps/mobile/src/features/payments/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { submitForm } from '../support/pages.ts';
import { expect, test } from './support/fixtures.ts';

const orderStates = (city) => city.standIns.acquirer.orders.all().map(({ state }) => state);

test.beforeEach(async ({ app, city }) =>
  app.enter((await newDriver(city)).key, '/parking/start?zone=Z214'),
);

test(
  'a declined payment says that nothing was charged, and can be retried',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    const [t, amount] = [app.t(texts), app.format.money(400)];
    await app.answerPopup(app.button(t.payAmount(amount)), 'decline');
    await expect(app.text(t.failures.declined.hint)).toBeVisible();

    await app.answerPopup(app.button(t.payAgain(amount)), 'pay');
    await expect(app.role('timer')).toBeVisible();
    expect(orderStates(city)).toEqual(['FAILED', 'PURCHASED']);
  },
);

test('a double tap opens one order', async ({ app, city, context }) => {
  await expect(app.button('Pay AED 4.00')).toBeEnabled();
  await app
    .button('Pay AED 4.00')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(app.text('Not covered yet')).toBeVisible();
  await expect.poll(() => context.pages().length).toBe(2);
  expect(orderStates(city)).toEqual(['STARTED']);
});

test('a slow bank shows "Not covered yet" with no countdown, then the full time', async ({
  app,
  city,
}) => {
  await app.answerPopup(app.button('Pay AED 4.00'), 'leave');
  await city.clock.advance(61 / 60);
  await expect(app.text('do not pay again')).toBeVisible();
  await expect(app.text('Not covered yet')).toBeVisible();
  await expect(app.role('img', 'Zone Z214')).toBeVisible();
  await expect(app.role('img', 'Dubai plate D 12345')).toBeVisible();
  await expect(app.role('timer')).toBeHidden();
  await app.inspect('payment-waiting');

  await app.answerPopup(app.button('Resume payment'), 'late');
  await app.button('Back').click();
  await expect(app.button(/Not covered yet/)).toBeVisible();
  await app.inspect('home-waiting');
  await city.clock.advance(5);
  await expect(app.role('timer')).toHaveText(/^0:59:\d\d$/);
});

test('a payment cancelled too late is refunded, and Home says so', async ({ app, city }) => {
  await app.answerPopup(app.button('Pay AED 4.00'), 'late');
  await app.button('Cancel payment').click();
  await expect(app.text('Payment cancelled')).toBeVisible();
  await city.clock.advance(2);
  await expect(app.text('Your money was returned')).toBeVisible();

  await app.open();
  await expect(app.text(/^Returned 7 Jan 2030, 09:0\d$/)).toBeVisible();
  await expect(app.text('AED 4.00')).toBeVisible();
  await app.inspect('home-refunded');
  await app.button(/Your money was returned/).click();
  await app.inspect('payment-refunded');
  await app.button('Got it').click();
  await expect(app.text('No parking is running')).toBeVisible();
  await expect(app.text('Your money was returned')).toBeHidden();
  expect(orderStates(city)).toEqual(['REVERSED']);
});

test('with the app closed on the bank’s page, reopening shows the session', async ({
  app,
  city,
  page,
}) => {
  const bank = await app.openPopup(app.button('Pay AED 4.00'));
  await bank.waitForURL(/acquirer/);
  await page.goto('about:blank');
  await submitForm(bank.url(), { choice: 'pay' });

  await app.open();
  await expect(app.role('timer')).toBeVisible();
  expect(orderStates(city)).toEqual(['PURCHASED']);
});
