export { auditSection } from './audit-page.tsx';
