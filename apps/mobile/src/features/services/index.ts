export { QuickAccess } from './quick-access.tsx';
export { ServicesScreen } from './services-screen.tsx';
