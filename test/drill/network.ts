import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { request } from 'undici';
import type { Dice } from './dice.ts';

type Answer = Awaited<ReturnType<typeof forward>>;
type Route = (
  sendTo: (origin: string) => Promise<Answer>,
  path?: string,
) => Promise<Partial<Answer>>;
type Tally = (what: string) => void;

async function forward({ url, method, headers }: IncomingMessage, body: Buffer, origin: string) {
  const reply = await request(origin + url, { method, headers, body });
  const bytes = Buffer.from(await reply.body.arrayBuffer());
  return { status: reply.statusCode, headers: reply.headers, bytes };
}

export async function startProxy(route: Route) {
  const server = createServer((incoming, outgoing) => {
    buffer(incoming)
      .then((body) => route((origin) => forward(incoming, body, origin), incoming.url))
      .then(({ status, headers, bytes }) => outgoing.writeHead(status!, headers).end(bytes))
      .catch(() => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}

export function inTurn(origins: string[]): Route {
  let turn = 0;
  return (sendTo) => sendTo(origins[turn++ % origins.length]);
}

const PAST_EVERY_DEADLINE_MS = 11_000;

const CALL_FAULTS = {
  none: 191,
  'calls refused': 4,
  'calls failed after succeeding': 4,
  'calls timed out': 1,
};

export const withFaultyCalls =
  (origin: string, dice: Dice, tally: Tally, storm: AbortSignal): Route =>
  async (sendTo) => {
    const fault = storm.aborted ? 'none' : dice.weighted(CALL_FAULTS);
    if (fault === 'none') return sendTo(origin);
    tally(fault);
    if (fault !== 'calls refused') await sendTo(origin);
    if (fault === 'calls timed out') await sleep(PAST_EVERY_DEADLINE_MS, null, { ref: false });
    return { status: 503 };
  };

const WEBHOOK_FAULTS = {
  none: 4,
  'webhooks dropped': 2,
  'webhooks repeated': 2,
  'webhooks held back': 2,
};

export const withFaultyWebhooks =
  (deliver: Route, dice: Dice, tally: Tally): Route =>
  async (sendTo, path) => {
    const fault = path === '/v1/payments/webhook' ? dice.weighted(WEBHOOK_FAULTS) : 'none';
    if (fault !== 'none') tally(fault);
    if (fault === 'webhooks dropped') return { status: 200 };
    if (fault === 'webhooks repeated') return Promise.any([deliver(sendTo), deliver(sendTo)]);
    if (fault === 'webhooks held back') await sleep(dice.pick([200, 1000, 4000]));
    return deliver(sendTo);
  };
