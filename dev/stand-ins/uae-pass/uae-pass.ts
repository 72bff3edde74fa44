import { randomUUID } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { table } from '../page.ts';
import type { People, Person } from '../people.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { claimsOf } from './claims.ts';
import { sendSignInPage } from './sign-in-page.ts';

const CLIENT = { id: 'city-transport-development', secret: 'uae-pass-development-secret' };
const CLIENT_AUTHORIZATION = `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`;

const SESSION = /\buae-pass=([^;]+)/;
const sessionCookie = (personKey = '') => `uae-pass=${personKey}; Path=/uae-pass/; HttpOnly`;

type Fields = Record<string, string | undefined>;

/** It ignores PKCE, as the real service may, so that tests prove that our own server enforces it. */
export function createUaePass({ apiUrl }: StandInContext, people: People): StandIn {
  const redirectUri = `${apiUrl}/v1/auth/callback`;
  const codes = new Map<string, { person: Person; scope: string }>();
  const accessTokens: typeof codes = new Map();

  const isRegistered = (query: Fields) =>
    query.response_type === 'code' &&
    query.client_id === CLIENT.id &&
    query.redirect_uri === redirectUri &&
    query.scope &&
    query.acr_values;

  function sendBack(reply: FastifyReply, { scope = '', state = '' }: Fields, person?: Person) {
    const code = randomUUID();
    if (person) codes.set(code, { person, scope });
    const answer = new URLSearchParams(
      person ? { code, state } : { error: 'access_denied', state },
    );
    return reply
      .header('set-cookie', sessionCookie(person?.key))
      .redirect(`${redirectUri}?${answer.toString()}`, 303);
  }

  return {
    title: 'UAE PASS',
    path: 'uae-pass',
    environment: (url) => ({
      UAE_PASS_URL: url,
      UAE_PASS_CLIENT_ID: CLIENT.id,
      UAE_PASS_CLIENT_SECRET: CLIENT.secret,
    }),

    routes(http) {
      http.get<{ Querystring: Fields }>('/authorize', ({ headers, query }, reply) => {
        if (!isRegistered(query)) return reply.code(400).send({ error: 'invalid_request' });
        const known = people.byKey(SESSION.exec(headers.cookie ?? '')?.[1] ?? '');
        if (known) return sendBack(reply, query, known);
        return sendSignInPage(reply, people.all(), query.ui_locales === 'ar' ? 'ar' : 'en');
      });

      http.post<{ Querystring: Fields; Body: Fields }>(
        '/authorize',
        async ({ query, body }, reply) => {
          const person =
            body.person === 'new' ? await people.invent() : people.byKey(body.person ?? '');
          return sendBack(reply, query, person);
        },
      );

      http.get<{ Querystring: Fields }>('/logout', ({ query }, reply) =>
        reply.header('set-cookie', sessionCookie()).redirect(query.redirect_uri ?? '/'),
      );

      http.post<{ Body: Fields }>('/token', ({ headers, body: { code = '', ...body } }, reply) => {
        if (headers.authorization !== CLIENT_AUTHORIZATION)
          return reply.code(401).send({ error: 'invalid_client' });
        const grant = codes.get(code);
        codes.delete(code);
        if (
          !grant ||
          body.grant_type !== 'authorization_code' ||
          body.redirect_uri !== redirectUri
        ) {
          return reply.code(400).send({ error: 'invalid_grant' });
        }
        const token = randomUUID();
        accessTokens.set(`Bearer ${token}`, grant);
        return { access_token: token, token_type: 'Bearer', scope: grant.scope, expires_in: 3600 };
      });

      http.get('/userinfo', ({ headers }, reply) => {
        const grant = accessTokens.get(headers.authorization ?? '');
        return grant
          ? claimsOf(grant.person, grant.scope)
          : reply.code(401).send({ error: 'invalid_token' });
      });
    },

    panel: () =>
      table(
        ['Person', 'Who they are', 'Emirates ID'],
        people
          .all()
          .map((person) => [
            `${person.firstName.en} ${person.lastName.en}`,
            person.about.en,
            person.emiratesId ?? 'None',
          ]),
      ),
  };
}
