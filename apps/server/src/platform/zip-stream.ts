import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Zip, ZipDeflate } from 'fflate';

type Entries = AsyncIterable<{ name: string; bytes: Uint8Array }>;

const BYTES_AT_A_TIME = 256 * 1024;

async function* chunksOf(entries: Entries) {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for await (const { name, bytes } of entries) {
    // Photos and PDFs do not shrink, and trying would hold up other requests.
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += BYTES_AT_A_TIME) {
      entry.push(bytes.subarray(start, start + BYTES_AT_A_TIME));
      yield* written.splice(0);
      await yieldToEventLoop();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}

/** Asks for an entry only when the one before it has been read, so memory holds one at a time. */
export const zipStream = (entries: Entries) =>
  Readable.from(chunksOf(entries), { objectMode: false });
