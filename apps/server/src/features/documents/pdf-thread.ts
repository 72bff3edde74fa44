import { readFile } from 'node:fs/promises';
import { withoutStrayMarks } from '@city/domain';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { toString as drawQrCode } from 'qrcode';

export interface Job {
  template: keyof typeof templates;
  page: object;
  qrCode?: string;
}

/** Typst remembers its work, and so grows until it is told to forget what this many pages did not use. */
const CACHE_AGE = 10;

const readFont = (weight: string) => {
  const name = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  return readFile(new URL(import.meta.resolve(name)));
};

const readTemplate = (name: string) => readFile(new URL(`${name}.typ`, import.meta.url), 'utf8');

const templates = {
  document: await readTemplate('document'),
  table: await readTemplate('table'),
  sign: await readTemplate('sign'),
};
const fontBlobs = await Promise.all(['400Regular', '700Bold'].map(readFont));
const compiler = NodeCompiler.create({ fontArgs: [{ fontBlobs }] });

const asPlainText = (_key: string, value: unknown) =>
  typeof value === 'string' ? withoutStrayMarks(value) : value;

/** The page reaches the template as data, so nothing in it is read as markup or turns other text. */
export default async function typeset({ template, page, qrCode }: Job): Promise<Uint8Array> {
  const qrSvg = qrCode ? await drawQrCode(qrCode, { type: 'svg' }) : null;
  const inputs = { page: JSON.stringify({ ...page, qrSvg }, asPlainText) };
  const pdf = compiler.pdf({ mainFileContent: templates[template], inputs });
  compiler.evictCache(CACHE_AGE);
  return pdf;
}
