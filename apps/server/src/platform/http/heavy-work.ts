import { finished } from 'node:stream/promises';
import type { Endpoint } from '@city/contract';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MINUTE_MS, SECOND_MS } from '@city/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createSemaphore, type Semaphore } from '../semaphore.ts';
import { callerKeyOf } from './admission.ts';

/** A caller waits for their own earlier transfers, and only briefly for other people's. */
const OWN_WAIT_MS = 15 * SECOND_MS;
const SHARED_WAIT_MS = 1.5 * SECOND_MS;
const LONGEST_TRANSFER_MS = 30 * MINUTE_MS;

interface Limits {
  perCaller: number;
  perProcess: number;
  weigh: (request: FastifyRequest) => number;
}

/** In megabytes. An upload is in memory several times over while it is checked and encrypted. */
const UPLOADS: Limits = {
  perCaller: MAX_FILE_MEGABYTES,
  perProcess: 3 * MAX_FILE_MEGABYTES,
  weigh: ({ headers }) =>
    Math.min(Number(headers['content-length']) || Infinity, MAX_FILE_BYTES) / 2 ** 20,
};
const DOWNLOADS: Limits = { perCaller: 2, perProcess: 4, weigh: () => 1 };

type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** Each endpoint has limits of its own, so that a file store that hangs does not stop PDFs. */
export function limitHeavyWork({ uploads, downloads }: Endpoint, handler: Handler): Handler {
  if (!uploads && !downloads) return handler;
  const { perCaller, perProcess, weigh } = uploads ? UPLOADS : DOWNLOADS;
  const shared = createSemaphore(perProcess, SHARED_WAIT_MS);
  const byCaller = new Map<string, Semaphore>();

  return async (request, reply) => {
    const caller = callerKeyOf(request);
    const own = byCaller.get(caller) ?? createSemaphore(perCaller, OWN_WAIT_MS);
    byCaller.set(caller, own);

    using held = new DisposableStack();
    held.defer(() => {
      if (own.isIdle()) byCaller.delete(caller);
    });
    held.use(await own.acquire(weigh(request)));
    held.use(await shared.acquire(weigh(request)));
    // An upload that was cut off while it waited would never end.
    if (request.socket.destroyed) return reply.hijack();

    held.use(setTimeout(() => request.socket.destroy(), LONGEST_TRANSFER_MS));
    await handler(request, reply);
    // What has not been read is still in memory.
    await finished(reply.raw).catch(() => {});
    return reply;
  };
}
