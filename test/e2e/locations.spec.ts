import { texts as imports } from '../../apps/console/src/features/imports/texts.ts';
import { texts as administration } from '../../apps/console/src/features/locations/texts.ts';
import { texts } from '../../apps/mobile/src/features/locations/texts.ts';
import { findLocation } from '../support/vehicle-tests.ts';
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
      desk.t({ en: 'Row 3: category is missing', ar: 'الصف 3: الحقل category ناقص' }),
    );
    await desk.field(t.category).selectOption('eyeTest');
    await expect(desk.text(dialog.counts(1, 1, 0))).toBeVisible();
    await desk.inspect('console-import-locations');
    expect(await findLocation(city, 'Lens')).toBeUndefined();

    await desk.button(dialog.apply).click();
    await expect(desk.role('row', /Lens/)).toContainText(t.notUnderstood);
    const { name } = await findLocation(city, 'Creek Opticians');
    await expect(desk.role('row', new RegExp(desk.t(name)))).toContainText(desk.t(ALL_DAY));
    await desk.inspect('console-locations');
  },
);
