import { texts as imports } from '../../apps/console/src/features/imports/texts.ts';
import { texts as payments } from '../../apps/console/src/features/payments/texts.ts';
import { texts as staff } from '../../apps/console/src/features/staff/texts.ts';
import { texts as calendar } from '../../apps/console/src/features/zones/calendar/texts.ts';
import { texts as zones } from '../../apps/console/src/features/zones/texts.ts';
import { commonTexts } from '../../apps/console/src/ui/common-texts.ts';
import { newDriver } from '../support/drivers.ts';
import { zoneFeature, zoneFile } from '../support/zone-files.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'an administrator imports a zone, sets its hours and a holiday, refunds a payment and retires the zone',
  { tag: '@bilingual' },
  async ({ desk, city }) => {
    const [t, holidays, money, { save }] = [zones, calendar, payments, commonTexts].map(desk.t);
    const driver = await newDriver(city);
    const price = async () =>
      (await driver.call('POST /v1/quotes', { body: { order: driver.parking(60, '900A') } }))
        .amountFils;
    const choose = (...features) =>
      desk.page.locator('input[type=file]').setInputFiles({
        name: 'zones.geojson',
        mimeType: 'application/geo+json',
        buffer: Buffer.from(zoneFile(...features)),
      });
    const submit = async (name) => {
      await desk.role('dialog').getByRole('button', { name, exact: true }).click();
      await expect(desk.role('dialog')).toBeHidden();
    };

    await desk.enter('administrator', '/zones');
    await desk.button(t.import).click();
    await choose(zoneFeature({ ratePerHour: 'four' }));
    await expect(desk.role('alert')).toContainText(
      desk.t({ en: 'Feature 1 (900A): “Hourly rate” must', ar: 'الحقل «تعرفة الساعة» يجب' }),
    );
    await choose(zoneFeature(), zoneFeature({ id: 'Z214', ratePerHour: 5 }));
    await expect(desk.text(desk.t(imports).counts(1, 1, 0))).toBeVisible();
    await desk.inspect('console-import');
    await submit(desk.t(imports).apply);

    await desk.button(/900A/).click();
    const sign = desk.page.waitForEvent('download');
    await desk.button(t.printSign).click();
    expect((await sign).suggestedFilename()).toBe('Zone-sign-900A.pdf');
    await desk.button(t.editRate).click();
    await desk.field(t.always).uncheck();
    await desk.field(t.ownRate).fill('٧');
    await expect(desk.button(save)).toBeEnabled();
    await city.clock.advance(12 * 60);
    await desk.button(save).click();
    await expect(desk.text(desk.t(staff).expired)).toBeVisible();
    await city.clock.advance(12 * 60);
    await desk.enter('administrator', '/zones?zone=900A');
    await expect(desk.field(t.ownRate)).toHaveValue('٧');
    await desk.inspect('console-tariff');
    await submit(save);
    expect(await price()).toBe(700);

    await desk.role('link', holidays.calendar).click();
    await desk.button(holidays.add).click();
    await desk.field(t.nameEn).fill('Rain');
    await desk.field(t.nameAr).fill('مطر');
    for (const day of [holidays.firstDay, holidays.lastDay])
      await desk.field(day).fill('2030-01-08');
    await desk.page.reload();
    await expect(desk.field(t.nameEn)).toHaveValue('Rain');
    await desk.inspect('console-holiday');
    await submit(save);
    expect(await price()).toBe(0);

    const { receiptRef } = await driver.buy(driver.parking(60));
    await desk.role('link', money.payments).click();
    await desk.role('searchbox').fill(receiptRef);
    await desk.button(money.refund).click();
    await desk.field(money.reason).fill('Flooded street');
    await submit(money.refundAmount(desk.format.money(500)));
    await expect(desk.button(money.refund)).toBeHidden();
    await desk.inspect('console-payments');
    expect(await driver.sessions()).toMatchObject([{ status: 'ended' }]);

    await desk.open('/zones?zone=900A');
    await desk.button(t.retire).click();
    await submit(t.retire);
    await expect(desk.button(/900A/)).toBeHidden();
    await desk.button(/Z118/).click();
    await desk.inspect('console-zones');
  },
);
