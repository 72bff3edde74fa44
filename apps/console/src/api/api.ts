import { createTransport, toQueryResult, type Call, type Failure } from '@city/client';
import { configureStore } from '@reduxjs/toolkit';
import { createApi, setupListeners, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

export const send = createTransport(location.origin);

const ACCESS_CHANGES: Failure['code'][] = ['signInRequired', 'roleRequired'];

export const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (
  { route, input },
  { dispatch },
) => {
  const result = await toQueryResult(send(route, input ?? {}));
  const hasAccessChanged = 'error' in result && ACCESS_CHANGES.includes(result.error.code);
  if (hasAccessChanged && route !== 'GET /v1/staff/me') dispatch(api.util.invalidateTags(['me']));
  return result;
};

/** Features inject their endpoints, and tag them with their own names. */
export const api = createApi({
  baseQuery,
  tagTypes: ['me'],
  endpoints: () => ({}),
  // Colleagues change things, so nothing is shown from memory, or left as it was in a hidden tab.
  keepUnusedDataFor: 0,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});

/**
 * Options for a read that is not repeated unasked: the server audits each one, or someone is about
 * to decide on what it showed. A number is the age that counts as old, so reconnecting repeats only
 * a read that has brought nothing yet.
 */
export const HELD_STILL = { refetchOnFocus: false, refetchOnReconnect: Infinity };

export const store = configureStore({
  reducer: { api: api.reducer },
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
});
setupListeners(store.dispatch);
