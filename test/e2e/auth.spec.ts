import { LANGUAGE_NAMES } from '@city/domain';
import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { texts as profile } from '../../apps/mobile/src/features/profile/texts.ts';
import { texts as vehicles } from '../../apps/mobile/src/features/vehicles/texts.ts';
import { newDriver } from '../support/drivers.ts';
import { expect, test } from './support/fixtures.ts';

test('check 1: a new user signs in, sees their name read-only, then empty-state prompts', async ({
  app,
}) => {
  await app.open();
  await expect(app.button(app.t(auth).signIn)).toBeVisible();
  await app.inspect('welcome');
  await app.answerPopup(app.button(app.t(auth).signIn), 'new');

  await expect(app.text(app.t({ en: 'Noor Khalil', ar: 'نور خليل' }))).toBeVisible();
  await expect(app.role('textbox')).toHaveCount(0);
  await app.inspect('profile-setup');
  await app.button(app.t(profile).saveAndContinue).click();

  await expect(app.text(app.t(vehicles).none)).toBeVisible();
  await app.inspect('home-empty');
});

test('refusing consent, or closing the window, says "Sign-in cancelled"', async ({ app }) => {
  await app.open();
  await app.answerPopup(app.button('Sign in with UAE PASS'), '');
  await expect(app.role('alert')).toHaveText('Sign-in cancelled');

  const popup = await app.openPopup(app.button('Sign in with UAE PASS'));
  await expect(popup.getByText('Stand-in for development')).toBeVisible();
  await expect(app.role('alert')).toBeHidden();
  await popup.close();
  await expect(app.role('alert')).toHaveText('Sign-in cancelled');
});

test('an exchange that never answers ends in "Try again", which works', async ({ app, page }) => {
  await page.route('**/v1/auth/sign-in', () => {}, { times: 1 });
  await app.open();
  await app.answerPopup(app.button('Sign in with UAE PASS'), 'driver');
  await expect(app.button('Sign in with UAE PASS')).toHaveAttribute('aria-busy', 'true');
  await app.button('Try again').waitFor({ timeout: 60_000 });

  await app.answerPopup(app.button('Try again'), 'driver');
  await expect(app.text('Mariam Al Suwaidi')).toBeVisible();
});

test('a visitor switches language on Welcome and is told what their account can do', async ({
  app,
}) => {
  await app.open();
  await app.button(LANGUAGE_NAMES.ar).click();
  await app.answerPopup(app.button(auth.ar.signIn), 'visitor');
  await expect(app.text(profile.ar.limitedAccount.visitor)).toHaveCSS('direction', 'rtl');
  await app.inspect('profile-setup-visitor');

  await app.button(profile.ar.saveAndContinue).click();
  await expect(app.role('tablist')).toBeVisible();
  for (const service of ['/fines', '/licence', '/registration', '/permits/apply']) {
    await app.open(service);
    await expect(app.text('حساب الزائر غير مرتبط بها')).toBeVisible();
  }
  await app.inspect('visitor-refused');
  await app.button('طلب المساعدة').click();
  await expect(app.button(/800/)).toBeVisible();
});

test(
  'persona and language outlive a reload and an expired access token',
  { tag: '@bilingual' },
  async ({ app, city, page }) => {
    const other = app.locale === 'en' ? 'ar' : 'en';
    const choose = (option: string | RegExp) =>
      Promise.all([
        page.waitForResponse((response) => response.request().method() === 'PATCH'),
        app.role('radio', option).click(),
      ]);
    await app.enter('driver', '/profile');
    await choose(new RegExp(app.t(profile).personas.rider.title));
    await app.inspect('profile');
    await choose(LANGUAGE_NAMES[other]);

    await city.clock.advance(60);
    await Promise.all([
      page.waitForResponse((response) => response.url().endsWith('/v1/profile') && response.ok()),
      page.reload(),
    ]);
    await expect(app.role('radio', new RegExp(profile[other].personas.rider.title))).toBeChecked();
  },
);

test('a change that the server does not get is rolled back, with the reason', async ({
  app,
  context,
}) => {
  await app.enter('driver', '/profile');
  await context.setOffline(true);
  await app.role('radio', /Rider/).click();
  await expect(app.role('alert')).toContainText('There is no connection');
  await expect(app.role('radio', /Driver/)).toBeChecked();
});

test('after signing out, the next person sees nothing of the last', async ({
  app,
  city,
  context,
}) => {
  const driver = await newDriver(city);
  await driver.park(60);
  await app.enter(driver.key);
  await expect(app.role('timer')).toBeVisible();
  const signOut = async () => {
    await app.button('Profile').click();
    await app.button('Sign out').click();
    const logout = await app.openPopup(
      app.role('dialog').getByRole('button', { name: 'Sign out' }),
    );
    await expect.poll(() => logout.isClosed()).toBe(true);
  };
  const knownToUaePass = async () =>
    (await context.cookies()).find(({ name }) => name === 'uae-pass')?.value;
  await context.setOffline(true);
  await signOut();
  expect(await knownToUaePass()).toBe(driver.key);
  await context.setOffline(false);

  await app.answerPopup(app.button('Sign in with UAE PASS'), 'senior');
  await app.button('Save and continue').click();
  await expect(app.role('heading', 'Obaid')).toBeVisible();
  await expect(app.text('Add a vehicle to start parking')).toBeVisible();
  await expect(app.role('timer')).toBeHidden();

  await signOut();
  expect(await knownToUaePass()).toBe('');
});
