import type { HistoryEntry, HistoryPage } from '@city/contract';
import { dubaiMonth, paidFils, plateKey, sum, type HistoryFilter } from '@city/domain';
import { useMemo } from 'react';
import { useIsOffline } from '../../api/index.ts';
import { historyPages } from './queries.ts';

export interface Statement {
  entries: HistoryEntry[];
  month: string;
  /** Unknown when what is saved does not reach back to the month's start. */
  totalFils?: number;
}

/**
 * A refresh goes back to one page, so only a payment or the user brings one. These options must
 * never change: RTK Query would take that, after a next page, for a new argument and start again.
 */
const usePages = (filter: HistoryFilter) =>
  historyPages.useInfiniteQuery(filter, { refetchOnFocus: false });

export const useWholeHistory = () => usePages({});

const join = (pages: HistoryPage[] = []): Statement | undefined =>
  pages[0] && { ...pages[0], entries: pages.flatMap(({ entries }) => entries) };

function narrow(whole: Statement, isComplete: boolean, filter: HistoryFilter): Statement {
  const month = filter.month ?? whole.month;
  const chosen = whole.entries.filter(
    ({ kind, plate }) =>
      kind === (filter.kind ?? kind) &&
      (!filter.plate || (plate && plateKey(plate) === filter.plate)),
  );
  const inMonth = chosen.filter(({ datedAt }) => dubaiMonth(datedAt) === month);
  const coversMonth =
    isComplete || whole.entries.some(({ datedAt }) => dubaiMonth(datedAt) < month);
  const totalFils = sum(inMonth.map(paidFils));
  return { entries: filter.month ? inMonth : chosen, month, ...(coversMonth && { totalFils }) };
}

/** The server filters. Offline, the saved history is filtered here. */
export function useHistory(filter: HistoryFilter) {
  const isOffline = useIsOffline();
  const isFiltered = Object.values(filter).some(Boolean);
  const query = usePages(isOffline ? {} : filter);
  const pages = query.currentData?.pages;
  const read = useMemo(() => join(pages), [pages]);
  return {
    ...query,
    currentData: read && isOffline && isFiltered ? narrow(read, !query.hasNextPage, filter) : read,
    firstMonth: query.data?.pages[0]?.firstMonth,
    plates: query.data?.pages[0]?.plates ?? [],
  };
}
