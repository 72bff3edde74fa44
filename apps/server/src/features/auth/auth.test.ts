import { addMinutes } from '@city/domain';
import { describe, expect, test } from 'vitest';
import {
  authorize,
  createApiClient,
  followRedirect,
  RETURN_URL,
  signIn,
  cityForFile,
} from '../../../../../test/support/index.ts';
import { submitForm } from '../../../../../test/support/pages.ts';
import { hashSecret, randomSecret } from '../../platform/secrets.ts';

const city = await cityForFile();
const call = createApiClient(city.apiUrl);
const refresh = ({ refreshToken }) => call('POST /v1/auth/refresh', { body: { refreshToken } });
const profileWith = ({ accessToken }) =>
  createApiClient(city.apiUrl, () => accessToken)('GET /v1/profile');
const signInRequired = { status: 401, code: 'signInRequired' };

describe('signing in', () => {
  test('takes the name from UAE PASS, and the birth date and flags from the registry', async () => {
    expect((await signIn(city, 'senior', 'ar')).profile).toMatchObject({
      name: { en: 'Obaid Al Ketbi', ar: 'عبيد الكتبي' },
      nationalId: '784195400000022',
      dob: '1954-09-30',
      eligibility: { seniorCitizen: true, determination: false },
      persona: null,
      locale: 'ar',
    });
  });

  test('finds a returning user by uuid, refreshes their attributes and keeps their choices', async () => {
    const first = await signIn(city, { account: 'basic' });
    await first.call('PATCH /v1/profile', { body: { persona: 'rider', locale: 'ar' } });
    const again = await signIn(city, { key: first.key, lastName: { en: 'Saleh', ar: 'صالح' } });
    expect(again.profile).toMatchObject({
      id: first.profile.id,
      name: { en: 'Noor Saleh' },
      accountLevel: 'verified',
      persona: 'rider',
      locale: 'ar',
    });
  });

  test.each(['basic', 'visitor'])('gives a %s account no Emirates ID', async (key) => {
    expect((await signIn(city, key)).profile).toMatchObject({
      accountLevel: key,
      nationalId: null,
      dob: null,
    });
  });

  test('works while the registry is down, keeping what it said before', async () => {
    await signIn(city, 'determination');
    city.standIns.availability.set('registry', 'down');
    expect((await signIn(city, 'determination')).profile).toMatchObject({
      dob: '1986-01-23',
      eligibility: { determination: true },
    });
  });

  test('tells the app when the user backs out', async () => {
    expect((await authorize(city, '')).error).toBe('cancelled');
  });

  test('names UAE PASS when that is down', async () => {
    const { grant } = await authorize(city, 'driver');
    city.standIns.availability.set('uae-pass', 'down');
    await expect(call('POST /v1/auth/sign-in', { body: grant })).rejects.toMatchObject({
      status: 503,
      params: { service: 'uaePass' },
    });
  });

  test('needs the verifier, and accepts a code once', async () => {
    const { grant } = await authorize(city, 'driver');
    const exchange = (body) => call('POST /v1/auth/sign-in', { body });
    await expect(exchange({ ...grant, codeVerifier: randomSecret() })).rejects.toMatchObject({
      code: 'signInFailed',
    });
    await exchange(grant);
    await expect(exchange(grant)).rejects.toMatchObject({ code: 'signInFailed' });
  });

  test('refuses a code that was issued for another attempt', async () => {
    const { code } = (await authorize(city, 'driver')).grant;
    const codeVerifier = randomSecret();
    const { state } = await call('POST /v1/auth/attempts', {
      body: { codeChallenge: hashSecret(codeVerifier), returnUrl: RETURN_URL, locale: 'en' },
    });
    await followRedirect(`${city.apiUrl}/v1/auth/callback?state=${state}&code=${code}`);
    await expect(
      call('POST /v1/auth/sign-in', { body: { state, code, codeVerifier } }),
    ).rejects.toMatchObject({ code: 'signInFailed' });
  });

  test('gives Android’s browser a button too, since it may refuse a redirect to the app', async () => {
    const { authorizeUrl, state } = await call('POST /v1/auth/attempts', {
      body: { codeChallenge: hashSecret('a'), returnUrl: RETURN_URL, locale: 'en' },
    });
    const page = await fetch(await submitForm(authorizeUrl, { person: 'driver' }), {
      headers: { 'user-agent': 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0' },
    });
    const url = page.headers.get('refresh').replace('0; url=', '');
    expect(url).toContain(`${RETURN_URL}?`);
    expect(new URL(url).searchParams.get('state')).toBe(state);
    expect(await page.text()).toContain(`href="${url.replaceAll('&', '&amp;')}"`);
  });

  test('has UAE PASS ask who is there, whoever signed in on that browser before', async () => {
    const open = async (keepsCookies: boolean) => {
      const { authorizeUrl } = await call('POST /v1/auth/attempts', {
        body: { codeChallenge: hashSecret('a'), returnUrl: RETURN_URL, locale: 'ar', keepsCookies },
      });
      let [url, cookie] = [authorizeUrl, 'uae-pass=driver'];
      while (!url.startsWith(RETURN_URL)) {
        const page = await fetch(url, { redirect: 'manual', headers: { cookie } });
        if (page.ok) return page.text();
        [url, cookie] = [page.headers.get('location'), page.headers.get('set-cookie') ?? cookie];
      }
      return url;
    };
    expect(await open(false)).toContain('&code=');
    expect(await open(true)).toContain('اختر شخصية');
  });

  test('returns only to the app’s own addresses', async () => {
    const body = {
      codeChallenge: hashSecret('a'),
      returnUrl: `${RETURN_URL}.example`,
      locale: 'en' as const,
    };
    await expect(call('POST /v1/auth/attempts', { body })).rejects.toMatchObject({
      code: 'returnUrlNotAllowed',
    });
    await expect(
      call('POST /v1/auth/sign-out', { body: { refreshToken: 'a', returnUrl: body.returnUrl } }),
    ).rejects.toMatchObject({ code: 'returnUrlNotAllowed' });
  });
});

describe('tokens', () => {
  test('an access token lasts ten minutes, and a refresh gives a new pair and Home', async () => {
    const { tokens, profile, call: callAsUser } = await signIn(city);
    const vehicle = await callAsUser('POST /v1/vehicles', {
      body: { plate: { emirate: 'ajman', code: 'C', number: '77' } },
    });
    await city.pass(10);
    await expect(profileWith(tokens)).rejects.toMatchObject(signInRequired);
    const next = await refresh(tokens);
    expect(next.refreshToken).not.toBe(tokens.refreshToken);
    expect(await profileWith(next)).toEqual(profile);
    expect(next.dashboard.vehicles).toEqual([vehicle]);
    expect(next.accessExpiresAt).toBe(addMinutes(tokens.accessExpiresAt, 10).toISOString());
  });

  test('refresh tokens are stored only as hashes', async () => {
    const { tokens } = await signIn(city);
    const stored = JSON.stringify(await city.db.selectFrom('refresh_tokens').selectAll().execute());
    expect(stored).toContain(hashSecret(tokens.refreshToken));
    expect(stored).not.toContain(tokens.refreshToken);
  });

  test('refreshes that come close together get the same token', async () => {
    const { tokens } = await signIn(city);
    const [lost, rival] = await Promise.all([refresh(tokens), refresh(tokens)]);
    await city.pass(0.5);
    const repeated = await refresh(tokens);
    expect([rival.refreshToken, repeated.refreshToken]).toEqual([
      lost.refreshToken,
      lost.refreshToken,
    ]);
  });

  test('a refresh whose reply was lost can be repeated after any time offline', async () => {
    const { tokens, profile } = await signIn(city);
    for (const minutesOffline of [3, 3 * 1440]) {
      await refresh(tokens);
      await city.clock.advance(minutesOffline);
    }
    expect(await profileWith(await refresh(await refresh(tokens)))).toEqual(profile);
  });

  test('a thief who passes for an app that lost the reply is out when the owner returns', async () => {
    const { tokens: stolen } = await signIn(city);
    const owners = await refresh(stolen);
    await city.clock.advance(3);
    const thiefs = await refresh(stolen);
    await expect(refresh(owners)).rejects.toMatchObject(signInRequired);
    await expect(profileWith(thiefs)).rejects.toMatchObject(signInRequired);
  });

  test('a token whose successor has been used ends that sign-in and no other', async () => {
    const phone = await signIn(city);
    const tablet = await signIn(city, phone.key);
    const next = await refresh(await refresh(phone.tokens));
    await city.clock.advance(3);
    await expect(refresh(phone.tokens)).rejects.toMatchObject(signInRequired);
    await expect(refresh(next)).rejects.toMatchObject(signInRequired);
    await expect(profileWith(next)).rejects.toMatchObject(signInRequired);
    expect(await profileWith(await refresh(tablet.tokens))).toEqual(phone.profile);
  });

  test('signing out ends both tokens at once', async () => {
    const { tokens } = await signIn(city);
    await profileWith(tokens);
    await call('POST /v1/auth/sign-out', {
      body: { refreshToken: tokens.refreshToken, returnUrl: RETURN_URL },
    });
    await expect(profileWith(tokens)).rejects.toMatchObject(signInRequired);
    await expect(refresh(tokens)).rejects.toMatchObject(signInRequired);
  });

  test('a sign-in left unused for 90 days lapses and is purged', async () => {
    const { tokens } = await signIn(city);
    await city.clock.advance(92 * 1440);
    await expect(refresh(tokens)).rejects.toMatchObject(signInRequired);
    await city.pass(0);
    expect(await city.db.selectFrom('refresh_tokens').selectAll().execute()).toEqual([]);
  });
});
