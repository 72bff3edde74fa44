export { LicenceScreen } from './licence-screen.tsx';
export { RenewalScreen } from './renewal-screen.tsx';
