import { MAX_DEVICE_NAME_LENGTH } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, Exact, Id, Locale, Moment, Nullable, ReturnUrl, Text } from '../shapes.ts';
import { Dashboard } from './dashboard.ts';
import { Profile } from './profile.ts';

const Tokens = Type.Object({
  accessToken: Type.String(),
  accessExpiresAt: Moment,
  refreshToken: Type.String(),
});
export type Tokens = Static<typeof Tokens>;

const Device = Exact({
  platform: Type.Enum(['ios', 'android', 'web']),
  name: Text(MAX_DEVICE_NAME_LENGTH),
});

const SignIn = Type.Object({
  id: Id,
  device: Nullable(Device),
  isCurrent: Type.Boolean(),
  signedInAt: Moment,
  /** To within the life of an access token. */
  lastUsedAt: Moment,
});
export type SignIn = Static<typeof SignIn>;

const State = Text(100);
const AuthorizationCode = Text(2000);
const CodeChallenge = Type.String({ pattern: '^[\\w-]{43}$' });
const RefreshToken = Text(100);

export const authEndpoints = defineEndpoints({
  'POST /v1/auth/attempts': {
    audience: 'public',
    summary: 'Begin a UAE PASS sign-in with an S256 PKCE challenge',
    body: Exact({
      codeChallenge: CodeChallenge,
      returnUrl: ReturnUrl,
      locale: Locale,
      keepsCookies: Type.Optional(Type.Boolean()),
    }),
    response: Type.Object({ state: Type.String(), authorizeUrl: Type.String() }),
  },
  'GET /v1/auth/login': {
    audience: 'public',
    summary: 'Where UAE PASS’s logout returns before a sign-in; forwards to its login',
    query: Type.Object({ state: State, codeChallenge: CodeChallenge, locale: Locale }),
    redirects: true,
  },
  'GET /v1/auth/callback': {
    audience: 'public',
    summary: 'Where UAE PASS returns; forwards to the app',
    query: Type.Object({
      state: State,
      code: Type.Optional(AuthorizationCode),
      error: Type.Optional(Text(200)),
    }),
    redirects: true,
  },
  'POST /v1/auth/sign-in': {
    audience: 'public',
    summary: 'Exchange the authorization code for tokens',
    body: Exact({
      state: State,
      code: AuthorizationCode,
      codeVerifier: Type.String({ pattern: '^[\\w.~-]{43,128}$' }),
      device: Type.Optional(Device),
    }),
    response: Type.Object({ tokens: Tokens, profile: Profile }),
  },
  'POST /v1/auth/refresh': {
    audience: 'public',
    summary: 'Exchange a refresh token for the next pair of tokens, and read Home with them',
    body: Exact({ refreshToken: RefreshToken }),
    response: Type.Object({ ...Tokens.properties, dashboard: Type.Optional(Dashboard) }),
  },
  'POST /v1/auth/sign-out': {
    audience: 'public',
    summary: 'End the sign-in to which a refresh token belongs, and say where to end UAE PASS’s',
    body: Exact({ refreshToken: RefreshToken, returnUrl: ReturnUrl }),
    response: Type.Object({ logoutUrl: Type.String() }),
  },
  'GET /v1/sign-ins': {
    audience: 'user',
    summary: 'List where the user is signed in',
    response: Type.Array(SignIn),
  },
  'DELETE /v1/sign-ins/:id': {
    audience: 'user',
    summary: 'End one of the user’s sign-ins',
    params: ById,
  },
});
