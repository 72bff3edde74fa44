import { extname } from 'node:path';
import { localise, MINUTE_MS } from '@city/domain';
import { createThreadPool } from '../../platform/worker-thread-pool.ts';
import type { Paper } from './parts.ts';
import type { Page } from './pdf-thread.ts';
import { paperTexts } from './texts.ts';

/** Typst is synchronous. The release bundle has the thread's file beside it too, compiled. */
const thread = createThreadPool<Page, Uint8Array>(
  new URL(`pdf-thread${extname(import.meta.url)}`, import.meta.url).href,
  10 * MINUTE_MS,
);

export async function renderPdf({ summary, side, qrCode }: Paper): Promise<Buffer> {
  const { title, standing } = summary;
  const sides = localise((locale) => ({
    ...side(locale),
    issuer: paperTexts[locale].issuer,
    title: title[locale],
    standing: standing.name[locale],
  }));
  return Buffer.from(await thread.run({ sides, tone: standing.tone, qrCode }));
}
