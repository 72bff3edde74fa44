export {
  asFailure,
  isPassing,
  isUnanswered,
  pagedRoute,
  route,
  serverNow,
  useByServerClock,
  useHasPassed,
  useNow,
  type Failure,
} from '@city/client';
export { api, task } from './api.ts';
export { createClient } from './client.ts';
export { createConnection } from './connection.ts';
export { connectionSlice, useIsOffline } from './connection-slice.ts';
export { FailureNotice } from './failure-notice.tsx';
export { useFailureText } from './failure-texts/index.ts';
export { keptUntilChanged } from './kept-until-changed.ts';
export { Loaded, NotLoaded } from './loaded.tsx';
export { useRefetchOnReturn } from './refetch-on-return.ts';
export {
  fallsBackOnCopy,
  opensFromCopy,
  opensFromFirstPages,
  savedClockOffsetMs,
} from './saved-copies.ts';
export { useAppDispatch, type Services, type Thunk } from './thunks.ts';
export { useRefetchOnRevisit } from './use-refetch-on-revisit.ts';
