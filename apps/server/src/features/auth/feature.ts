import { DAY_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import { createAccessTokens } from './access-tokens.ts';
import type { AuthContext } from './context.ts';
import { endSignIn, listSignIns } from './own-sign-ins.ts';
import { purgeSignIns } from './purge-sign-ins.ts';
import { beginSignIn, completeSignIn, forwardCallback, forwardToLogin } from './sign-in.ts';
import { refreshSignIn, signOut } from './sign-in-tokens.ts';

export function authFeature(dependencies: Omit<AuthContext, 'accessTokens'>) {
  const context = { ...dependencies, accessTokens: createAccessTokens(dependencies) };
  const feature: Feature = {
    routes: {
      'POST /v1/auth/attempts': ({ body }) => beginSignIn(context, body),
      'GET /v1/auth/login': async ({ query }) => forwardToLogin(context, query),
      'GET /v1/auth/callback': ({ query }) => forwardCallback(context, query),
      'POST /v1/auth/sign-in': ({ body }) => completeSignIn(context, body),
      'POST /v1/auth/refresh': ({ body }) => refreshSignIn(context, body.refreshToken),
      'POST /v1/auth/sign-out': ({ body }) => signOut(context, body),
      'GET /v1/sign-ins': (caller) => listSignIns(context, caller),
      'DELETE /v1/sign-ins/:id': ({ userId, params }) => endSignIn(context, userId, params.id),
    },
    schedules: [{ name: 'purge-sign-ins', everyMs: DAY_MS, run: () => purgeSignIns(context) }],
  };
  const { authenticate, noteEndedSignIn } = context.accessTokens;
  return { ...feature, authenticate, noteEndedSignIn };
}
