export { DocumentScreen as default } from '../../../features/documents/document-screen.tsx';
