import { SECOND_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { refreshJob, refreshRecords } from './refresh-records.ts';

export type { RefreshCopy, RegistryContext, RegistryParts } from './parts.ts';
export { refreshIfAged, refreshJob, refreshSoon } from './refresh-records.ts';

export const registry = defineFeature({
  schedules: [{ ...refreshJob.handle(refreshRecords), everyMs: 10 * SECOND_MS }],
});
