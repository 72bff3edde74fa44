import { SECOND_MS } from '@city/domain';
import { Type } from 'typebox';
import { outsideService } from '../../platform/outside-service.ts';
import type { Settings } from '../../platform/settings.ts';

const IDENTITY_JSON = 'application/vnd.ni-identity.v1+json';
const PAYMENT_JSON = 'application/vnd.ni-payment.v2+json';

const TokenReply = Type.Object({ access_token: Type.String() });

const call = outsideService('bank', 10 * SECOND_MS);

/** Calls N-Genius with an access token, which lasts five minutes and is renewed when refused. */
export function createNGeniusClient(settings: Settings) {
  let token: Promise<string> | undefined;

  async function requestToken(): Promise<string> {
    try {
      const reply = await call(`${settings.NGENIUS_URL}/identity/auth/access-token`, {
        method: 'POST',
        headers: {
          authorization: `Basic ${settings.NGENIUS_API_KEY}`,
          'content-type': IDENTITY_JSON,
          accept: IDENTITY_JSON,
        },
      });
      return reply.read(TokenReply).access_token;
    } catch (error) {
      token = undefined;
      throw error;
    }
  }

  return async (method: 'GET' | 'POST' | 'PUT', url: string, body?: object) => {
    const send = async (bearer: Promise<string>) =>
      call(url, {
        method,
        headers: {
          authorization: `Bearer ${await bearer}`,
          'content-type': PAYMENT_JSON,
          accept: PAYMENT_JSON,
        },
        body: body && JSON.stringify(body),
      });

    const used = (token ??= requestToken());
    const reply = await send(used);
    if (reply.status !== 401) return reply;
    // Calls refused together share one renewal.
    if (token === used) token = undefined;
    return send((token ??= requestToken()));
  };
}
