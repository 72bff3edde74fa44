import { defineFeature, running } from '../../define-feature.ts';
import { useFollowHome } from './use-follow-home.ts';

export type { HomeCards } from './parts.ts';
export { useDashboardQuery, useHome } from './queries.ts';

export const dashboard = defineFeature({ background: running(useFollowHome) });
