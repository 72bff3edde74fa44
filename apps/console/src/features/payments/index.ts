export { paymentsSection } from './payments-page.tsx';
