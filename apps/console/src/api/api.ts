import { createTransport, toQueryResult, type Call, type Failure } from '@city/client';
import { MINUTE_MS } from '@city/domain';
import { configureStore } from '@reduxjs/toolkit';
import { createApi, setupListeners, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

export const send = createTransport(location.origin);

const ACCESS_CHANGES: Failure['code'][] = ['signInRequired', 'roleRequired'];

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async ({ route, input }, { dispatch }) => {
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
  // Colleagues change things, so nothing is shown from memory.
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
});

/**
 * Spread into the endpoint of a list that takes megabytes. It is shown from memory, and read again
 * when it is a minute old. An edit made on an old copy is refused, as any other would be.
 */
export const REMEMBERED = {
  keepUnusedDataFor: Infinity,
  forceRefetch: ({ endpointState }: { endpointState?: { fulfilledTimeStamp?: number } }) =>
    Date.now() - (endpointState?.fulfilledTimeStamp ?? 0) > MINUTE_MS,
};

export const store = configureStore({
  reducer: { api: api.reducer },
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
});
setupListeners(store.dispatch);
