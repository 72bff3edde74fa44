import { useState } from 'react';

/** Enough to fill a window. */
const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 100;

/** Pages a list that was read whole, in the form that `MorePages` takes. */
export function useFirstPages<T>(all: T[]) {
  const [count, setCount] = useState(FIRST_PAGE_SIZE);
  return {
    shown: all.slice(0, count),
    hasNextPage: count < all.length,
    isFetchingNextPage: false,
    fetchNextPage: () => setCount(count + PAGE_SIZE),
  };
}
