import { extname } from 'node:path';
import { MINUTE_MS, SECOND_MS } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';
import { createSemaphore } from '../../platform/semaphore.ts';
import { createThreadPool } from '../../platform/worker-thread-pool.ts';
import type { PdfFault } from './open-pdf-thread.ts';

/** Readers look this far for the header, since mailers and web servers put lines before it. */
const HEADER_WITHIN_BYTES = 1024;

const OPENING_MS = 20 * SECOND_MS;
const OPENING_BYTES = 300e6;
const WATCH_MS = 250;

const turns = createSemaphore(1, 15 * SECOND_MS);
const reader = createThreadPool<Uint8Array, PdfFault | undefined>(
  new URL(`open-pdf-thread${extname(import.meta.url)}`, import.meta.url).href,
  MINUTE_MS,
);

export const hasPdfHeader = (bytes: Buffer) =>
  bytes.subarray(0, HEADER_WITHIN_BYTES).includes('%PDF-');

/** A reader would open what is left of some such files, and show blank pages. */
function isCutShort(bytes: Buffer): boolean {
  const end = Math.max(0, bytes.lastIndexOf('%%EOF'), bytes.lastIndexOf('startxref'));
  return /\d obj\b/.test(bytes.toString('latin1', end));
}

/** A small file can unpack without end, so its thread is ended when it takes too long or too much. */
async function open(bytes: Buffer): Promise<PdfFault | undefined> {
  using _turn = await turns.acquire();
  const stop = new AbortController();
  const weigh = async () => {
    const heap = await reader.threads[0]?.getHeapStatistics().catch(() => undefined);
    if (heap && heap.used_heap_size + heap.external_memory > OPENING_BYTES) stop.abort();
  };
  using _deadline = setTimeout(() => stop.abort(), OPENING_MS);
  using _watch = setInterval(() => void weigh(), WATCH_MS);
  try {
    return await reader.run(bytes, { signal: stop.signal });
  } catch (error) {
    if (stop.signal.aborted) return 'damagedPdf';
    throw error;
  }
}

/** Refuses a PDF that an officer could not read. */
export async function checkPdf(bytes: Buffer): Promise<void> {
  const fault = isCutShort(bytes) ? 'damagedPdf' : await open(bytes);
  if (fault) throw new Refusal(fault);
}
