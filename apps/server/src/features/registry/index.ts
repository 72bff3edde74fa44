import { SECOND_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { refreshRecords } from './refresh-records.ts';

export type { RefreshCopy, RegistryContext, RegistryParts } from './parts.ts';
export { refreshIfAged } from './refresh-records.ts';

export const registry = defineFeature({
  schedules: [{ name: 'refresh-records', everyMs: 10 * SECOND_MS, run: refreshRecords }],
});
