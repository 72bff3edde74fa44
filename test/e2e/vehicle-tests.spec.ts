import { BOOKING_STATUS_NAMES, dubaiDate } from '@city/domain';
import readQrCode from 'jsqr';
import sharp from 'sharp';
import { refusals } from '../../apps/mobile/src/features/vehicle-tests/refusals.ts';
import { texts as centreDay } from '../../apps/console/src/features/vehicle-tests/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { texts } from '../../apps/mobile/src/features/vehicle-tests/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { runAdmin } from '../support/admin.ts';
import { newDriver } from '../support/drivers.ts';
import type { City } from '../support/start-city.ts';
import { ALWAYS_OPEN, findLocation, slotAfter, testOrder } from '../support/vehicle-tests.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

async function chooseSlot(app: App, city: City, hoursAhead: number) {
  const slot = slotAfter(city, hoursAhead);
  await app.button(new RegExp(app.t((await findLocation(city, ALWAYS_OPEN)).name))).click();
  await app.role('radio', new RegExp(` ${app.format.date(dubaiDate(slot))}`)).click();
  await app.role('radio', app.format.time(slot)).click();
}

const pay = (app: App) =>
  app.answerPopup(app.button(app.t(payments).payAmount(app.format.money(17_000))), 'pay');

test('check 7: a booking 20 hours ahead cannot be cancelled, though one 48 hours ahead can', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const { id } = await findLocation(city, ALWAYS_OPEN);
  const farDay = `/vehicle-tests/book?centre=${id}&slot=${slotAfter(city, 240)}`;
  await app.enter((await newDriver(city)).key, farDay);
  await expect(
    app.role('radiogroup', t.date).getByRole('radio', { checked: true }),
  ).toBeInViewport();

  await app.open('/vehicle-tests');
  await app.button(t.book).click();
  await chooseSlot(app, city, 48);
  await pay(app);
  await app.button(t.cancel).click();
  await app.page.route(
    '**/v1/vehicle-tests/*/cancel',
    async (route) => {
      await expect(app.button(t.keep)).toBeDisabled();
      await route.continue();
    },
    { times: 1 },
  );
  await app.button(t.cancelNow).click();
  await expect(app.text(t.meanings.cancelled)).toBeVisible();

  await app.button(t.bookAgain).click();
  await app.inspect('test-centres');
  await chooseSlot(app, city, 19.5);
  await expect(app.role('alert')).toHaveText(t.cannotBeCancelled);
  await app.inspect('test-slots');
  await pay(app);
  await app.button(t.cancel).click();
  await expect(app.role('alert')).toHaveText(app.t(refusals.cancellationClosed));

  await app.button(app.t(commonTexts).back).click();
  await expect(app.text(app.t(BOOKING_STATUS_NAMES.booked))).toBeVisible();
  await app.inspect('test-bookings');
  await app.button(app.t(commonTexts).back).click();
  await expect(app.role('heading', t.bookings)).toBeHidden();
  await expect(app.text(app.t(BOOKING_STATUS_NAMES.booked))).toBeVisible();
});

test(
  'the QR in a picture of the pass checks the vehicle in, once',
  { tag: '@bilingual' },
  async ({ app, desk, city, page }) => {
    const [t, staff] = [app.t(texts), desk.t(centreDay)];
    await app.enter((await newDriver(city)).key, '/vehicle-tests');
    await app.button(t.book).click();
    await chooseSlot(app, city, 1);
    await pay(app);
    await expect(app.role('img', t.qrCode)).toBeVisible();
    const { data, info } = await sharp(await page.screenshot())
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const scanned = readQrCode(new Uint8ClampedArray(data), info.width, info.height).data;
    expect(scanned).toMatch(/^\d{20}$/);

    await desk.enter('inspector', '/vehicle-tests');
    await desk.field(staff.centre).selectOption((await findLocation(city, ALWAYS_OPEN)).id);
    await expect(desk.role('cell', desk.t(BOOKING_STATUS_NAMES.booked))).toBeVisible();
    await desk.page.keyboard.type(`${scanned}\n`);
    await expect(desk.role('cell', desk.t(BOOKING_STATUS_NAMES.done))).toBeVisible();
    await expect(desk.button(staff.checkIn)).toBeDisabled();
    await desk.inspect('console-check-in');
    await desk.page.keyboard.type(`${scanned}\n`);
    await expect(desk.role('alert')).toContainText(desk.t(BOOKING_STATUS_NAMES.done));

    await app.button(app.t(commonTexts).refresh).click();
    await expect(app.text(t.meanings.done)).toBeVisible();
    await app.button(app.t(commonTexts).back).click();
    await expect(app.button(new RegExp(app.t(BOOKING_STATUS_NAMES.done)))).toBeVisible();
  },
);

test('an owner is warned of another account’s booking, and a missed test shows its refund', async ({
  app,
  city,
}) => {
  const t = app.t(texts);
  const [owner, driver] = [await newDriver(city, 'driver'), await newDriver(city)];
  const [centre, slot] = [await findLocation(city, ALWAYS_OPEN), slotAfter(city, 1)];
  await driver.buy(testOrder(driver, centre, slot));
  await app.enter(owner.key, `/vehicle-tests/book?centre=${centre.id}&slot=${slot}`);
  await expect(app.text(t.bookedByAnother(app.format.dateTime(slot), ALWAYS_OPEN))).toBeVisible();
  await app.inspect('test-booked-by-another');

  const { id, receiptRef } = await owner.buy(testOrder(owner, centre, slot));
  await city.pass(180);
  await runAdmin(city, 'refund', receiptRef);
  await app.open(`/vehicle-tests/${id}`);
  await expect(app.text(t.meanings.noShowRefunded)).toBeVisible();
});
