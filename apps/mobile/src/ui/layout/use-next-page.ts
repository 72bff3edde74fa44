import { useEffect, useRef } from 'react';

export interface PagedQuery {
  data?: { pages: unknown[] };
  fulfilledTimeStamp?: number;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Gives what to call at a list's end. A list reports its end only once, and asking for a page during
 * a refresh only joins that refresh, so the page is asked for again after any read that did not bring it.
 */
export function useNextPage(query: PagedQuery | undefined) {
  const { data, fulfilledTimeStamp, hasNextPage, isFetching, isError, fetchNextPage } = query ?? {};
  const pageCount = data?.pages.length;
  const answeredAtMs = isFetching || isError ? undefined : fulfilledTimeStamp;
  const wantedAfter = useRef(0);
  useEffect(() => {
    if (wantedAfter.current !== pageCount) wantedAfter.current = 0;
    else if (hasNextPage && answeredAtMs) fetchNextPage?.();
  }, [pageCount, answeredAtMs, hasNextPage, fetchNextPage]);

  if (!hasNextPage) return undefined;
  return () => {
    wantedAfter.current = pageCount ?? 0;
    fetchNextPage?.();
  };
}
