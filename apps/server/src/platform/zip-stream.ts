import { Readable } from 'node:stream';
import { Zip, ZipDeflate } from 'fflate';

type Entries = AsyncIterable<{ name: string; bytes: Uint8Array }>;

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
    entry.push(bytes, true);
    yield* written.splice(0);
  }
  zip.end();
  yield* written;
}

/** Asks for an entry only when the one before it has been read, so memory holds one at a time. */
export const zipStream = (entries: Entries) =>
  Readable.from(chunksOf(entries), { objectMode: false });
