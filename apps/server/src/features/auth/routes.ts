import type { Routes } from '../../platform/http/routes.ts';
import type { AuthContext } from './context.ts';
import { endSignIn, listSignIns } from './own-sign-ins.ts';
import { beginSignIn, completeSignIn, forwardCallback, forwardToLogin } from './sign-in.ts';
import { refreshSignIn, signOut } from './sign-in-tokens.ts';

export const routes = (context: AuthContext): Partial<Routes> => ({
  'POST /v1/auth/attempts': ({ body }) => beginSignIn(context, body),
  'GET /v1/auth/login': async ({ query }) => forwardToLogin(context, query),
  'GET /v1/auth/callback': ({ query }) => forwardCallback(context, query),
  'POST /v1/auth/sign-in': ({ body }) => completeSignIn(context, body),
  'POST /v1/auth/refresh': ({ body }) => refreshSignIn(context, body.refreshToken),
  'POST /v1/auth/sign-out': ({ body }) => signOut(context, body),
  'GET /v1/sign-ins': (caller) => listSignIns(context, caller),
  'DELETE /v1/sign-ins/:id': ({ userId, params }) => endSignIn(context, userId, params.id),
});
