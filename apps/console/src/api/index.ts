export { api, store } from './api.ts';
export { ConfirmDialog } from './confirm-dialog.tsx';
export { download } from './download.ts';
export { FailureNotice, Loaded, MorePages } from './loaded.tsx';
