import { extname } from 'node:path';
import { localise, MINUTE_MS } from '@city/domain';
import { createSideThread } from '../../platform/side-thread.ts';
import type { Paper } from './paper.ts';
import type { Page } from './pdf-thread.ts';
import { texts } from './texts.ts';

/** Typst is synchronous. The release bundle has the thread's file beside it too, compiled. */
const thread = createSideThread<Page, Uint8Array>(
  new URL(`pdf-thread${extname(import.meta.url)}`, import.meta.url).href,
  10 * MINUTE_MS,
);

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
