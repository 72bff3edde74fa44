import { asFailure, type Failure } from '@city/client';
import { api, store } from './api.ts';

/** Like invalidating tags, but it can be waited for. It resolves to a failure, if there was one. */
export async function reread(tags: readonly string[]): Promise<Failure | undefined> {
  const outdated = api.util.selectInvalidatedBy(store.getState(), tags as never[]);
  const running = store.dispatch(api.util.getRunningQueriesThunk());
  const reads = outdated.map(async ({ endpointName, originalArgs, queryCacheKey }) => {
    // Features inject their endpoints, so the type of `api` names none.
    const [name, args] = [endpointName, originalArgs] as [never, never];
    // One that is under way may have been answered before the change.
    await running.find((read) => read.queryCacheKey === queryCacheKey);
    await store.dispatch(api.util.prefetch(name, args, { force: true }));
    return store.getState().api.queries[queryCacheKey]?.error;
  });
  const error = (await Promise.all(reads)).find(Boolean);
  return error && asFailure(error);
}
