export { auditFeature } from './feature.ts';
export { audit } from './record-entry.ts';
