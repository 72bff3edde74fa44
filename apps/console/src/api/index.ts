export { api, send, store } from './api.ts';
export { FailureNotice, Loaded, MorePages } from './loaded.tsx';
export { useFailureText } from './failure-texts.ts';
