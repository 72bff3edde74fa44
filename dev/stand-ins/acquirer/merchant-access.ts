import { randomUUID } from 'node:crypto';
import { addMs, hasPassed, SECOND_MS } from '@city/domain';
import type { FastifyInstance, FastifyReply, onRequestAsyncHookHandler } from 'fastify';
import type { Clock } from '../../../apps/server/src/platform/clock.ts';

export const API_KEY = 'acquirer-development-key';
const TOKEN_SECONDS = 300;
const MEDIA_TYPES = ['application/vnd.ni-identity.v1+json', 'application/vnd.ni-payment.v2+json'];

export const refuse = (reply: FastifyReply, code: number, errorCode: string) =>
  reply.code(code).send({ code, errors: [{ errorCode }] });

/** Issues access tokens, and returns the hook that demands one. */
export function registerMerchantAccess(
  http: FastifyInstance,
  clock: Clock,
): onRequestAsyncHookHandler {
  const expiries = new Map<string, Date>();

  http.removeContentTypeParser('application/json');
  http.addContentTypeParser(
    MEDIA_TYPES,
    { parseAs: 'string' },
    async (_request: unknown, text: string) => JSON.parse(text || '{}') as unknown,
  );

  http.post('/identity/auth/access-token', ({ headers }, reply) => {
    if (headers.authorization !== `Basic ${API_KEY}`) return refuse(reply, 400, 'badTokenRequest');
    const token = randomUUID();
    expiries.set(`Bearer ${token}`, addMs(clock.now(), TOKEN_SECONDS * SECOND_MS));
    return { access_token: token, expires_in: TOKEN_SECONDS };
  });

  return async ({ headers }, reply) => {
    const expiry = expiries.get(headers.authorization ?? '');
    if (!expiry || hasPassed(expiry, clock.now())) await refuse(reply, 401, 'unauthorized');
  };
}
