import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test('an app that has become too old asks to be updated, and still shows its countdown', async ({
  app,
  city,
  page,
}) => {
  const driver = await newDriver(city);
  await driver.park(60);
  await app.enter(driver.key);
  await expect(app.role('timer')).toBeVisible();

  city.settings.MIN_APP_VERSION = '99.0.0';
  await page.reload();
  await expect(app.text('This version of the app is too old')).toBeVisible();
  await app.inspect('update-required');
  await app.button('See what is saved on this device').click();
  await expect(app.role('timer')).toBeVisible();
});
