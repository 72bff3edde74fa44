export { feesSection } from './fees-page.tsx';
