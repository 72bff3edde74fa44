export { useDocumentsAhead } from './use-documents-ahead.ts';
