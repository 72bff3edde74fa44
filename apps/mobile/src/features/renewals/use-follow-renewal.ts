import type { Renewal } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { useEffect } from 'react';
import { api, useAppDispatch, useRetryWhile } from '../../api/index.ts';

const POLL_MS = 3 * SECOND_MS;

/** Follows a renewal until the registry has decided, and then has all that shows the expiry read again. */
export function useFollowRenewal(query: {
  currentData?: Renewal;
  refetch: () => PromiseLike<unknown>;
}): void {
  const dispatch = useAppDispatch();
  const status = query.currentData?.status;
  useRetryWhile(status === 'inProgress', POLL_MS, query.refetch);
  useEffect(() => {
    if (status && status !== 'inProgress')
      dispatch(api.util.invalidateTags(['payments', 'documents']));
  }, [status, dispatch]);
}
