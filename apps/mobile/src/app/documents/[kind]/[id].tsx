export { DocumentScreen as default } from '../../../features/documents/index.ts';
