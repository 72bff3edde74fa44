import { readFile } from 'node:fs/promises';
import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { deletionTexts } from '../../apps/mobile/src/features/privacy/deletion-texts.ts';
import { texts } from '../../apps/mobile/src/features/privacy/texts.ts';
import { texts as profile } from '../../apps/mobile/src/features/profile/texts.ts';
import { texts as vehicles } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'a driver ends another sign-in, exports their data, deletes the account despite a lost reply, and starts afresh',
  { tag: '@bilingual' },
  async ({ app, city, page }) => {
    const [t, deletion] = [app.t(texts), app.t(deletionTexts)];
    const driver = await newDriver(city);
    await driver.park(30);
    await app.enter(driver.key, '/profile');
    await app.button(t.title).click();
    const endOther = app.button(t.endNamed(t.devices.unknown));
    await expect(endOther).toBeVisible();

    await endOther.click();
    await app.button(t.endNow).click();
    await expect(endOther).toBeHidden();
    await expect(driver.call('GET /v1/profile')).rejects.toMatchObject({ code: 'signInRequired' });

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.button(t.export).click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(driver.vehicle.id);

    await app.button(t.deleteAccount).click();
    await expect(app.text(app.t({ en: 'Your parking', ar: 'وقوفك الحالي' }))).toBeVisible();
    await expect(app.button(deletion.delete)).toBeDisabled();

    await city.clock.advance(30);
    await page.reload();
    await app.button(deletion.delete).click();
    await app.inspect('deletion-question');
    await page.route('**/v1/privacy/deletion', (route) => route.fetch().then(() => route.abort()));
    await app.button(deletion.deleteNow).click();
    await expect(app.text(app.t(auth).deleted)).toBeVisible();

    await app.answerPopup(app.button(app.t(auth).signIn), driver.key);
    await app.button(app.t(profile).saveAndContinue).click();
    await expect(app.text(app.t(vehicles).none)).toBeVisible();
  },
);
