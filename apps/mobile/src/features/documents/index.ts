import { DOCUMENT_KINDS } from '@city/domain';

export const documents = {
  knownValues: [
    {
      'GET /v1/documents': { documents: { kind: DOCUMENT_KINDS } },
      'GET /v1/documents/:kind/:id': { kind: DOCUMENT_KINDS },
    },
  ],
};
