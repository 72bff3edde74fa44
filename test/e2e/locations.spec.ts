import { dubaiDate, formats } from '@city/domain';
import { texts as imports } from '../../apps/console/src/features/imports/texts.ts';
import { texts as administration } from '../../apps/console/src/features/locations/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { texts } from '../../apps/mobile/src/features/locations/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { findLocation, slotAfter, testOrder } from '../support/vehicle-tests.ts';
import { expect, test } from './support/fixtures.ts';

const DOWNTOWN = { latitude: 25.1972, longitude: 55.2744 };
const KIOSKS_FROM_DOWNTOWN = {
  en: [
    /Business Bay.*Nearest1\.1/s,
    /Karama.*6\.2/s,
    /Port Saeed.*8\.4/s,
    /Mirdif.*13\.7/s,
    /Marina.*18\.7/s,
  ],
  ar: [/الخليج.*الأقرب1\.1/s, /الكرامة.*6\.2/s, /بور سعيد.*8\.4/s, /مردف.*13\.7/s, /مرسى.*18\.7/s],
};
const ALL_DAY = { en: '24 hours', ar: 'على مدار الساعة' };

test('check 10: kiosks are listed by ascending distance', async ({ app, context, page }) => {
  const t = app.t(texts);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(DOWNTOWN);
  await app.enter('driver', '/locations');
  await app.role('radio', t.filters.kiosk).click();
  await expect(app.button(new RegExp(t.sample))).toHaveText(app.t(KIOSKS_FROM_DOWNTOWN));
  await app.inspect('locations');
  await app.role('searchbox').fill('Marina');
  await expect(app.button(new RegExp(t.sample))).toHaveText([/18\.7/]);
  await expect(app.text(t.nearest)).toBeHidden();
  await app.role('searchbox').clear();

  await app.button(t.showMap).click();
  await expect(app.role('region', t.map)).toBeVisible();
  await app.inspect('locations-map');
  await app.role('searchbox').fill('الكرامه');
  // The map centres on the one match.
  await expect(async () => {
    if (await app.role('dialog').isHidden())
      await app.role('region', t.map).click({ timeout: 1000 });
    await expect(app.text(app.t(ALL_DAY))).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.inspect('location');

  await page.evaluate(() => void (window.open = (url) => void (document.title = url)));
  await app.button(t.navigators.google).click();
  await expect(page).toHaveTitle(
    'https://www.google.com/maps/dir/?api=1&destination=25.246%2C55.304',
  );
});

test(
  'an administrator previews a file of locations, and imports it',
  { tag: '@bilingual' },
  async ({ desk, city }) => {
    const [t, dialog] = [desk.t(administration), desk.t(imports)];
    const buffer = Buffer.from(
      'Opticians\nName;Latitude;Longitude;Hours\nLens;25,2;55,3;Ask us\nCreek Opticians;25,258;55,301;24/7',
    );
    await desk.enter('administrator', '/locations');
    await desk.button(t.import).click();
    await desk.page
      .locator('input[type=file]')
      .setInputFiles({ name: 'opticians.csv', mimeType: 'text/csv', buffer });
    await expect(desk.role('alert')).toContainText(
      desk.t({ en: 'Row 3: “Category” is missing', ar: 'الصف 3: الحقل «الفئة» ناقص' }),
    );
    await desk.field(t.usualCategory).selectOption('eyeTest');
    await expect(desk.text(dialog.counts(1, 1, 0))).toBeVisible();
    await desk.inspect('console-import-locations');
    expect(await findLocation(city, 'Lens')).toBeUndefined();

    await desk.button(dialog.apply).click();
    await expect(desk.role('dialog')).toBeHidden();
    await desk.button(desk.t(commonTexts).showMore).click();
    await expect(desk.role('row', /Lens/)).toContainText(t.notUnderstood);
    const { name } = await findLocation(city, 'Creek Opticians');
    await expect(desk.role('row', new RegExp(desk.t(name)))).toContainText(desk.t(ALL_DAY));
    await desk.inspect('console-locations');
  },
);

test(
  'import: an administrator chooses a column, and agrees to cancel a booking',
  { tag: '@bilingual' },
  async ({ desk, city }) => {
    const [t, dialog] = [desk.t(administration), desk.t(imports)];
    const slot = slotAfter(city, 72);
    const chooseFile = async (closures: string) => {
      const buffer = Buffer.from(
        `operator_name,centre_name,category,lat,lng,hours,closures\nAcme,Warsan lanes,testCentre,25.16,55.42,24/7,${closures}`,
      );
      await desk.button(t.import).click();
      await desk.page
        .locator('input[type=file]')
        .setInputFiles({ name: 'centres.csv', mimeType: 'text/csv', buffer });
      await expect(desk.role('alert')).toContainText('"operator_name", "centre_name"');
    };
    const nameColumn = desk.field(desk.t({ en: 'Name in English', ar: 'الاسم بالإنجليزية' }));

    await desk.enter('administrator', '/locations?search=Warsan');
    await chooseFile('');
    await desk.inspect('console-import-doubt');
    await nameColumn.selectOption('centre_name');
    await expect(desk.role('region', dialog.map)).toBeVisible();
    await desk.button(dialog.apply).click();
    await expect(desk.role('dialog')).toBeHidden();

    const driver = await newDriver(city);
    await driver.buy(testOrder(driver, await findLocation(city, 'Warsan lanes'), slot));
    await chooseFile(dubaiDate(slot));
    await nameColumn.selectOption('centre_name');
    await expect(desk.text(dialog.counts(0, 1, 0))).toBeVisible();
    await expect(desk.button(dialog.apply)).toBeDisabled();
    await desk.role('checkbox', dialog.confirm).check();
    await desk.inspect('console-import-bookings');
    await desk.button(dialog.apply).click();
    await expect(desk.role('dialog')).toBeHidden();
    await expect(desk.role('row', /Warsan/)).toContainText(desk.t(formats).date(dubaiDate(slot)));
  },
);
