import { randomUUID } from 'node:crypto';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { newNumber } from '../support/account-holders.ts';
import { newDriver } from '../support/drivers.ts';
import { regularUser } from '../support/regular.ts';
import { KARAMA } from '../support/reports.ts';
import type { City } from '../support/start-city.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';
import { holdReply } from './support/hold-reply.ts';

/** Scrolls as a thumb would, until the words are on screen. */
async function scrollTo(app: App, words: string | RegExp) {
  await app.page.mouse.move(195, 600);
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(app.text(words)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30_000 });
}

/** Runs in the page. */
const isScrolledToEnd = () =>
  [...document.querySelectorAll('main *')].some(
    ({ scrollTop, clientHeight, scrollHeight }) =>
      scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1,
  );

/** Parks so many times: first for 2 hours in Z318, and then for 30 minutes in Z214. */
async function frequentDriver(city: City, times: number) {
  const driver = await newDriver(city);
  await driver.call('POST /v1/accounts/fare-card', { body: { tagId: newNumber(10) } });
  let purchase = await driver.pay(await driver.order(driver.parking(120, 'Z318'), { save: true }));
  const [{ id: savedId }] = await driver.call('GET /v1/saved-cards');
  for (let count = 1; count < times; count++) {
    await driver.call('POST /v1/parking/sessions/:id/end', {
      params: { id: purchase.deliveredId },
    });
    purchase = await driver.order(driver.parking(30), { savedId });
  }
  return driver;
}

test('long history: it pages to its end under each filter, and says offline when it is partial', async ({
  app,
  city,
  context,
  page,
}) => {
  await app.enter((await frequentDriver(city, 65)).key, '/history');
  await expect(app.text('AED 136.00')).toBeVisible();
  await context.setOffline(true);
  await expect(app.role('alert')).toContainText(commonTexts.en.partialList);
  await context.setOffline(false);
  await expect(app.role('alert')).toBeHidden();

  await scrollTo(app, /Z318/);
  for (const [menu, choice] of [
    ['All months', 'Jan 2030'],
    ['All types', 'Parking'],
  ]) {
    await app.button(menu).click();
    await app.role('radio', choice).click();
    await expect(app.text('AED 136.00')).toBeInViewport();
    await scrollTo(app, /Z318/);
  }
  await expect(page.waitForRequest('**/v1/history*', { timeout: 1500 })).rejects.toThrow();

  await context.setOffline(true);
  await expect(app.role('alert')).toBeVisible();
  await scrollTo(app, /Z318/);
  await app.text(/Z318/).click();
  await expect(app.text(/^R-\d+$/)).toBeVisible();
  await app.inspect('offline-old-receipt');
});

test('a list whose end is reached during a refresh goes on to its next page', async ({
  app,
  city,
  page,
}) => {
  const driver = await frequentDriver(city, 31);
  await app.enter(driver.key, '/history');
  await expect(app.text('AED 68.00')).toBeVisible();

  const refresh = await holdReply(page, '**/v1/history*');
  await app.button('Refresh').click();
  await page.mouse.move(195, 600);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return page.evaluate(isScrolledToEnd);
    })
    .toBe(true);
  refresh.deliver();
  await scrollTo(app, /Z318/);
});

test('sessions, points, reports and the inbox each reach their third page @sweep', async ({
  app,
  city,
}) => {
  const driver = await frequentDriver(city, 61);
  for (let count = 0; count < 61; count++) {
    if (count % 10 === 0) await city.clock.advance(25 * 60);
    await driver.call('PUT /v1/reports/:id', {
      params: { id: randomUUID() },
      body: {
        category: count === 0 ? 'pothole' : 'signal',
        point: KARAMA,
        description: '',
        photoIds: [],
        madeAt: city.clock.now().toISOString(),
      },
    });
  }
  await app.enter(driver.key);
  const oldestRows = {
    '/parking/sessions': 'Z318',
    '/rewards': /AED.8.00/,
    '/reports': /^Pothole$/,
    '/notifications': /^Pothole/,
  };
  for (const [link, oldest] of Object.entries(oldestRows)) {
    await app.open(link);
    await scrollTo(app, oldest);
  }
});

test('whatever Home and the saved lists show opens with no connection, though never opened before @sweep', async ({
  app,
  city,
  page,
}) => {
  const { key, booking, permit, report, payment } = await regularUser(city);
  await app.enter(key, '/', { isNew: false });
  await expect.poll(app.storedKeys).toContain('copies/inbox');
  await page.route(/\/(v1|health)/, (route) => route.abort());

  const screens = {
    '/accounts': 'Salik account',
    '/rewards': /^\d points$/,
    '/vehicles': 'Old Faithful',
    '/notifications': 'Report received',
    [`/vehicle-tests/${booking.id}`]: 'Show this code when you arrive.',
    [`/permits/${permit.id}`]: permit.reference,
    [`/reports/${report.id}`]: report.reference,
    [`/parking/sessions/${payment.deliveredId}`]: /^Paid until/,
  };
  for (const [link, words] of Object.entries(screens)) {
    await app.open(link);
    await expect(app.text(words).first(), link).toBeVisible();
  }
});

test('with a slow server, no list denies what was just paid for, and old data gives its time', async ({
  app,
  city,
  page,
}) => {
  const [none, updating] = [app.text(parking.en.none), app.text('Still updating. Shown as of')];
  const back = app.button(commonTexts.en.back);
  await app.enter((await newDriver(city)).key, '/parking/sessions');
  await expect(none).toBeVisible();
  await expect.poll(() => app.storedKeys()).toContain('parkingSessions');

  await page.route('**/v1/parking/sessions', () => undefined);
  await page.reload();
  await expect(updating).toBeVisible();
  await page.unrouteAll();

  const replies = Promise.withResolvers<void>();
  await page.route('**/v1/parking/sessions', async (route) => {
    if (city.standIns.acquirer.orders.all().length > 0) await replies.promise;
    await route.continue();
  });
  await app.open('/parking/start?zone=Z214');
  await app.answerPopup(app.payButton(400), 'pay');
  await expect(app.role('timer')).toBeVisible();
  await back.click();
  await app.button('My parking').click();
  await expect(app.role('progressbar')).toBeVisible();
  await expect(none).toBeHidden();
  replies.resolve();
  await expect(app.role('progressbar')).toBeHidden();

  await app.button(/Z214/).click();
  await app.button('Extend').click();
  await page.route('**/v1/parking/sessions/*', () => undefined);
  await app.answerPopup(app.button(/^Pay AED/), 'pay');
  await expect(updating).toBeVisible();
});
