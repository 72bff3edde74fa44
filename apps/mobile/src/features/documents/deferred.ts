export { DocumentScreen } from './document-screen.tsx';
export { DocumentsScreen } from './documents-screen.tsx';
export { useDocumentsAhead } from './use-documents-ahead.ts';
