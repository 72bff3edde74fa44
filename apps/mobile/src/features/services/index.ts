export type { EntranceParts } from './parts.ts';
export { QuickAccess } from './quick-access.tsx';
export { ServiceRows } from './service-rows.tsx';
export { VisitCounter } from './visit-counter.tsx';
