import type { Feature } from '../../platform/feature.ts';
import { download } from '../../platform/http/raw-replies.ts';
import { findPaper, listDocuments } from './read-documents.ts';
import type { DocumentsContext } from './read-records.ts';
import { renderPdf } from './render-pdf.ts';

export function documentsFeature(context: DocumentsContext): Feature {
  return {
    routes: {
      'GET /v1/documents': ({ userId }) => listDocuments(context, userId),
      'GET /v1/documents/:kind/:id': async ({ userId, params }) =>
        (await findPaper(context, userId, params)).summary,
      'GET /v1/documents/:kind/:id/pdf': async ({ userId, params }) => {
        const paper = await findPaper(context, userId, params);
        const bytes = await renderPdf(paper);
        return download({ name: paper.summary.fileName, contentType: 'application/pdf', bytes });
      },
    },
  };
}
