export { ServiceRows } from './service-rows.tsx';
export { ServicesScreen } from './services-screen.tsx';
