import { DELETION_OBSTACLES } from '@city/domain';
import { Type } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { ById, Exact, Id } from '../shapes.ts';

export const privacyEndpoints = defineEndpoints({
  'GET /v1/privacy/export': {
    audience: 'user',
    summary: 'Download all the user’s records and files as a ZIP',
    downloads: true,
  },
  'GET /v1/privacy/deletion': {
    audience: 'user',
    summary: 'List what deleting the account must wait for',
    response: Type.Object({ obstacles: Type.Array(Type.Enum(DELETION_OBSTACLES)) }),
  },
  'POST /v1/privacy/deletion': {
    audience: 'user',
    summary: 'Delete the account for good',
    /** The account on screen, since another tab may have signed in as someone else. */
    body: Exact({ userId: Id }),
  },
  'GET /v1/privacy/deletions/:id': {
    audience: 'public',
    summary: 'Say whether an account is gone, so that a signed-out phone can drop its unsent work',
    params: ById,
    response: Type.Object({ isDeleted: Type.Boolean() }),
  },
});
