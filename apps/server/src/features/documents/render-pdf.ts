import { extname } from 'node:path';
import { localise, MINUTE_MS } from '@city/domain';
import { Piscina } from 'piscina';
import type { Paper } from './paper.ts';
import type { Page } from './pdf-thread.ts';
import { texts } from './texts.ts';

/** Typst is synchronous. The release bundle has the thread's file beside it too, compiled. */
const thread = new Piscina<Page, Uint8Array>({
  filename: new URL(`pdf-thread${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * MINUTE_MS,
});

export async function renderPdf({ summary, side, qrCode }: Paper): Promise<Buffer> {
  const { title, standing } = summary;
  const sides = localise((locale) => ({
    ...side(locale),
    issuer: texts[locale].issuer,
    title: title[locale],
    standing: standing.name[locale],
  }));
  return Buffer.from(await thread.run({ sides, tone: standing.tone, qrCode }));
}
