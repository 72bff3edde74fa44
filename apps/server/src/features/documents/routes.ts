import { download } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { toDocument } from './paper.ts';
import { findPaper, listDocuments, type DocumentsContext } from './read-documents.ts';
import { renderPdf } from './render-pdf.ts';

export const routes = (context: DocumentsContext): Partial<Routes> => ({
  'GET /v1/documents': ({ userId }) => listDocuments(context, userId),
  'GET /v1/documents/:kind/:id': async ({ userId, params }) =>
    toDocument(await findPaper(context, userId, params)),
  'GET /v1/documents/:kind/:id/pdf': async ({ userId, params }) => {
    const paper = await findPaper(context, userId, params);
    const bytes = await renderPdf(paper);
    return download({ name: paper.summary.fileName, contentType: 'application/pdf', bytes });
  },
});
