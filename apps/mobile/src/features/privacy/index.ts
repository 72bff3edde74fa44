import { DELETION_OBSTACLES } from '@city/domain';

export const privacy = {
  knownValues: [{ 'GET /v1/privacy/deletion': { obstacles: DELETION_OBSTACLES } }],
};
