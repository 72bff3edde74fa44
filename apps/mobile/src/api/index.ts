export { api, route } from './api.ts';
export { createClient } from './client.ts';
export { asFailure, type Failure } from './failure.ts';
export { FailureNotice } from './failure-notice.tsx';
export { Loaded } from './loaded.tsx';
export { useRefetchOnReturn } from './refetch-on-return.ts';
export { serverNow, useByServerClock, useHasPassed, useNow } from './server-clock.ts';
export { useAppDispatch, type Services, type Thunk } from './thunks.ts';
