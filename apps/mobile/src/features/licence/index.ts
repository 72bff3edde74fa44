export { ExpiryAlert, RenewalAlert } from './alerts.tsx';
export { renewalView } from './product-view.tsx';
