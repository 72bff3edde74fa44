import { expect, test } from 'vitest';
import {
  authorize,
  cityForFile,
  createApiClient,
  signIn,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();
const end = (user, { id }) => user.call('DELETE /v1/sign-ins/:id', { params: { id } });

test('a user sees where they are signed in, and only they can end a sign-in', async () => {
  const [user, stranger] = [await signIn(city), await signIn(city)];
  await city.clock.advance(1);
  const device = { platform: 'android', name: 'Pixel 9' };
  const { grant } = await authorize(city, user.key);
  const { tokens } = await user.call('POST /v1/auth/sign-in', { body: { ...grant, device } });
  const phone = createApiClient(city.apiUrl, () => tokens.accessToken);

  const signIns = await user.call('GET /v1/sign-ins');
  expect(signIns).toMatchObject([
    { isCurrent: true, device: null },
    { isCurrent: false, device, lastUsedAt: city.clock.now().toISOString() },
  ]);
  await expect(end(stranger, signIns[1])).rejects.toMatchObject({ code: 'notFound' });
  await phone('GET /v1/profile');

  await end(user, signIns[1]);
  await expect(phone('GET /v1/profile')).rejects.toMatchObject({ code: 'signInRequired' });
  await expect(
    phone('POST /v1/auth/refresh', { body: { refreshToken: tokens.refreshToken } }),
  ).rejects.toMatchObject({ code: 'signInRequired' });
  expect(await user.call('GET /v1/sign-ins')).toEqual([signIns[0]]);
});

test('the twenty-first sign-in ends the one that was used longest ago', async () => {
  const first = await signIn(city);
  await city.clock.advance(1);
  const [second] = await Array.fromAsync({ length: 19 }, () => signIn(city, first.key));
  expect(await first.call('GET /v1/sign-ins')).toHaveLength(20);

  await signIn(city, first.key);
  await expect(first.call('GET /v1/profile')).rejects.toMatchObject({ code: 'signInRequired' });
  expect(await second.call('GET /v1/sign-ins')).toHaveLength(20);
});
