export { ConfirmRequestSheet } from './confirm-request-sheet.tsx';
export { downloadOnce } from './download-once.ts';
