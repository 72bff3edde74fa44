export { api, store } from './api.ts';
export { ConfirmDialog } from './confirm-dialog.tsx';
export { download } from './download.ts';
export type { RefusalParts } from './failure-texts.ts';
export { FailureNotice, Loaded, MorePages } from './loaded.tsx';
export { RemoveButton } from './remove-button.tsx';
export { useFirstPages } from './use-first-pages.ts';
