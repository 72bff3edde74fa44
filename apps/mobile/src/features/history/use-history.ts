import type { HistoryEntry, HistoryPage } from '@city/contract';
import { dubaiMonth } from '@city/domain';
import { useMemo } from 'react';
import { useIsOffline } from '../../api/index.ts';
import { historyPages, type Filter } from './queries.ts';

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
const usePages = (filter: Filter) =>
  historyPages.useInfiniteQuery(filter, { refetchOnFocus: false });

export const useWholeHistory = () => usePages({});

const join = (pages: HistoryPage[] = []): Statement | undefined =>
  pages[0] && { ...pages[0], entries: pages.flatMap(({ entries }) => entries) };

function narrow(whole: Statement, isComplete: boolean, filter: Filter): Statement {
  const month = filter.month ?? whole.month;
  const ofKind = whole.entries.filter(({ kind }) => kind === (filter.kind ?? kind));
  const inMonth = ofKind.filter(({ createdAt }) => dubaiMonth(createdAt) === month);
  const coversMonth =
    isComplete || whole.entries.some(({ createdAt }) => dubaiMonth(createdAt) < month);
  const totalFils = inMonth
    .filter(({ stage }) => stage === 'delivered')
    .reduce((sum, { amountFils }) => sum + amountFils, 0);
  return { entries: filter.month ? inMonth : ofKind, month, ...(coversMonth && { totalFils }) };
}

/** The server filters. Offline, the saved history is filtered here. */
export function useHistory(filter: Filter) {
  const isOffline = useIsOffline();
  const isFiltered = Boolean(filter.kind ?? filter.month);
  const query = usePages(isOffline ? {} : filter);
  const pages = query.currentData?.pages;
  const read = useMemo(() => join(pages), [pages]);
  return {
    ...query,
    currentData: read && isOffline && isFiltered ? narrow(read, !query.hasNextPage, filter) : read,
    firstMonth: query.data?.pages[0]?.firstMonth,
  };
}
