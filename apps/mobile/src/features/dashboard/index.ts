export type { DashboardParts, HomeCards } from './parts.ts';
export { useDashboardQuery, useHome } from './queries.ts';
export { useFollowHome } from './use-follow-home.ts';
