export { ENTRANCES } from './entrances.ts';
export { QuickAccess } from './quick-access.tsx';
export { ServiceRows } from './service-rows.tsx';
export { ServicesScreen } from './services-screen.tsx';
export { VisitCounter } from './visit-counter.tsx';
