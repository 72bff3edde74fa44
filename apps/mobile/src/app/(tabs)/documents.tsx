export { DocumentsScreen as default } from '../../features/documents/index.ts';
