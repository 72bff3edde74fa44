import type { InputOf } from '@city/contract';
import { addMinutes } from '@city/domain';
import { RawReply } from '../../platform/http/raw-replies.ts';
import { returnToApp } from '../../platform/http/return-to-app.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { Refusal } from '../../platform/refusal.ts';
import { checkReturnUrl } from '../../platform/return-urls.ts';
import { hashSecret, randomSecret } from '../../platform/secrets.ts';
import { saveIdentity } from '../profile/index.ts';
import type { AuthContext } from './context.ts';
import { openSignIn } from './sign-in-tokens.ts';

/** Long enough to find the other phone and approve in the UAE PASS app. */
const ATTEMPT_MINUTES = 30;

const callbackUrl = ({ settings }: AuthContext) => `${settings.PUBLIC_URL}/v1/auth/callback`;

type Login = InputOf<'GET /v1/auth/login'>['query'];

const loginUrl = (context: AuthContext, login: Login) =>
  context.identity.authorizeUrl({ ...login, redirectUri: callbackUrl(context) });

/** UAE PASS's session can outlive ours in the browser, and would let the next person in as the last. */
const loginUrlByWayOfLogout = ({ identity, settings }: AuthContext, login: Login) =>
  identity.logoutUrl(
    `${settings.PUBLIC_URL}/v1/auth/login?${new URLSearchParams(login).toString()}`,
  );

export const forwardToLogin = (context: AuthContext, login: Login) =>
  new RawReply((reply) => reply.redirect(loginUrl(context, login), 303));

export async function beginSignIn(
  context: AuthContext,
  { codeChallenge, returnUrl, locale, keepsCookies }: InputOf<'POST /v1/auth/attempts'>['body'],
) {
  const { db, clock, settings } = context;
  checkReturnUrl(settings, returnUrl);
  const state = randomSecret();
  await db
    .insertInto('sign_in_attempts')
    .values({
      state,
      code_challenge: codeChallenge,
      return_url: returnUrl,
      locale,
      expires_at: addMinutes(clock.now(), ATTEMPT_MINUTES),
    })
    .execute();
  const addressOf = keepsCookies ? loginUrlByWayOfLogout : loginUrl;
  return { state, authorizeUrl: addressOf(context, { state, codeChallenge, locale }) };
}

/** Ties the code to its attempt, which makes PKCE hold whether or not UAE PASS enforces it. */
export async function forwardCallback(
  { db, identity }: AuthContext,
  { state, code, error }: InputOf<'GET /v1/auth/callback'>['query'],
) {
  const attempt = await db
    .selectFrom('sign_in_attempts')
    .select('return_url')
    .where('state', '=', state)
    .executeTakeFirst();
  if (!attempt) throw new Refusal('signInFailed');
  if (!code) {
    const outcome = error && identity.isCancellation(error) ? 'cancelled' : 'failed';
    return returnToApp(attempt.return_url, { state, error: outcome });
  }

  const codeHash = hashSecret(code);
  const earlierUse = db
    .selectFrom('sign_in_attempts')
    .select('state')
    .where('code_hash', '=', codeHash);
  await db
    .updateTable('sign_in_attempts')
    .set({ code_hash: codeHash })
    .where('state', '=', state)
    .where('code_hash', 'is', null)
    .where((eb) => eb.not(eb.exists(earlierUse)))
    .execute();
  return returnToApp(attempt.return_url, { state, code });
}

export async function completeSignIn(
  context: AuthContext,
  { state, code, codeVerifier, device }: InputOf<'POST /v1/auth/sign-in'>['body'],
) {
  const { db, clock, log, registry } = context;
  const attempt = await db
    .updateTable('sign_in_attempts')
    .set({ is_spent: true })
    .where((eb) =>
      eb.and({
        state,
        code_hash: hashSecret(code),
        code_challenge: hashSecret(codeVerifier),
        is_spent: false,
      }),
    )
    .where('expires_at', '>', clock.now())
    .returning('locale')
    .executeTakeFirst();
  if (!attempt) throw new Refusal('signInFailed');

  const identity = await context.identity.identify({
    code,
    codeVerifier,
    redirectUri: callbackUrl(context),
  });
  if (!identity) throw new Refusal('signInFailed');

  // Someone at the kerb must be able to sign in and pay while the registry is down.
  const person = identity.nationalId
    ? await unlessOutage(log, registry.findPerson(identity.nationalId))
    : undefined;
  const profile = await saveIdentity(context, identity, person, attempt.locale);
  return { profile, tokens: await openSignIn(context, profile.id, device ?? null) };
}
