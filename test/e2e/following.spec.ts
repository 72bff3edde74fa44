import { PARKING_FAILURE_TITLES } from '@city/domain';
import { texts } from '../../apps/mobile/src/features/payments/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { linkToll, newNumber } from '../support/account-holders.ts';
import { runAdmin } from '../support/admin.ts';
import { newDriver } from '../support/drivers.ts';
import { submitForm } from '../support/pages.ts';
import { expect, test } from './support/fixtures.ts';
import { holdReply } from './support/hold-reply.ts';

test('a late approval reaches Accounts and the saved history, and shows on its account meanwhile', async ({
  app,
  city,
  context,
}) => {
  const driver = await newDriver(city);
  await linkToll(driver);
  await app.enter(driver.key, '/accounts');
  await app.button('Recharge').click();
  await app.answerPopup(app.payButton(5000), 'late');
  await app.button('Back').click();
  await expect(app.role('heading', 'Accounts')).toBeVisible();
  await expect(app.button(/Not recharged yet/)).toBeVisible();
  await app.inspect('accounts-open-payment');

  await city.clock.advance(2);
  await expect(app.text('AED 90.00')).toBeVisible();
  await expect(app.text('Not recharged yet')).toBeHidden();
  await context.setOffline(true);
  await app.button(/^History/).click();
  await expect(app.button(/Salik recharge/)).not.toContainText('Pending');
});

test('a refund takes its points off every screen', async ({ app, city }) => {
  const driver = await newDriver(city);
  await driver.call('POST /v1/accounts/fare-card', { body: { tagId: newNumber(10) } });
  const { receiptRef } = await driver.buy(driver.parking(90));
  await app.enter(driver.key, '/accounts');
  await expect(app.text('6 points')).toBeVisible();

  // Home's read from before the refund is still on its way when Accounts opens.
  const home = await holdReply(app.page, '**/v1/dashboard');
  await app.role('tab', 'Services').click();
  await home.answered;
  await runAdmin(city, 'refund', receiptRef);
  await app.role('tab', 'Accounts').click();
  await expect(app.text('6 points')).toBeVisible();
  home.deliver();
  await expect(app.text('0 points')).toBeVisible();
});

test('with the bank silent, the user stays where they went', async ({ app, city, page }) => {
  const driver = await newDriver(city, 'driver');
  await driver.pay(await driver.order(await linkToll(driver), { save: true }));
  await app.enter(driver.key, '/parking/start?zone=Z214');
  city.standIns.availability.set('acquirer', 'silent');
  const answered = page.waitForResponse('**/v1/purchases');
  await app.payButton(400).click();
  await app.button('Back').click();
  await expect(app.text(texts.en.checking)).toBeVisible();
  await app.role('tab', 'Services').click();
  await app.button(/^Renew licence/).click();
  await answered;
  await expect(app.text(/You are covered until/)).toBeVisible();
  await expect(page).toHaveURL(/\/licence$/);
  await app.inspect('outcome-elsewhere');
});

test('a decline while the app is closed is on Home until it has been seen @bilingual', async ({
  app,
  city,
  page,
}) => {
  const notCovered = new RegExp(app.t(PARKING_FAILURE_TITLES.parking));
  await app.enter((await newDriver(city)).key, '/parking/start?zone=Z214');
  const bank = await app.openPopup(app.payButton(400));
  await bank.waitForURL(/acquirer/);
  await expect(app.button(app.t(texts).resume)).toBeVisible();
  await page.goto('about:blank');
  await submitForm(bank.url(), { choice: 'decline' });

  await app.open();
  await expect(app.button(notCovered)).toContainText(app.t(texts).failures.declined.hint);
  await app.inspect('home-declined');
  await app.button(notCovered).click();
  await expect(app.button(app.t(texts).changeOrder)).toBeVisible();
  await app.button(app.t(commonTexts).back).click();
  await expect(app.role('tablist')).toBeVisible();
  await expect(app.button(notCovered)).toBeHidden();
});

test('what a newer server knows and the app does not is passed over', async ({
  app,
  city,
  page,
}) => {
  const driver = await newDriver(city);
  await driver.order(await linkToll(driver));
  await page.route('**/v1/dashboard', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const [[purchase], [account]] = [json.openPurchases, json.accounts];
    json.openPurchases.push(
      { ...purchase, id: 'a', item: { product: 'ferry' } },
      { ...purchase, id: 'b', stage: 'held' },
    );
    json.accounts.push({ ...account, id: 'c', kind: 'bicycle' });
    json.permits.push({ id: 'd', type: 'student', status: 'active' });
    await route.fulfill({ response, json });
  });
  await app.enter(driver.key);
  await expect(app.button(/Not recharged yet/)).toHaveCount(1);
  await expect(app.text('AED 40.00')).toHaveCount(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a sign-out made offline is finished when the connection returns, after a restart too', async ({
  app,
  city,
  page,
}) => {
  const phones = () => city.db.selectFrom('registered_phones').select('token').execute();
  const driver = await newDriver(city);
  await app.enter(driver.key, `/parking/sessions/${(await driver.park(60)).id}`);
  await expect.poll(phones).toHaveLength(1);

  await app.open('/profile');
  await app.button('Sign out').click();
  await page.route(/\/(v1|health)/, (route) => route.abort());
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.button(/Sign in with/)).toBeVisible();
  await page.reload();
  await expect(app.button(/Sign in with/)).toBeVisible();
  expect(await phones()).toHaveLength(1);
  await page.unrouteAll();
  await expect.poll(phones).toEqual([]);
});
