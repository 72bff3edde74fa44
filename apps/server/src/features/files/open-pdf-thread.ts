import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type PdfFault = 'lockedPdf' | 'damagedPdf';

/** Opens a PDF with the reader that shows it to an officer. */
export default async function findFault(data: Uint8Array): Promise<PdfFault | undefined> {
  const loading = getDocument({ data, verbosity: 0 });
  try {
    const pdf = await loading.promise;
    await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
    return undefined;
  } catch (error) {
    return (error as Error).name === 'PasswordException' ? 'lockedPdf' : 'damagedPdf';
  } finally {
    await loading.destroy();
  }
}
