export { ENTRANCES } from './entrances.ts';
export { QuickAccess } from './quick-access.tsx';
export { VisitCounter } from './visit-counter.tsx';
