export { api, store } from './api.ts';
export { ConfirmDialog } from './confirm-dialog.tsx';
export { FailureNotice, Loaded, MorePages } from './loaded.tsx';
