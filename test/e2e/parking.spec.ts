import { texts } from '../../apps/mobile/src/features/parking/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { texts as profile } from '../../apps/mobile/src/features/profile/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test('check 2: 90 minutes at AED 4 an hour cost 6.00, and the session counts down', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const driver = await newDriver(city);
  await app.enter(driver.key);
  await expect(app.button(t.start)).toBeVisible();
  await app.inspect('home-idle');
  await app.button(t.start).click();
  await app.button(new RegExp(app.t(zones).choose)).click();
  await app.role('searchbox').fill('21');
  await app.inspect('zone-choice');
  await app.button(/Z214/).click();
  await app.button(t.steps.more).click();
  await expect(app.payButton(600)).toBeEnabled();
  await app.inspect('start-parking');
  await app.answerPopup(app.payButton(600), 'pay');

  await expect(app.text(t.covered)).toBeVisible();
  await expect(app.role('timer')).toHaveText(/^1:29:\d\d$/);
  await expect(app.role('timer')).not.toHaveText(await app.role('timer').innerText());
  expect(await driver.sessions()).toMatchObject([
    { status: 'active', feeFils: 600, durationMinutes: 90 },
  ]);
  await app.inspect('session');

  await app.button(app.t(commonTexts).back).click();
  await expect(app.role('tablist')).toBeVisible();
  await expect(app.role('timer')).toHaveText(/^1:2\d:\d\d$/);
  await app.inspect('home-parked');
});

test('check 3: extending 180 minutes by 90 is refused, stating the maximum', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const driver = await newDriver(city);
  await driver.park(180);
  await app.enter(driver.key);
  await app.button(t.extend).click();
  await app.button(t.steps.more).click();
  await app.button(t.steps.more).click();
  await expect(app.role('alert')).toContainText(app.format.duration(240));
  await expect(app.button(app.t(payments).pay)).toBeDisabled();
  await app.inspect('extend-refused');

  await app.button(t.steps.less).click();
  await app.answerPopup(app.payButton(400), 'pay');
  await expect(app.role('timer')).toHaveText(/^3:5\d:\d\d$/);
});

test(
  'ending early warns that nothing is refunded, and no countdown outlasts a lost reply',
  { tag: '@bilingual' },
  async ({ app, city, page }) => {
    const t = app.t(texts);
    const driver = await newDriver(city);
    const session = await driver.park(60);
    await app.enter(driver.key, '/parking/sessions');
    await app.button(/Z214/).click();
    await app.button(t.endEarly).click();
    await expect(app.role('dialog')).toContainText(t.endConsequence);
    await app.inspect('end-early');
    const replyLost = Promise.withResolvers<void>();
    await page.route('**/stop', async (route) => {
      await route.fetch();
      await page.route(/\/(v1|health)/, (later) => later.abort());
      await route.abort();
      replyLost.resolve();
    });
    await app.button(t.endNow).click();
    await replyLost.promise;
    await expect(app.text(t.endUnsent)).toBeVisible();
    await expect(app.role('timer')).toBeHidden();
    await app.inspect('end-unconfirmed');
    await app.open('/profile');
    await app.button(app.t(profile).signOut).click();
    await expect(app.role('dialog')).toContainText(t.signOutWarning);
    await app.inspect('end-unconfirmed-sign-out');
    await page.unrouteAll();
    await app.open(`/parking/sessions/${session.id}`);
    await expect(app.text(t.over.ended)).toBeVisible();
    await app.inspect('session-ended');

    await app.open('/parking/sessions');
    await expect(app.button(/Z214/)).toContainText(t.statuses.ended);

    await app.open(`/parking/sessions/${session.id}/extend`);
    await expect(app.button(t.parkAgain(app.format.code('Z214')))).toBeVisible();
    await expect(app.button(t.steps.more)).toBeHidden();
  },
);

test('the countdown follows the server’s clock, and runs out with no connection', async ({
  app,
  city,
  context,
  page,
}) => {
  const driver = await newDriver(city);
  const session = await driver.park(30);
  await city.clock.advance(25);
  await page.clock.install();
  await app.enter(driver.key, `/parking/sessions/${session.id}`);
  await expect(app.text('Ending soon')).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward('05:00');
  await expect(app.text('Parking expired')).toBeVisible();
  await expect(app.button('Extend')).toBeHidden();
});

test('a link with an unknown zone, or to nowhere, says so and offers a way on', async ({ app }) => {
  await app.enter('new', '/parking/start?zone=q99');
  await expect(app.role('alert')).toContainText('There is no zone Q99');
  await expect(app.button(/Choose a zone/)).toBeVisible();

  await app.open('/no/such/screen');
  await app.button('Go to Home').click();
  await expect(app.role('heading', 'Noor')).toBeVisible();
});
