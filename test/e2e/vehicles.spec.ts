import { texts } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { commonTexts } from '../../apps/mobile/src/i18n/common-texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'a driver adds an offered vehicle and a typed one, then names, prefers and removes one',
  { tag: '@bilingual' },
  async ({ app }) => {
    const t = app.t(texts);
    await app.enter('driver', '/vehicles');
    await app.button(t.add).click();
    await app.button(`${t.addOffer} D 12345`).click();
    await expect(app.button(/Toyota Land Cruiser/)).toBeVisible();

    await app.button(t.add).click();
    await app.button(t.addTyped).click();
    await expect(app.role('alert')).toHaveText([t.badCode.letters, t.badNumber.fiveDigits]);
    await app.role('textbox', t.code).fill('q');
    await app.role('textbox', t.number).fill('٧٧ ٠١');
    await app.inspect('vehicle-add');
    await app.button(t.addTyped).click();

    await app.button(/Q 7701/).click();
    await app.button(t.settings).click();
    await app.button(t.makeDefault).click();
    await app.role('textbox', t.nickname).fill('<b>Rental</b>');
    await app.button(app.t(commonTexts).save).click();
    await expect(app.role('heading', '<b>Rental</b>')).toBeVisible();
    await app.button(app.t(commonTexts).back).click();
    await expect(app.button(/Q 7701/)).toContainText(`<b>Rental</b>${t.isDefault}`);

    await app.button(/Q 7701/).click();
    await app.button(t.settings).click();
    await app.inspect('vehicle-settings');
    await app.button(t.remove).click();
    await app.role('dialog').getByRole('button', { name: t.remove }).click();
    await expect(app.button(/D 12345/)).toBeVisible();
    await expect(app.button(/Q 7701/)).toBeHidden();
  },
);

test('a vehicle added from Start parking, and its duration, are still chosen after a reload', async ({
  app,
  city,
}) => {
  await app.enter((await newDriver(city, 'senior')).key, '/parking/start?zone=Z214');
  await app.button('Change vehicle').click();
  await app.inspect('vehicle-choice');
  await app.button('Add a vehicle').click();
  await app.button('Add K 8820').click();
  await app.role('radio', app.format.duration(120)).click();
  await expect(app.page).toHaveURL(/minutes=120/);
  await app.page.reload();

  await app.answerPopup(app.button('Pay AED 8.00'), 'pay');
  await expect(app.text('You are covered')).toBeVisible();
  await expect(app.role('img', 'Dubai plate K 8820')).toBeVisible();
});
