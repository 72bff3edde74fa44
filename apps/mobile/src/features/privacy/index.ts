import { DELETION_OBSTACLES } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';

export const privacy = defineFeature({
  knownValues: [{ 'GET /v1/privacy/deletion': { obstacles: DELETION_OBSTACLES } }],
});
