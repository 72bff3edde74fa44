import { toQueryResult, type Call, type Failure } from '@city/client';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Services } from './thunks.ts';

const baseQuery: BaseQueryFn<Call, unknown, Failure> = ({ route, input }, { extra }) =>
  toQueryResult((extra as Services).client.call(route, input ?? {}));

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

/** An endpoint definition for work that is more than one request, or that asks the device. */
export const task = <Result, Argument = void>(
  work: (services: Services, argument: Argument, signal: AbortSignal) => Promise<Result>,
) => ({
  queryFn: (argument: NoInfer<Argument>, { extra, signal }: BaseQueryApi) =>
    toQueryResult(work(extra as Services, argument, signal)),
});
