import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { City } from './start-city.ts';

export const fetchAs = async (city: City, user: { accessToken(): Promise<string> }, path: string) =>
  fetch(city.apiUrl + path, { headers: { authorization: `Bearer ${await user.accessToken()}` } });

/** A document's Latin words and numbers. Arabic does not survive extraction. */
export const readPdf = (city: City, user, { kind, id }: { kind: string; id: string }) =>
  readPdfAt(city, user, `/v1/documents/${kind}/${id}/pdf`);

export async function readPdfAt(city: City, user, path: string) {
  const response = await fetchAs(city, user, path);
  const loading = getDocument({ data: await response.bytes(), verbosity: 0 });
  const pdf = await loading.promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const pageCount = pdf.numPages;
  await loading.destroy();
  const text = items
    .map(({ str }) => str)
    .join(' ')
    .replace(/\s+/g, ' ');
  return { pageCount, text };
}
