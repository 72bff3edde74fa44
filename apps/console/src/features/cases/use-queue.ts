import { QUEUE_VIEWS, type CaseKind } from '@city/domain';
import { useLocation, useNavigate, useParams } from 'react-router';
import { useAddressState } from '../../ui/index.ts';
import { useMe } from '../staff/index.ts';
import { KEEP_FRESH, useQueueInfiniteQuery } from './queries.ts';

/** The queue that the address describes, and the ways to move through it. */
export function useQueue({ kind, path }: { kind: CaseKind; path: string }) {
  const { id: openId } = useParams();
  const location = useLocation();
  const navigate = useNavigate();
  const myId = useMe()?.id;
  const [{ category, search, ...typed }, setFilter] = useAddressState<
    'view' | 'category' | 'search'
  >();
  const filter = {
    view: QUEUE_VIEWS.find((view) => view === typed.view) ?? 'waiting',
    category,
    search,
  };
  const query = useQueueInfiniteQuery({ params: { kind }, query: filter }, KEEP_FRESH);

  const cases = query.currentData?.pages.flatMap((page) => page.cases) ?? [];
  const place = cases.findIndex(({ id }) => id === openId);
  const linkTo = (id = '') => `${path}/${id}${location.search}`;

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
      if (query.hasNextPage && place + by >= cases.length - 1) void query.fetchNextPage();
    },
    /** Reads the queue again and goes on down it, past what colleagues hold, then from the top. */
    openNext: async () => {
      const passed = new Set(cases.slice(0, place + 1).map(({ id }) => id));
      const free = ((await query.refetch()).data?.pages ?? [])
        .flatMap((page) => page.cases)
        .filter(
          ({ id, closedAt, assignee }) =>
            id !== openId && !closedAt && (!assignee || assignee.id === myId),
        );
      await navigate(linkTo((free.find(({ id }) => !passed.has(id)) ?? free[0])?.id));
    },
  };
}

export type Queue = ReturnType<typeof useQueue>;
