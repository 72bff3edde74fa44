import { correctionTexts } from '../../apps/mobile/src/features/parking/correction/texts.ts';
import { offerTexts } from '../../apps/mobile/src/features/parking/offer-texts.ts';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { cardTexts } from '../../apps/mobile/src/features/payments/card-texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { newDriver, returningDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

const IN_Z318 = { latitude: 25.2438, longitude: 55.3045, accuracy: 10 };

test(
  'two taps: a returning driver goes from Home to a paid session',
  { tag: '@bilingual' },
  async ({ app, city, page }) => {
    const driver = await returningDriver(city, 90);
    await app.enter(driver.key);
    await page.addInitScript(() => {
      const counts = (window.counts = { taps: 0, positionRequests: 0, windows: 0 });
      addEventListener('pointerdown', () => counts.taps++, true);
      navigator.geolocation.getCurrentPosition = () => counts.positionRequests++;
      window.open = () => counts.windows++;
    });
    await app.open();
    await expect(app.text('Visa •••• 4242')).toBeVisible();
    await app.inspect('home-offer');

    await app.button(app.t(offerTexts).parkInZone(app.format.code('Z214'))).click();
    await expect(app.payButton(600)).toBeEnabled();
    await app.payButton(600).click();

    await expect(app.text(app.t(parking).covered)).toBeVisible();
    expect(await page.evaluate(() => window.counts)).toEqual({
      taps: 2,
      positionRequests: 0,
      windows: 0,
    });
    expect((await driver.sessions())[0]).toMatchObject({
      status: 'active',
      zone: { id: 'Z214' },
      durationMinutes: 90,
      feeFils: 600,
    });
  },
);

test(
  'Home offers the zone underfoot, another zone draws a warning, and the mistake is corrected',
  { tag: '@bilingual' },
  async ({ app, city, context }) => {
    const [t, { code }] = [app.t(correctionTexts), app.format];
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(IN_Z318);
    const driver = await returningDriver(city, 60);
    await app.enter(driver.key);
    await expect(app.text(app.t(offerTexts).here)).toBeVisible();
    await expect(app.button(app.t(offerTexts).parkHere)).toBeVisible();
    await app.inspect('home-here');

    await app.button(/Z214/).click();
    await expect(app.role('alert')).toHaveText(app.t(zones).outside(code('Z214')));
    await app.inspect('start-outside');
    await app.payButton(400).click();

    await app.text(t.offer).click();
    await app.button(app.t(zones).change).click();
    await expect(app.button(/Z214/)).toContainText(app.t(zones).recent);
    await app.inspect('zone-choice-recent');
    await app.button(/Z112/).click();
    await expect(app.payButton(200)).toBeVisible();

    await app.button(app.t(zones).switchTo(code('Z318'))).click();
    await app.button(t.confirm).click();
    await expect(app.text(t.corrected)).toBeVisible();
    await expect(app.text(t.offer)).toBeHidden();
    expect((await driver.sessions())[0]).toMatchObject({ zone: { id: 'Z318' }, feeFils: 400 });
  },
);

test(
  'a link survives sign-in, its quote shows each stretch, and a free stay asks for nothing',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    await city.clock.advance(22 * 60);
    await app.enter((await newDriver(city)).key, '/parking/start?zone=z-317&minutes=240');
    await expect(app.text(app.t(parking).free)).toBeVisible();
    await app.text(app.t(parking).total).scrollIntoViewIfNeeded();
    await expect(app.payButton(1400)).toBeEnabled();
    await app.inspect('start-breakdown');

    await app.role('radio', app.format.duration(30)).click();
    const eight = app.format.time('2030-01-08T08:00+04:00');
    await expect(app.text(app.t(payments).nothingToPayReasons.freeHours(eight))).toBeVisible();
    await expect(app.button(new RegExp(`^${app.t(payments).pay}`))).toBeHidden();
    await app.inspect('start-free');

    await app.open('/parking?zone=Z317');
    await expect(app.text(`${eight}–${app.format.code('22:00')}`)).toBeVisible();
    await app.inspect('zone-hours');
  },
);

test(
  'a declined saved card gives way to another, which is saved, challenged and removed',
  { tag: '@bilingual' },
  async ({ app, city }) => {
    const t = app.t(cardTexts);
    const { savedCards } = city.standIns.acquirer.orders;
    const driver = await returningDriver(city);
    await app.enter(driver.key, '/parking/start?zone=Z214');
    savedCards.nextAnswer = 'decline';
    await app.payButton(200).click();
    await expect(app.text(app.t(payments).failures.declined.hint)).toBeVisible();

    await app.button(t.change).click();
    await app.inspect('card-choice');
    await app.role('radio', new RegExp(t.anotherCard)).click();
    await expect(app.page).toHaveURL(/card=/);
    await app.page.reload();
    await app.role('switch').click();
    await app.inspect('retry-another-card');
    await app.answerPopup(app.button(app.t(payments).payAgain(app.format.money(200))), 'otherCard');

    await app.button(app.t(parking).extend).click();
    await expect(app.text('Mastercard •••• 4444')).toBeVisible();
    savedCards.nextAnswer = 'challenge';
    await app.answerPopup(app.payButton(200), 'pay');
    await expect(app.role('timer')).toHaveText(/^0:59:\d\d$/);

    await app.open('/profile');
    await app.button(t.savedCards).click();
    await app.button(/4444/).click();
    await app.button(t.removeNow).click();
    await expect(app.button(/4444/)).toBeHidden();
    expect(await driver.call('GET /v1/saved-cards')).toMatchObject([{ lastDigits: '4242' }]);
  },
);
