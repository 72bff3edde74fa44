import { readFile } from 'node:fs/promises';
import type { Localised, Standing } from '@city/domain';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { toString as drawQrCode } from 'qrcode';
import type { Side } from './parts.ts';

export interface Page {
  sides: Localised<Side & { issuer: string; title: string; standing: string }>;
  tone: Standing['tone'];
  qrCode?: string;
}

/** Typst remembers its work, and so grows until it is told to forget what this many pages did not use. */
const CACHE_AGE = 10;

const readFont = (weight: string) => {
  const name = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  return readFile(new URL(import.meta.resolve(name)));
};

const template = await readFile(new URL('document.typ', import.meta.url), 'utf8');
const fontBlobs = await Promise.all(['400Regular', '700Bold'].map(readFont));
const compiler = NodeCompiler.create({ fontArgs: [{ fontBlobs }] });

/** The page reaches the template as data, so nothing in it is read as markup. */
export default async function typeset({ qrCode, ...page }: Page): Promise<Uint8Array> {
  const qrSvg = qrCode ? await drawQrCode(qrCode, { type: 'svg' }) : null;
  const inputs = { page: JSON.stringify({ ...page, qrSvg }) };
  const pdf = compiler.pdf({ mainFileContent: template, inputs });
  compiler.evictCache(CACHE_AGE);
  return pdf;
}
