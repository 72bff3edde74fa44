import { randomUUID } from 'node:crypto';
import type { CardChoice, Order, Purchase } from '@city/contract';
import { MINUTE_MS, msBetween, type Locale } from '@city/domain';
import { hashSecret, randomSecret } from '../../apps/server/src/platform/secrets.ts';
import type { Person } from '../../dev/stand-ins/people.ts';
import { createApiClient } from './api-client.ts';
import { followRedirect, submitForm } from './pages.ts';
import type { City } from './start-city.ts';

export const RETURN_URL = 'citytransport://return';
export const PAST_ACCESS_TOKEN_MINUTES = 11;

/** Goes through UAE PASS as far as the app's return address, and gives what arrives there. */
export async function authorize(city: City, personKey: string, locale: Locale = 'en') {
  const codeVerifier = randomSecret();
  const { authorizeUrl } = await createApiClient(city.apiUrl)('POST /v1/auth/attempts', {
    body: { codeChallenge: hashSecret(codeVerifier), returnUrl: RETURN_URL, locale },
  });
  const returned = await followRedirect(await submitForm(authorizeUrl, { person: personKey }));
  const { state, code, error } = Object.fromEntries(new URL(returned).searchParams);
  return { grant: { state, code, codeVerifier }, error };
}

/** Signs in as one of the cast, by key, or as someone new with the given traits. */
export async function signIn(city: City, who: string | Partial<Person> = {}, locale?: Locale) {
  const key = typeof who === 'string' ? who : (await city.standIns.people.invent(who)).key;
  const callAsNobody = createApiClient(city.apiUrl);
  const { grant } = await authorize(city, key, locale);
  const signedIn = await callAsNobody('POST /v1/auth/sign-in', { body: grant });

  let current = { issuedAt: city.clock.now(), tokens: Promise.resolve(signedIn.tokens) };
  const accessToken = async () => {
    if (msBetween(current.issuedAt, city.clock.now()) > 5 * MINUTE_MS) {
      const tokens = current.tokens.then(({ refreshToken }) =>
        callAsNobody('POST /v1/auth/refresh', { body: { refreshToken } }),
      );
      current = { issuedAt: city.clock.now(), tokens };
    }
    return (await current.tokens).accessToken;
  };
  const call = createApiClient(city.apiUrl, accessToken);

  const reread = ({ id }: Purchase) => call('GET /v1/purchases/:id', { params: { id } });

  /** Begins a purchase at the quoted price, and stops before the pay page. */
  const order = async (wanted: Order | Order[], card?: CardChoice) => {
    const [first, ...more] = [wanted].flat();
    const basket = { order: first, ...(more.length > 0 && { moreOrders: more }) };
    const { amountFils } = await call('POST /v1/quotes', { body: basket });
    return call('POST /v1/purchases', {
      body: {
        ...basket,
        amountFils,
        card,
        idempotencyKey: randomUUID(),
        returnUrl: RETURN_URL,
      },
    });
  };

  /** Answers on the pay page and comes back through the server, as a browser would. */
  const pay = async (purchase: Purchase, choice = 'pay') => {
    await followRedirect(await submitForm(purchase.payUrl!, { choice }));
    return reread(purchase);
  };

  const buy = async (wanted: Order | Order[], choice?: string) => pay(await order(wanted), choice);

  return { ...signedIn, key, accessToken, call, reread, order, pay, buy };
}
