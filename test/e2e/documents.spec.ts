import { readFile } from 'node:fs/promises';
import { PURCHASE_STANDINGS, TRANSACTION_KIND_NAMES } from '@city/domain';
import { texts } from '../../apps/mobile/src/features/documents/texts.ts';
import { texts as history } from '../../apps/mobile/src/features/history/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { linkToll } from '../support/account-holders.ts';
import { newDriver } from '../support/drivers.ts';
import { PAST_ACCESS_TOKEN_MINUTES } from '../support/users.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const asOf = (app: App) =>
  app
    .role('alert')
    .filter({ hasText: new RegExp(app.t(commonTexts).offlineAsOf('.?09:\\d\\d.?')) });

const payButton = (app: App) => app.payButton(400);

const storedFiles = (app: App) => app.storedKeys('city-transport-files', 'files');

/** Every document has a navy band across its top. */
async function expectDrawnPage(app: App) {
  await app.button(app.t(texts).showPdf).click();
  const colour = () =>
    app.page
      .locator('canvas[role=img]:visible')
      .evaluate((canvas) => [
        ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height * 0.06, 1, 1).data,
      ]);
  await expect.poll(colour).toEqual([11, 60, 111, 255]);
}

async function downloadBy(app: App, label: string) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.button(label).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('offline documents: after a reload with no connection, history and a licence never opened are there @bilingual', async ({
    app,
    city,
    context,
    page,
  }) => {
    const t = app.t(texts);
    await app.enter((await newDriver(city, 'driver')).key, '/parking/start?zone=Z214&minutes=60');
    await app.answerPopup(payButton(app), 'pay');
    await expect(app.button(/R-\d+/)).toBeVisible();
    await expect.poll(() => storedFiles(app)).toMatch(/Driving-licence.*Receipt-/);
    for (const copy of ['zones/', 'tariffs/', 'history/', 'dashboard/'])
      await expect.poll(() => app.storedKeys()).toContain(copy);
    await page.evaluate(() => navigator.serviceWorker.ready);

    await context.setOffline(true);
    await city.clock.advance(PAST_ACCESS_TOKEN_MINUTES);
    await page.reload();
    await expect(asOf(app)).toBeVisible();
    await app.button(app.t(commonTexts).back).click();
    await expect(app.text(app.format.time('2030-01-07T10:00+04:00'))).toBeVisible();
    await app.inspect('offline-home');

    await app.role('tab').nth(1).click();
    await app.role('searchbox').fill('214');
    await expect(app.button(/Z214/)).toBeVisible();
    await app.role('searchbox').clear();
    await app.inspect('offline-map');

    await app.role('tab', t.title).click();
    await expect(asOf(app)).toBeVisible();
    await app.inspect('offline-documents');
    await app.button(new RegExp(app.t({ en: 'Driving licence', ar: 'رخصة القيادة' }))).click();
    await expect(asOf(app)).toBeVisible();
    await app.inspect('offline-licence');
    await expectDrawnPage(app);
    expect(await downloadBy(app, t.share)).toEqual({
      name: 'Driving-licence.pdf',
      content: expect.stringMatching(/^%PDF/),
    });

    await app.button(app.t(commonTexts).back).click();
    await app.button(new RegExp(app.t(history).title)).click();
    await expect(app.button(/Z214/)).toContainText(app.format.money(400));
    await expect(asOf(app)).toBeVisible();
    await app.inspect('offline-history');
    await app.button(app.t(history).allTypes).click();
    await app.role('radio', app.t(TRANSACTION_KIND_NAMES.toll)).click();
    await expect(app.text(app.t(history).noneFilteredHint)).toBeVisible();

    await context.setOffline(false);
    await expect(asOf(app)).toBeHidden();
  });
});

test('history is filtered, exported, and leads to each receipt @bilingual', async ({
  app,
  city,
}) => {
  const t = app.t(history);
  const driver = await newDriver(city);
  await driver.buy(driver.parking(30), 'decline');
  const { receiptRef } = await driver.buy(driver.parking(90));
  await driver.buy(await linkToll(driver));
  await app.enter(driver.key, '/history');
  await expect(app.text(app.format.money(5600))).toBeVisible();
  await expect(app.text(app.t(PURCHASE_STANDINGS.failed.name))).toBeVisible();

  await app.button(t.allMonths).click();
  await app.role('radio', app.format.month('2030-01')).click();
  await app.button(t.allTypes).click();
  await app.role('radio', app.t(TRANSACTION_KIND_NAMES.parking)).click();
  await expect(app.text(app.format.money(5000))).toBeHidden();
  await app.button(t.export).click();
  await app.inspect('history-export');
  expect(await downloadBy(app, t.formats.csv.title)).toEqual({
    name: 'City-Transport-2030-01-parking.csv',
    content: expect.stringContaining(receiptRef),
  });

  await app.button(/6\.00/).click();
  await expect(app.button(app.t(texts).share)).toBeVisible();
  await expect(app.text(receiptRef)).toBeVisible();
  await expectDrawnPage(app);

  await app.page.goBack();
  await app.text(app.t(PURCHASE_STANDINGS.failed.name)).click();
  await expect(app.button(app.t(payments).changeOrder)).toBeVisible();
});

test('a connection that carries nothing stops payments, until it recovers', async ({
  app,
  city,
  page,
}) => {
  await app.enter((await newDriver(city)).key, '/parking/start?zone=Z214&minutes=30');
  await expect(app.button('Pay AED 2.00')).toBeEnabled();

  let isDead = true;
  await page.route(/\/(v1|health)/, (route) => (isDead ? undefined : route.continue()));
  await app.role('radio', '1 h').click();
  await expect(app.role('alert')).toHaveText(payments.en.needsConnection);
  await expect(app.button('Pay')).toBeDisabled();
  await app.inspect('offline-pay');
  isDead = false;
  await expect(payButton(app)).toBeEnabled();

  await app.button('Simulator').click();
  await app.button('Go offline').click();
  await expect(app.button('Pay')).toBeDisabled();
  await app.button('Go online').click();
  await expect(payButton(app)).toBeEnabled();
});

test('signing out removes every saved answer and PDF', async ({ app }) => {
  await app.enter('driver');
  await app.role('tab', 'Documents').click();
  await expect(app.button(/Driving licence/)).toBeVisible();
  await app.role('tab', 'Home').click();
  await app.button('Profile').click();
  await expect.poll(() => storedFiles(app)).toContain('Driving-licence.pdf');
  await app.button('Sign out').click();
  await app.role('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => storedFiles(app)).toBe('');
  await expect.poll(() => app.storedKeys()).not.toContain('user/');
});

test('a hotel’s sign-in page is never kept as a PDF, and a copy that cannot be read is replaced', async ({
  app,
  page,
}) => {
  const portal = { contentType: 'application/pdf', body: '<html>Welcome to our Wi-Fi</html>' };
  await page.route('**/pdf', (route) => route.fulfill(portal));
  await app.enter('driver', '/documents/licence/current');
  await app.button(texts.en.showPdf).click();
  await expect(app.text(commonTexts.en.notLoaded)).toBeVisible();
  expect(await storedFiles(app)).toBe('');

  await page.unroute('**/pdf');
  await app.button('Try again').click();
  await app.button(texts.en.showText).click();
  await expectDrawnPage(app);

  const place = (await storedFiles(app))
    .split(' ')
    .find((key) => key.includes('licence'))
    .split(',');
  await page.evaluate(
    (key) =>
      new Promise((resolve) => {
        indexedDB.open('city-transport-files').addEventListener('success', ({ target }) => {
          const writing = target.result.transaction('files', 'readwrite');
          writing.objectStore('files').put('<html>', key);
          writing.addEventListener('complete', () => resolve(null));
        });
      }),
    place,
  );
  await page.reload();
  await expectDrawnPage(app);
});
