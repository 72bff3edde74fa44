import * as oidc from 'openid-client';
import { beginOutsideCall, Outage } from '../../platform/outside-service.ts';
import { hashSecret } from '../../platform/secrets.ts';
import type { Settings } from '../../platform/settings.ts';
import type { StaffProvider } from './staff-provider.ts';

const DEADLINE_SECONDS = 10;

const isRefusal = (error: unknown) =>
  error instanceof oidc.AuthorizationResponseError ||
  (error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant');

function throwOutage(cause: unknown): never {
  throw new Outage('staffProvider', 'did not answer as agreed', { cause });
}

export function connectStaffProvider(settings: Settings): StaffProvider {
  const issuer = new URL(settings.STAFF_OIDC_ISSUER);
  // Asked at each sign-in, so that the server starts while the provider is down.
  const discover = () =>
    oidc.discovery(
      issuer,
      settings.STAFF_OIDC_CLIENT_ID,
      undefined,
      oidc.ClientSecretBasic(settings.STAFF_OIDC_CLIENT_SECRET),
      {
        timeout: DEADLINE_SECONDS,
        execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      },
    );

  return {
    async authorizeUrl({ state, codeVerifier }, redirectUri, locale) {
      beginOutsideCall('staffProvider');
      return oidc.buildAuthorizationUrl(await discover().catch(throwOutage), {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        state,
        code_challenge: hashSecret(codeVerifier),
        code_challenge_method: 'S256',
        // Otherwise the next person at a shared desk would be let in as the last.
        prompt: 'login',
        ui_locales: locale,
      }).href;
    },

    async identify({ state, codeVerifier }, callbackUrl) {
      if (callbackUrl.searchParams.get('state') !== state) return undefined;
      beginOutsideCall('staffProvider');
      try {
        const provider = await discover();
        const tokens = await oidc.authorizationCodeGrant(provider, callbackUrl, {
          expectedState: state,
          pkceCodeVerifier: codeVerifier,
          idTokenExpected: true,
        });
        const subject = (tokens.claims() as oidc.IDToken).sub;
        const claims = await oidc.fetchUserInfo(provider, tokens.access_token, subject);
        const email = claims.email_verified === false ? undefined : claims.email;
        return { subject, email, name: claims.name };
      } catch (error) {
        return isRefusal(error) ? undefined : throwOutage(error);
      }
    },
  };
}
