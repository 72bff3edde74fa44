import { Type } from 'typebox';
import { outsideService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';
import type { IdentityProvider } from './identity-provider.ts';
import { Claims, identityFromClaims } from './uae-pass-claims.ts';

const PROFILE_SCOPE = 'urn:uae:digitalid:profile:general';
/** Visitors can sign in only when the last two are asked for. */
const SCOPES = [PROFILE_SCOPE, `${PROFILE_SCOPE}:profileType`, `${PROFILE_SCOPE}:unifiedId`];
const BROWSER_FLOW = 'urn:safelayer:tws:policies:authentication:level:low';
const CANCELLATIONS = new Set([
  'access_denied',
  'cancelledOnApp',
  'login_required',
  'invalid_request',
]);

const TokenReply = Type.Object({ access_token: Type.String() });

/** Two calls, and one to the registry, must fit in the 30 seconds that the app waits. */
const call = outsideService('uaePass', 12_000);

/** UAE PASS is plain OAuth 2.0, with no ID token and no discovery: identity comes from userinfo. */
export function connectUaePass(settings: Settings): IdentityProvider {
  const { UAE_PASS_URL: base, UAE_PASS_CLIENT_ID: clientId } = settings;
  const credentials = Buffer.from(`${clientId}:${settings.UAE_PASS_CLIENT_SECRET}`).toString(
    'base64',
  );

  return {
    authorizeUrl({ state, codeChallenge, redirectUri, locale }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        scope: SCOPES.join(' '),
        acr_values: BROWSER_FLOW,
        ui_locales: locale,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return `${base}/authorize?${query.toString()}`;
    },

    logoutUrl: (redirectUri) => `${base}/logout?redirect_uri=${encodeURIComponent(redirectUri)}`,

    isCancellation: (error) => CANCELLATIONS.has(error),

    async identify({ code, codeVerifier, redirectUri }) {
      const token = await call(`${base}/token`, {
        method: 'POST',
        headers: {
          authorization: `Basic ${credentials}`,
          'content-type': 'application/x-www-form-urlencoded',
        },
        body: new URLSearchParams({
          grant_type: 'authorization_code',
          code,
          redirect_uri: redirectUri,
          code_verifier: codeVerifier,
        }).toString(),
      });
      if (token.status === 400) return undefined;

      const authorization = `Bearer ${token.read(TokenReply).access_token}`;
      const userinfo = await call(`${base}/userinfo`, { headers: { authorization } });
      return identityFromClaims(userinfo.read(Claims));
    },
  };
}
