import { texts as enforcement } from '../../apps/console/src/features/enforcement/texts.ts';
import { correctionTexts } from '../../apps/mobile/src/features/parking/correction/texts.ts';
import { meterTexts } from '../../apps/mobile/src/features/parking/metered/texts.ts';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { texts as payments } from '../../apps/mobile/src/features/payments/texts.ts';
import { texts as vehicles } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { ISSUER_NAMES, MOTORCYCLE } from '@city/domain';
import { returningDriver } from '../support/drivers.ts';
import { KARAMA } from '../support/reports.ts';
import type { App } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

async function chooseZone(app: App, code: string) {
  await app.button(app.t(zones).change).click();
  await app.role('searchbox').fill(code);
  await app.role('dialog').getByRole('button', { name: code }).click();
}

test('wrong zone: a cheaper one returns the difference, and a dearer one asks for it @bilingual', async ({
  app,
  city,
}) => {
  const [t, { money }] = [app.t(correctionTexts), app.format];
  const driver = await returningDriver(city);
  const first = await driver.park(90);
  await app.enter(driver.key, `/parking/sessions/${first.id}`);
  await app.text(t.offer).click();
  await chooseZone(app, 'Z216');
  await expect(app.button(t.confirmRefund(money(300)))).toBeEnabled();
  await app.inspect('correction-cheaper');
  await app.button(t.confirmRefund(money(300))).click();
  await expect(app.text(t.corrected).first()).toBeVisible();
  await expect(app.text(money(300)).first()).toBeVisible();
  await app.inspect('session-corrected');

  await driver.call('POST /v1/parking/sessions/:id/end', { params: first });
  const second = await driver.park(90);
  await app.open(`/parking/sessions/${second.id}/correct`);
  await chooseZone(app, 'Z112');
  await expect(app.payButton(300)).toBeEnabled();
  await app.inspect('correction-dearer');
  await app.payButton(300).click();
  await expect(app.role('timer')).toBeVisible();
  expect(await driver.session(second.id)).toMatchObject({ zone: { id: 'Z112' }, feeFils: 900 });
});

test('the next zone’s form moves a new session there, or ends an older one, of either kind', async ({
  app,
  city,
  page,
}) => {
  const driver = await returningDriver(city);
  const first = await driver.park(60);
  await app.enter(driver.key, '/parking/start?zone=Z318&minutes=60');
  await app.button('Move the session to Z318').click();
  await expect(app.text(correctionTexts.en.endStays(app.format.time(first.endsAt)))).toBeVisible();
  await app.button(correctionTexts.en.confirm).click();
  await expect(app.text(correctionTexts.en.corrected)).toBeVisible();

  await app.open('/parking/start?zone=Z214&limit=240');
  await app.button('End parking in Z318').click();
  await app.inspect('end-before-next');
  await app.button(parking.en.endNow).click();
  await expect(app.text('Held on Visa •••• 4242')).toBeVisible();
  await app.button(/^Hold AED/).click();
  await expect(app.role('timer')).toBeVisible();

  await city.clock.advance(40);
  await app.open('/parking/sessions');
  await expect(app.button(/Active/)).toContainText(app.format.money(400));
  await app.open('/parking/start?zone=Z318&minutes=30');
  await app.button('End parking in Z214').click();
  await page.route('**/stop', (route) => route.abort());
  await app.button(meterTexts.en.stopAndPay(app.format.money(400))).click();
  await expect(app.role('dialog')).toContainText(meterTexts.en.stopUnsent);
  await page.unrouteAll();
  await app.payButton(200).click();
  await expect(app.text(parking.en.covered)).toBeVisible();
  expect((await driver.sessions()).slice(0, 3)).toMatchObject([
    { status: 'active', zone: { id: 'Z318' } },
    { status: 'ended', zone: { id: 'Z214' }, feeFils: 400 },
    { status: 'ended', id: first.id },
  ]);
});

test('a move that is paid too late leads on to a new session, and a hold that buys nothing is released', async ({
  app,
  city,
  page,
}) => {
  const driver = await returningDriver(city);
  const first = await driver.park(60);
  await app.enter(driver.key, `/parking/sessions/${first.id}/correct?zone=Z112`);
  await page.route('**/v1/purchases', async (route) => {
    await city.clock.advance(6);
    await route.continue();
  });
  await app.payButton(200).click();
  await expect(app.button('End parking in Z214')).toBeVisible();
  await expect(app.text(payments.en.lastRefused)).toBeVisible();
  await app.inspect('correction-closed');
  await app.button('End parking in Z214').click();
  await app.role('dialog').getByRole('button', { name: parking.en.endNow }).click();
  await app.button(parking.en.start).click();
  await expect(page).toHaveURL(/parking\/start\?zone=Z112/);

  const { deliveredId } = await driver.buy({ ...driver.parking(30), product: 'meteredParking' });
  await driver.call('POST /v1/parking/sessions/:id/correct', {
    params: { id: deliveredId },
    body: { zoneId: 'Z112' },
  });
  await app.open(`/parking/sessions/${deliveredId}`);
  await expect(app.text(meterTexts.en.released(app.format.money(200)))).toBeVisible();
});

test('a move that is being paid for elsewhere shows its payment, and then that it is done @bilingual', async ({
  app,
  city,
}) => {
  const driver = await returningDriver(city);
  const { id: sessionId, vehicleId } = await driver.park(60);
  const move = await driver.order({
    product: 'parkingCorrection',
    sessionId,
    zoneId: 'Z112',
    vehicleId,
  });
  await app.enter(driver.key, `/parking/sessions/${sessionId}/correct?zone=Z112`);
  await expect(app.text(app.t({ en: 'Not moved yet', ar: 'لم يتم النقل بعد' }))).toBeVisible();
  await app.inspect('correction-waiting');

  await driver.pay(move);
  await expect(app.text(app.t(correctionTexts).alreadyCorrected)).toBeVisible();
  await app.inspect('correction-done');
  await app.button(app.t(parking).seeSession).click();
  await expect(app.text(app.t(parking).covered)).toBeVisible();
});

test('until I leave: a Stop with no signal outlasts a restart, and only the time used is charged @bilingual', async ({
  app,
  city,
  page,
}) => {
  const [t, { money, duration }] = [app.t(meterTexts), app.format];
  await app.enter((await returningDriver(city)).key, '/parking/start?zone=Z214');
  await expect(app.role('radio', t.ways.fixed)).toBeChecked();
  await app.role('radio', t.ways.metered).click();
  await expect(app.text(t.heldBefore)).toBeVisible();
  await app.inspect('meter-before');
  await app.button(app.t(payments).holdAmount(money(1600))).click();
  await expect(app.button(t.stopAndPay(money(200)))).toBeVisible();

  await city.clock.advance(85);
  await app.open();
  await expect(app.role('timer')).toHaveText(/^1:25/);
  await app.inspect('meter-home');
  await app.role('timer').click();
  await expect(app.text(t.covered)).toBeVisible();
  await expect(app.text(t.heldOn(app.format.code('Visa •••• 4242')))).toBeVisible();
  await app.inspect('meter-during');

  await page.route(/\/(v1|health)/, (route) => route.abort());
  await app.button(t.stopAndPay(money(600))).click();
  await expect(app.text(t.stopUnsent)).toBeVisible();
  await app.inspect('meter-stop-unsent');
  await city.clock.advance(10);
  await page.reload();
  await expect(app.text(t.stopUnsent)).toBeVisible();
  await page.unrouteAll();
  await expect(app.text(t.charge(duration(90)))).toBeVisible();
  await expect(app.button(/R-\d/)).toBeVisible();
  await app.inspect('meter-after');
  expect(city.standIns.acquirer.orders.all().at(-1).captures).toEqual([
    { state: 'SUCCESS', fils: 600 },
  ]);
});

test('a visitor’s motorcycle is covered while the bank is down, and the inspector sees why @bilingual', async ({
  app,
  city,
  desk,
}) => {
  const [t, words] = [app.t(vehicles), desk.t(enforcement)];
  await app.enter('new', '/parking/start?zone=Z214');
  await app.button(app.t(parking).addVehicleFirst).click();
  await app.role('radio', t.abroad).click();
  await app.role('textbox', t.code).fill('ab');
  await app.role('textbox', t.number).fill('765');
  await app.role('switch', app.t(MOTORCYCLE)).click();
  await app.inspect('add-foreign-motorcycle');
  await app.button(t.addTyped).click();
  city.standIns.availability.set('acquirer', 'down');
  await app.payButton(400).click();
  await expect(app.text(app.t(payments).excusedHint)).toBeVisible();
  await app.inspect('outage-payment');
  await app.open();
  await expect(app.text(/10:0\d/)).toBeVisible();
  await app.inspect('outage-home');

  await desk.page.context().grantPermissions(['geolocation']);
  await desk.page.context().setGeolocation({ ...KARAMA, accuracy: 10 });
  await desk.page.setViewportSize({ width: 390, height: 844 });
  await desk.enter('inspector');
  await expect(desk.field(words.zone)).not.toBeEmpty();
  await desk.field(words.zone).fill('Z214');
  await desk.field(words.emirate).selectOption(desk.t(ISSUER_NAMES.saudiArabia));
  await desk.field(words.code).fill('AB');
  await desk.field(words.number).fill('765');
  await desk.field(desk.t(MOTORCYCLE)).check();
  await desk.button(words.check).click();
  await expect(desk.text(words.kinds.outage)).toBeVisible();
  await expect(desk.text(/K-\d+/)).toBeVisible();
  await expect(desk.field(words.code)).toBeFocused();
  await expect(desk.field(words.number)).toBeEmpty();
  await expect(desk.field(words.zone)).toHaveValue('Z214');
  await desk.inspect('console-outage-check');

  // A late answer leaves the next plate as it was typed.
  await desk.page.route('**/plate-checks', async (route) => {
    await desk.field(words.number).fill('42');
    await route.continue();
  });
  await desk.field(words.code).fill('D');
  await desk.field(words.number).fill('41');
  await desk.press('Enter');
  await expect(desk.text(words.notCovered)).toBeVisible();
  await expect(desk.field(words.number)).toHaveValue('42');
});

test('a first-time driver pays in six taps from a sign’s link, and can find the car again', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ ...KARAMA, accuracy: 10 });
  // Sign in, the person at UAE PASS, and Save and continue.
  await app.enter('driver', '/parking/start?zone=Z318');
  await expect(app.button(/Use this one/).first()).toBeVisible();
  await app.inspect('start-first-vehicle');
  await app
    .button(/Use this one/)
    .first()
    .click();
  await app.answerPopup(app.button(/^Pay AED/), 'pay');
  await expect(app.button(/Find my car/)).toContainText('It is here');

  await context.setGeolocation({ ...KARAMA, latitude: KARAMA.latitude - 0.002, accuracy: 10 });
  await page.reload();
  await expect(app.button(/Find my car/)).toContainText(/220.m · north/);
  await app.button(/Find my car/).click();
  await app.inspect('find-my-car');
});
