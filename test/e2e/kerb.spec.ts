import { HOUR_MS } from '@city/domain';
import { texts as forecast } from '../../apps/mobile/src/features/forecast/texts.ts';
import { texts } from '../../apps/mobile/src/features/parking/texts.ts';
import { applyTexts } from '../../apps/mobile/src/features/permits/apply/apply-texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { extension, newDriver, returningDriver } from '../support/drivers.ts';
import { newApplicant } from '../support/permits.ts';
import { expect, test } from './support/fixtures.ts';

test('a phone’s clock set two hours on never ends the parking @bilingual', async ({
  app,
  city,
  context,
  page,
}) => {
  const t = app.t(texts);
  const driver = await newDriver(city);
  const { endsAt } = await driver.park(90);
  await page.clock.install();
  await app.enter(driver.key);
  await expect(app.role('timer')).toHaveText(/^1:29/);

  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await expect(app.role('timer')).toBeHidden();
  await expect(app.text(t.paidUntil(app.format.time(endsAt)))).toBeVisible();
  await app.inspect('home-time-unknown');
  await app.text(t.timeUnknown).click();
  await expect(app.button(t.extend)).toBeVisible();
  await expect(app.text(t.over.expired)).toBeHidden();
  await app.inspect('session-time-unknown');

  await context.setOffline(false);
  await expect(app.role('timer')).toHaveText(/^1:2\d/);
  await expect(app.role('alert')).toBeHidden();
  await Promise.all([
    page.waitForResponse(/dashboard|refresh/),
    page.clock.setSystemTime(Date.now() + 5 * HOUR_MS),
  ]);
  await expect(app.role('timer')).toHaveText(/^1:2\d/);
});

test('two taps buy the usual first stay for the car last parked, and a removed one is asked about', async ({
  app,
  city,
}) => {
  const driver = await returningDriver(city, 60);
  const rental = await driver.call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'R', number: '777' } },
  });
  const { deliveredId: id } = await driver.buy({ ...driver.parking(60), vehicleId: rental.id });
  await driver.buy(extension({ id }, 180));
  await app.enter(driver.key);
  await expect(app.text(/^Move your car by 13:0\d/)).toBeVisible();
  await expect(app.button('Extend')).toBeHidden();
  await app.inspect('home-at-maximum');

  await driver.call('POST /v1/parking/sessions/:id/end', { params: { id } });
  await app.button('Refresh').click();
  await app.button('Park in Z214').click();
  await expect(app.payButton(400)).toBeEnabled();
  await expect(app.role('img', 'Dubai plate R 777')).toBeVisible();

  await driver.call('DELETE /v1/vehicles/:id', { params: rental });
  await app.open(`/parking/sessions/${id}`);
  await app.button('Park in Z214 again').click();
  await expect(app.button(/^Choose a vehicle/)).toBeVisible();
  await expect(app.button('Pay')).toBeDisabled();
  await app.inspect('start-which-vehicle');
  await app.button(/^Choose a vehicle/).click();
  await app.role('radio', /12345/).click();
  await expect(app.payButton(400)).toBeEnabled();
});

test('applying again for a removed vehicle asks which, also after a reload', async ({
  app,
  city,
  page,
}) => {
  const applicant = await newApplicant(city);
  const sold = await applicant.call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'S', number: '1' } },
  });
  const permit = await applicant.cancel(await applicant.apply('resident', { vehicleId: sold.id }));
  await applicant.call('DELETE /v1/vehicles/:id', { params: sold });
  await app.enter(applicant.key, `/permits/${permit.id}`);
  await app.button('Apply again').click();
  await expect(app.button(/^Choose a vehicle/)).toBeVisible();
  await expect(app.text(applyTexts.en.saved)).toBeVisible();
  await page.reload();
  await expect(app.button(/^Choose a vehicle/)).toBeVisible();
});

test('a zone says what it costs now, and is found however it is typed @bilingual', async ({
  app,
  city,
}) => {
  const [t, { money, time }] = [app.t(zones), app.format];
  await city.clock.advance(10.5 * 60);
  await app.enter('new', '/parking');
  await app.role('searchbox').fill('Z317');
  await expect(app.button(/Z317/)).toContainText(
    t.until(t.perHour(money(600)), time('2030-01-07T20:00+04:00')),
  );

  await city.clock.advance(6 * 24 * 60);
  await app.open('/parking?zone=Z317');
  const detail = app.role('region', t.detail);
  await expect(detail).toContainText(
    app.t({ en: 'Free until Monday 08:00', ar: 'مجاني حتى الاثنين' }),
  );
  await expect(detail).not.toContainText(app.t(forecast).levels.unknown);
  await app.inspect('zone-free');

  await app.button(app.t(commonTexts).close).click();
  await app.role('radio', t.types.offStreet).click();
  await app.role('searchbox').fill('zone 214');
  await app.button(/Z214/).click();
  await expect(detail).toContainText(t.perHour(money(400)));
});

test('a phone keeps clear of its notch and its home bar, upright and on its side', async ({
  app,
  city,
  page,
}) => {
  await app.enter((await newDriver(city)).key, '/parking/start?zone=Z214');
  // The simulator's strip would take the home bar's room in the app's place.
  await app.button('Simulator').evaluate(({ parentElement }) => parentElement.remove());
  await expect(app.role('main')).toHaveCSS('padding', '59px 0px 34px');

  await page.setViewportSize({ width: 568, height: 390 });
  await app.setInsets({ left: 59, right: 59, bottom: 21 });
  await expect(app.role('main')).toHaveCSS('padding', '0px 0px 21px');
  expect((await app.button('Back').boundingBox()).x).toBeGreaterThan(59);
  await app.button('Change vehicle').click();
  await app.inspect('landscape-sheet');
});
