import type { QueuedCase } from '@city/contract';
import { QUEUE_VIEWS, type CaseKind } from '@city/domain';
import { useEffect } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { useAddressState, useIsStillHere } from '../../ui/index.ts';
import { useMe } from '../staff/index.ts';
import { KEEP_FRESH, useQueueInfiniteQuery } from './queries.ts';

export const USUAL_FILTER = { view: 'waiting' } as const;

const casesOf = (read?: { pages: { cases: QueuedCase[] }[] }) =>
  read?.pages.flatMap((page) => page.cases) ?? [];

/** The queue that the address describes, and the ways to move through it. */
export function useQueue({ kind, path }: { kind: CaseKind; path: string }) {
  const { id: openId } = useParams();
  const location = useLocation();
  const navigate = useNavigate();
  const isStillHere = useIsStillHere();
  const myId = useMe()?.id;
  const [{ category, search, ...typed }, setFilter] = useAddressState<
    'view' | 'category' | 'search'
  >();
  const filter = {
    view: QUEUE_VIEWS.find((view) => view === typed.view) ?? USUAL_FILTER.view,
    category,
    search,
  };
  const query = useQueueInfiniteQuery({ params: { kind }, query: filter }, KEEP_FRESH);

  const cases = casesOf(query.currentData);
  const place = cases.findIndex(({ id }) => id === openId);
  const linkTo = (id = '') => `${path}/${id}${location.search}`;

  // So that J has somewhere to go from the last case that is shown.
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // Asking during a refresh would only join that refresh.
  const needsNextPage = hasNextPage && place === cases.length - 1 && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    query,
    cases,
    openId,
    filter,
    setFilter,
    linkTo,
    step: (by: 1 | -1) => {
      const neighbour = cases[place + by];
      if (neighbour) void navigate(linkTo(neighbour.id));
    },
    /**
     * Reads the queue again and goes on down it, past what colleagues hold, then from the top.
     * Someone who has moved on by themselves stays where they are.
     */
    openNext: async () => {
      if (!isStillHere()) return;
      const passed = new Set(cases.slice(0, place + 1).map(({ id }) => id));
      const isFree = ({ id, closedAt, assignee }: QueuedCase) =>
        id !== openId && !closedAt && (!assignee || assignee.id === myId);
      const isAhead = (queued: QueuedCase) => isFree(queued) && !passed.has(queued.id);

      let read = await query.refetch();
      // The other views can go on for years of closed cases.
      while (
        isStillHere() &&
        filter.view === 'waiting' &&
        read.hasNextPage &&
        !read.error &&
        !casesOf(read.data).some(isAhead)
      )
        read = await fetchNextPage();
      const now = casesOf(read.data);
      if (isStillHere()) await navigate(linkTo((now.find(isAhead) ?? now.find(isFree))?.id));
    },
  };
}

export type Queue = ReturnType<typeof useQueue>;
