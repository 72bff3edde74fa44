export {
  asFailure,
  isServerTimeKnown,
  isTransient,
  pagedRoute,
  route,
  serverNow,
  useByServerClock,
  useHasPassed,
  useIsServerTimeKnown,
  useNow,
  type Failure,
} from '@city/client';
export { api, noteOtherWrites, task } from './api.ts';
export { catchUpWithPayment } from './catch-up.ts';
export { createClient } from './client.ts';
export { ConfirmRequestSheet } from './confirm-request-sheet.tsx';
export { createConnection } from './connection.ts';
export { connectionSlice, useIsOffline } from './connection-slice.ts';
export { downloadOnce, useUnreadableCopy } from './download-once.ts';
export { FailureNotice } from './failure-notice.tsx';
export { unexpected, useFailureText, type RefusalParts } from './failure-texts.ts';
export { keptUntilChanged } from './kept-until-changed.ts';
export type { KnownValueParts } from './known-values.ts';
export { lastWriteSlice } from './last-write.ts';
export { Loaded, NotLoaded } from './loaded.tsx';
export { useReadAhead, type ReadAhead } from './read-ahead.ts';
export { useRefetchOnReturn } from './refetch-on-return.ts';
export {
  fallsBackOnCopy,
  opensFromCopy,
  opensFromCopyUntilWrite,
  rowOf,
  savedClockOffsetMs,
} from './saved-copies.ts';
export { useAppDispatch, type AppDispatch, type Services, type Thunk } from './thunks.ts';
export { useOnChange } from './use-on-change.ts';
export { useRefetchOnChange, useRefetchOnRevisit } from './use-refetch.ts';
export { useRetryWhile } from './use-retry.ts';
export { useStored } from './use-stored.ts';
