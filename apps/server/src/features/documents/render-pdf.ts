import { extname } from 'node:path';
import { localise, MINUTE_MS, type Locale, type Localised } from '@city/domain';
import { createThreadPool } from '../../platform/worker-thread-pool.ts';
import type { Paper } from './parts.ts';
import type { Job } from './pdf-thread.ts';
import { refundFacts } from './receipt-paper.ts';
import { paperTexts } from './texts.ts';

/** Typst is synchronous. The release bundle has the thread's file beside it too, compiled. */
const thread = createThreadPool<Job, Uint8Array>(
  new URL(`pdf-thread${extname(import.meta.url)}`, import.meta.url).href,
  10 * MINUTE_MS,
);

export async function renderPdf({ summary, side, qrCode }: Paper): Promise<Buffer> {
  const { title, standing } = summary;
  const sides = localise((locale) => {
    const said = side(locale);
    return {
      ...said,
      facts: [...said.facts, ...refundFacts(summary, locale)],
      issuer: paperTexts[locale].issuer,
      title: title[locale],
      standing: standing.name[locale],
    };
  });
  return Buffer.from(
    await thread.run({ template: 'document', page: { sides, tone: standing.tone }, qrCode }),
  );
}

interface Table extends Record<'title' | 'subtitle' | 'note', string> {
  locale: Locale;
  headings: string[];
  rows: string[][];
  totals: string[];
}

export async function renderTable(table: Table): Promise<Buffer> {
  const page = { ...table, issuer: paperTexts[table.locale].issuer };
  return Buffer.from(await thread.run({ template: 'table', page }));
}

interface Sign extends Record<'title' | 'name' | 'action' | 'note', Localised> {
  code: string;
  link: string;
}

export async function renderSign({ link, ...sign }: Sign): Promise<Buffer> {
  const issuer = localise((locale) => paperTexts[locale].issuer);
  const page = { ...sign, issuer, host: new URL(link).host };
  return Buffer.from(await thread.run({ template: 'sign', page, qrCode: link }));
}
