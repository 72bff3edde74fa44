export { ConfirmRequestSheet } from './confirm-request-sheet.tsx';
