import { useParts } from '@city/client';
import { SECOND_MS } from '@city/domain';
import { usePathname } from 'expo-router';
import { useDeferredValue } from 'react';
import {
  useIsServerTimeKnown,
  useRefetchOnChange,
  useReadAhead,
  useRetryWhile,
} from '../../api/index.ts';
import type { DashboardParts } from './parts.ts';
import { useDashboardQuery } from './queries.ts';

const ASK_TIME_MS = 3 * SECOND_MS;

/** One cheap read says whether anything has changed, and what time it is. */
export function useFollowHome(): void {
  const { readAhead } = useParts<DashboardParts>();
  const query = useDashboardQuery(undefined, { refetchOnMountOrArgChange: false });
  // The screen that is opening goes first.
  useRefetchOnChange(useDeferredValue(usePathname()), query);
  useRetryWhile(!useIsServerTimeKnown(), ASK_TIME_MS, query.refetch);
  useReadAhead(query, async (read, home) => {
    for (const work of readAhead) await work(read, home);
  });
}
