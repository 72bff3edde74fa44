import { toQueryResult, type Call, type Failure } from '@city/client';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { passOverUnknown } from './known-values.ts';
import type { Services } from './thunks.ts';

const baseQuery: BaseQueryFn<Call, unknown, Failure> = ({ route, input }, { extra }) => {
  const { client, parts } = extra as Services;
  return toQueryResult(
    client.call(route, input ?? {}).then((answer) => passOverUnknown(parts, route, answer)),
  );
};

/**
 * Features inject their endpoints, and tag them with their own name. A write also invalidates
 * `home` and `documents` where it changes those, and a read that a payment outdates provides `payments`.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['home', 'documents', 'payments'],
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
