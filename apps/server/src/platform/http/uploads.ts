import { unescape } from 'node:querystring';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@city/domain';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** Room for the boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

const tooLarge = () => new Refusal('fileTooLarge', { maxMegabytes: MAX_FILE_MEGABYTES });

const notOneFile = () =>
  new Refusal('invalidRequest', {
    detail: 'the body must be multipart with one file and no other field',
  });

/** Reads the one file of a multipart request. One that announces too much is refused unread. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + ENVELOPE_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } });
    if (!part) throw notOneFile();
    const bytes = Buffer.concat(await Array.fromAsync<Buffer>(part.file));
    // Asked here, because the library's own check can miss a cut that falls between two chunks.
    if (part.file.truncated) throw tooLarge();
    // React Native percent-encodes the name.
    return { name: unescape(part.filename ?? ''), bytes };
  } catch (error) {
    throw error instanceof Refusal ? error : notOneFile();
  }
}
