import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, Id } from '../shapes.ts';

export const StoredFile = Type.Object({
  id: Id,
  name: Type.String(),
  contentType: Type.Enum(['image/jpeg', 'application/pdf']),
  sizeBytes: Type.Integer(),
});
export type StoredFile = Static<typeof StoredFile>;

export const fileEndpoints = defineEndpoints({
  'PUT /v1/files/:id': {
    audience: 'user',
    summary: 'Upload a photo or a PDF under a new random id; sending it again stores it once',
    params: ById,
    uploads: true,
    response: StoredFile,
  },
  'GET /v1/files/:id': {
    audience: 'user',
    summary: 'Download one of the user’s own files',
    params: ById,
    downloads: true,
  },
});
