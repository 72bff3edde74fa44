import type { InputOf, OutputOf, Route } from '@city/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { asFailure, type Failure } from './failure.ts';
import type { Services } from './thunks.ts';

interface Call {
  route: Route;
  input: unknown;
}

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, { extra }) => {
  try {
    // RTK Query does not take undefined for data.
    return { data: (await (extra as Services).client.call(call.route, call.input ?? {})) ?? null };
  } catch (error) {
    return { error: asFailure(error) };
  }
};

/**
 * Features inject their endpoints. A tag is a feature's name: a write invalidates its own
 * feature's, and a read provides those of all features whose writes can change its answer.
 */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});

type ArgumentOf<R extends Route> = keyof InputOf<R> extends never ? void : InputOf<R>;

/** An endpoint definition whose argument and result take their types from the contract. */
export function route<R extends Route>(name: R) {
  return {
    query: (input: ArgumentOf<R>): Call => ({ route: name, input }),
    transformResponse: (data: unknown) => data as OutputOf<R>,
  };
}
