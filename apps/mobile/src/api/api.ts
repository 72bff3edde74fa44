import { toQueryResult, type Call, type Failure } from '@city/client';
import type { Middleware } from '@reduxjs/toolkit';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { passOverUnknown } from './known-values.ts';
import { noteWrite } from './last-write.ts';
import type { Services } from './thunks.ts';

interface Options {
  /** For a write that the user did not ask for, and that makes no saved copy misleading. */
  isIncidental?: boolean;
}

const baseQuery: BaseQueryFn<Call, unknown, Failure, Options> = async (
  { route, input },
  { dispatch, extra, type },
  options?: Options,
) => {
  const { client, parts } = extra as Services;
  const result = await toQueryResult(
    client.call(route, input ?? {}).then((answer) => passOverUnknown(parts, route, answer)),
  );
  // One whose reply was lost may have been done too.
  if (type === 'mutation' && !options?.isIncidental) dispatch(noteWrite());
  return result;
};

/**
 * Features inject their endpoints, and tag them with their own name. A write also invalidates
 * `home` and `documents` where it changes those, and a read that a payment outdates provides `payments`.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['home', 'documents', 'payments'],
  endpoints: () => ({}),
  // By default, one slow request would hold back every refresh after a payment.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});

/**
 * Payments and queued reports are no mutations, and outdate Home themselves. This goes before the
 * API's middleware, so that the reads which they set off count as later.
 */
export const noteOtherWrites: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const tags = api.util.invalidateTags.match(action) ? action.payload : [];
    if (tags.includes('home') || tags.includes('payments')) dispatch(noteWrite());
    return next(action);
  };

/** An endpoint definition for work that is more than one request, or that asks the device. */
export const task = <Result, Argument = void>(
  work: (services: Services, argument: Argument, signal: AbortSignal) => Promise<Result>,
) => ({
  queryFn: (argument: NoInfer<Argument>, { extra, signal }: BaseQueryApi) =>
    toQueryResult(work(extra as Services, argument, signal)),
});
