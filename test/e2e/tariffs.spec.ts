import { writeFile } from 'node:fs/promises';
import type { Route } from '@playwright/test';
import { texts as calendar } from '../../apps/console/src/features/zones/calendar/texts.ts';
import { texts as tariffs } from '../../apps/console/src/features/zones/tariffs/texts.ts';
import { texts as consoleZones } from '../../apps/console/src/features/zones/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { texts as parking } from '../../apps/mobile/src/features/parking/texts.ts';
import { texts as zones } from '../../apps/mobile/src/features/zones/texts.ts';
import { runAdmin } from '../support/admin.ts';
import { newDriver } from '../support/drivers.ts';
import { signInAsStaff } from '../support/staff.ts';
import { zoneFeature, zoneFile } from '../support/zone-files.ts';
import { expect, test } from './support/fixtures.ts';

/** What a colleague does meanwhile. */
async function changeTariff(city, id: string, changes: object, firstDay = '2030-01-07') {
  const { call } = await signInAsStaff(city, 'supervisor');
  const { versions } = await call('GET /v1/tariffs');
  const { name, prices, schedule, maxMinutes, capFils } = versions.find(
    (one) => one.tariffId === id,
  );
  await call('PUT /v1/staff/tariffs/:id/versions/:firstDay', {
    params: { id, firstDay },
    body: { name, prices, schedule, maxMinutes, capFils, ...changes },
  });
}

async function importZone(city, id: string) {
  const file = test.info().outputPath('zones.geojson');
  await writeFile(file, zoneFile(zoneFeature({ id })));
  await runAdmin(city, 'import-zones', file);
}

test('an administrator schedules a price change beside a colleague, assigns zones and adds an event @bilingual', async ({
  desk,
  city,
}) => {
  const [t, days, general, common] = [tariffs, calendar, consoleZones, commonTexts].map(desk.t);
  const { money, date, duration } = desk.format;
  await desk.enter('administrator', '/tariffs');
  await desk.inspect('console-tariffs');
  await desk.role('link', desk.t({ en: 'Street', ar: 'شارع' })).click();
  await desk.button(t.change).click();
  await desk.field(t.firstDay).fill('2030-03-04');
  await desk.field(general.nameEn).fill('Kerbside');
  await expect(desk.field(general.nameEn)).toHaveValue('Kerbside');
  await desk.field(t.stepTotal).nth(0).fill('3');
  await desk.field(t.stepTotal).nth(1).fill('٦');
  const calculator = desk.role('region', t.tryStay);
  await expect(calculator).toContainText(t.before(money(600)) + money(700));
  await expect(
    desk.text(desk.t({ en: 'reprices 8 zones from 4 Mar 2030', ar: '4 مارس 2030: 8' })),
  ).toBeVisible();
  await desk.inspect('console-tariff-draft');

  await changeTariff(city, 'C', { maxMinutes: 360 });
  const reread = Promise.withResolvers<Route>();
  await desk.page.route('**/v1/tariffs', reread.resolve, { times: 1 });
  await desk.button(t.schedule).click();
  const slowRead = await reread.promise;
  // Their version is not offered before it has arrived.
  await expect(desk.button(t.schedule)).toBeDisabled();
  await expect(desk.button(common.goOnFromTheirs)).toBeHidden();
  await slowRead.abort();
  await expect(desk.role('alert')).toContainText(
    desk.t({ en: 'cannot be reached', ar: 'تعذّر الوصول' }),
  );
  await expect(desk.button(common.goOnFromTheirs)).toBeHidden();
  await desk.button(t.schedule).click();
  await expect(desk.role('alert')).toContainText(duration(360));
  // The version that is offered is the one that is described.
  await changeTariff(city, 'C', { maxMinutes: 300 });
  await desk.returnToTab();
  await expect(desk.role('alert')).toContainText(duration(300));
  await desk.inspect('console-conflict');
  await desk.button(common.goOnFromTheirs).click();
  await expect(desk.field(general.longestStayInMinutes)).toHaveValue('300');
  await desk.button(t.schedule).click();
  await expect(desk.button(t.from(date('2030-03-04')))).toHaveAttribute('aria-pressed', 'true');
  await expect(desk.role('region', t.steps)).toContainText(money(200) + money(300));
  await desk.inspect('console-tariff-coming');

  await desk.button(t.assign).click();
  await desk.role('searchbox').fill('Z11');
  await desk.button(t.chooseMatches(3)).click();
  await desk.inspect('console-assign');
  await desk.button(t.assignNow(3)).click();
  await expect(desk.role('region', t.zones(11))).toBeVisible();

  await desk.role('link', days.calendar).click();
  await desk.button(days.add).click();
  await desk.field(general.nameEn).fill('Concert');
  await desk.field(general.nameAr).fill('حفل');
  await desk.field(days.firstDay).fill('2030-01-20');
  await desk.field(days.lastDay).fill('2030-01-19');
  await desk.role('radio', days.kinds.event).check();
  await desk.field(general.rateInDirhams).fill('30');
  await desk.button(common.save).click();
  await expect(desk.text(days.beforeFirstDay)).toBeInViewport();
  await expect(desk.field(days.lastDay)).toBeFocused();
  await desk.field(days.lastDay).fill('2030-01-20');
  await desk.role('checkbox', 'C').check();
  await expect(desk.role('dialog').getByRole('status')).toContainText('11');
  await desk.inspect('console-event');
  await desk.button(common.save).click();
  await expect(desk.button(desk.t({ en: /^Concert/, ar: /^حفل/ }))).toContainText(money(3000));
  await desk.inspect('console-calendar');

  await desk.button(desk.t({ en: /^Concert/, ar: /^حفل/ })).click();
  const colleague = await signInAsStaff(city, 'supervisor');
  const entries = await colleague.call('GET /v1/staff/tariff-exceptions');
  const { id, ...entry } = entries.find(({ name }) => name.en === 'Concert');
  await desk.field(general.rateInDirhams).fill('35');
  await colleague.call('PUT /v1/staff/tariff-exceptions/:id', {
    params: { id },
    body: { ...entry, lastDay: '2030-01-21' },
  });
  await desk.page.reload();
  await expect(desk.button(common.goOnFromTheirs)).toBeVisible();
  await colleague.call('DELETE /v1/staff/tariff-exceptions/:id', { params: { id } });
  await desk.page.reload();
  await expect(desk.text(days.wasRemoved)).toBeVisible();
  await expect(desk.field(days.lastDay)).toHaveValue('2030-01-21');
  await desk.inspect('console-event-removed');
  const release = await desk.hold(/isDryRun=false/, () => desk.button(common.save).click());
  await expect(desk.field(days.lastDay)).toBeDisabled();
  await desk.press('Escape');
  await expect(desk.role('dialog')).toBeVisible();
  await release();
  await expect(desk.role('dialog')).toBeHidden();
  await expect(desk.button(desk.t({ en: /^Concert/, ar: /^حفل/ })).first()).toContainText(
    money(3500),
  );
});

test('a tariff draft keeps what a colleague has scheduled, and finds a save whose reply was lost @bilingual', async ({
  desk,
  city,
}) => {
  const [t, general, common] = [tariffs, consoleZones, commonTexts].map(desk.t);
  const [stay, totals] = [desk.field(general.longestStayInMinutes), desk.field(t.stepTotal)];
  await changeTariff(city, 'C', { maxMinutes: 360 }, '2030-01-08');
  await desk.enter('administrator', '/tariffs?tariff=C');
  await desk.button(t.change).click();
  await expect(stay).toHaveValue('360');
  await totals.first().fill('3');
  await desk.field(t.firstDay).fill('2030-01-07');
  await expect(stay).toHaveValue('240');
  // What was typed stays, though a day that is passed through already has it.
  await stay.fill('360');
  await desk.field(t.firstDay).fill('2030-01-09');
  await desk.field(t.firstDay).fill('2030-01-07');
  await expect(stay).toHaveValue('360');
  await desk.field(t.firstDay).fill('2030-01-08');
  await desk.text(t.replacesScheduled).scrollIntoViewIfNeeded();
  await desk.inspect('console-tariff-replaces');

  const prices = [200, 500, 800, 1500].map((totalFils, at) => ({
    minutes: 60 * (at + 1),
    totalFils,
  }));
  await changeTariff(city, 'C', { prices, maxMinutes: 300 }, '2030-01-08');
  await desk.page.reload();
  await desk.button(common.goOnFromTheirs).click();
  await expect(stay).toHaveValue('300');
  await expect(totals.first()).toHaveValue('3');
  await expect(totals.last()).toHaveValue('15.00');
  const release = await desk.hold(/isDryRun=false/, () => desk.button(t.schedule).click());
  await desk.role('link', t.tariffs).click();
  await release();
  await expect(desk.text(common.saved)).toBeVisible();

  await desk.button(t.add).click();
  await desk.field(t.code).fill('Q');
  await desk.page.reload();
  await desk.field(general.nameEn).fill('Quay');
  await desk.field(general.nameAr).fill('رصيف');
  await expect(desk.button(t.applyToday)).toBeEnabled();
  await desk.loseReply(/isDryRun=false/);
  await desk.press('Enter');
  await expect(desk.role('alert')).toBeVisible();
  // The field has the focus back.
  await expect(desk.field(general.nameAr)).toBeFocused();
  await desk.press('Enter');
  await desk.text(t.exists(desk.format.code('Q'))).scrollIntoViewIfNeeded();
  await desk.inspect('console-tariff-exists');
  await desk.button(t.openExisting).click();
  await expect(desk.button(t.change)).toBeVisible();
});

test('Save stays busy from the first key until the server has said whom the edit affects', async ({
  desk,
  city,
}) => {
  await importZone(city, '900A');
  await desk.enter('administrator', '/zones?zone=900A');
  await desk.button(desk.t(consoleZones).editRate).click();
  const save = desk.button(desk.t(commonTexts).save);
  await expect(save).toBeEnabled();

  const review = Promise.withResolvers<Route>();
  await desk.page.route(/isDryRun=true/, review.resolve);
  const states = await save.evaluateHandle((button) => {
    const wasDisabled = [];
    new MutationObserver((changes) =>
      wasDisabled.push(...changes.map(({ oldValue }) => oldValue !== null)),
    ).observe(button, { attributeFilter: ['disabled'], attributeOldValue: true });
    return wasDisabled;
  });
  await desk.field(desk.t(consoleZones).rateInDirhams).first().fill('7');
  const request = await review.promise;
  expect(await states.jsonValue()).toEqual([false]);
  await request.continue();
  await expect(save).toBeEnabled();
});

test('a tariff page that is left open follows midnight, and the lists follow a colleague’s changes', async ({
  desk,
  city,
}) => {
  const [t, general] = [tariffs, consoleZones].map(desk.t);
  await city.clock.advance(14 * 60);
  const { call } = await signInAsStaff(city, 'supervisor');
  await desk.page.clock.install();
  await desk.enter('administrator', '/tariffs?tariff=C');
  await desk.button(t.change).click();
  await expect(desk.button(t.schedule)).toBeVisible();
  await city.clock.advance(2 * 60);
  await desk.page.clock.fastForward('02:00:00');
  await expect(desk.button(t.applyToday)).toBeVisible();

  // The list shows from memory at first, and its own read must not be what finds the zone gone.
  await Promise.all([
    desk.page.waitForResponse('**/v1/zones'),
    desk.role('link', general.zones).click(),
  ]);
  await desk.button(/Z118/).click();
  await call('DELETE /v1/staff/zones/:id', { params: { id: 'Z118' } });
  await desk.button(general.retire).click();
  await expect(desk.text(general.notListed(desk.format.code('Z118')))).toBeVisible();
  await expect(desk.button(/Z118/)).toBeHidden();

  await importZone(city, '900A');
  await desk.returnToTab();
  await expect(desk.button(/900A/)).toBeVisible();

  await desk.role('link', desk.t(calendar).calendar).click();
  await expect(desk.button(desk.t(calendar).add)).toBeVisible();
  await importZone(city, '901A');
  await desk.role('link', general.zones).click();
  await expect(desk.button(/901A/)).toBeVisible();
});

test('a driver reads the sign, prices a whole day, and extends past the cap at no charge @bilingual', async ({
  app,
  city,
}) => {
  const [t, zone, { money, date }] = [app.t(parking), app.t(zones), app.format];
  const driver = await newDriver(city);
  await app.enter(driver.key, '/parking?zone=Z216');
  await expect(app.role('list', zone.prices)).toContainText(money(1000));
  await app.inspect('zone-prices');

  await changeTariff(city, 'D', { capFils: 1200 });
  await app.button(zone.startParking).click();
  await app.button(t.choices.allDay).click();
  await expect(app.payButton(1200)).toBeVisible();
  await app.text(t.total).scrollIntoViewIfNeeded();
  await expect(app.text(t.cap(money(1200)))).toBeVisible();
  await app.inspect('parking-all-day');
  await app.page.goBack();
  await expect(app.role('list', zone.prices)).toContainText(money(1200));

  const { id } = await driver.park(600, 'Z216');
  await app.open(`/parking/sessions/${id}/extend`);
  await app.button(t.choices.until).click();
  await app.role('radio', date('2030-01-08')).click();
  await app.inspect('parking-until');
  await app.role('radio', /08:3\d/).click();
  await expect(app.button(t.extendFree)).toBeVisible();
  await app.inspect('parking-free-extension');
  await app.page.route('**/v1/parking/sessions/*/extend', (route) =>
    route.fetch().then(() => route.abort()),
  );
  await app.button(t.extendFree).click();
  await expect(app.text(t.covered)).toBeVisible();
  expect(await driver.session(id)).toMatchObject({ durationMinutes: 1410, feeFils: 1200 });
});
