import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { create as attachment } from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** What a handler returns when its answer is not a value to serialise. */
export class RawReply {
  readonly send: (reply: FastifyReply) => FastifyReply;
  constructor(send: RawReply['send']) {
    this.send = send;
  }
}

const JSON_TYPE = 'application/json; charset=utf-8';

/** For a large value that PostgreSQL has already serialised. */
export function jsonText(text: string): RawReply {
  const bytes = Buffer.from(text);
  return new RawReply((reply) => reply.type(JSON_TYPE).send(bytes));
}

/** Always an attachment, so that no browser runs what is in it as a page of ours. */
export function download(file: {
  name: string;
  contentType: string;
  bytes: Buffer | Readable;
}): RawReply {
  const headers = {
    'content-disposition': attachment(file.name),
    'x-content-type-options': 'nosniff',
  };
  return new RawReply((reply) => reply.type(file.contentType).headers(headers).send(file.bytes));
}

/** Large public JSON: loaded and compressed once a revision, and not sent to whoever has it. */
export function revisedJson(load: () => Promise<unknown>) {
  let latest: { revision: string; reply: Promise<RawReply> } | undefined;

  return async (revision: string): Promise<RawReply> => {
    if (latest?.revision !== revision)
      latest = { revision, reply: load().then((value) => prepareJson(value, revision)) };
    try {
      return await latest.reply;
    } catch (error) {
      latest = undefined;
      throw error;
    }
  };
}

async function prepareJson(value: unknown, revision: string): Promise<RawReply> {
  const etag = `W/"${revision}"`;
  const plain = Buffer.from(JSON.stringify(value));
  const compressed = await promisify(gzip)(plain);

  return new RawReply((reply) => {
    const { headers } = reply.request;
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding, origin' });
    if (headers['if-none-match']?.includes(revision)) return reply.code(304).send();
    reply.type(JSON_TYPE);
    if (!headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
    return reply.header('content-encoding', 'gzip').send(compressed);
  });
}
