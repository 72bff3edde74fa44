export { ExpiryAlert, RenewalAlert } from './alerts.tsx';
export { LicenceScreen } from './licence-screen.tsx';
export { renewalView } from './product-view.tsx';
export { RenewalScreen } from './renewal-screen.tsx';
