import { texts as auth } from '../../apps/mobile/src/features/auth/texts.ts';
import { texts } from '../../apps/mobile/src/features/profile/texts.ts';
import { signIn } from '../support/users.ts';
import { expect, test } from './support/fixtures.ts';

test('a language chosen on Welcome or offline reaches the profile, and an unsaved persona is not ticked', async ({
  app,
  city,
  context,
}) => {
  const { call, key } = await signIn(city);
  await call('PATCH /v1/profile', { body: { persona: 'driver' } });
  const savedLocale = async () => (await call('GET /v1/profile')).locale;

  await app.open('/profile');
  await app.button('العربية').click();
  await app.answerPopup(app.button(auth.ar.signIn), key);
  await expect.poll(savedLocale).toBe('ar');
  await expect(app.text(texts.ar.personaQuestion)).toBeVisible();

  await context.setOffline(true);
  await app.role('radio', 'English').click();
  for (const persona of [/^Rider/, /^Permit holder/]) await app.role('radio', persona).click();
  await expect(app.role('radio', /^Driver/)).toBeChecked();
  await context.setOffline(false);
  await expect.poll(savedLocale).toBe('en');
});
