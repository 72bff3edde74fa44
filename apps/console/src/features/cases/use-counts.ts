import type { QueueFilter } from '@city/contract';
import { MAX_QUEUE_COUNT, type CaseKind, type QueueView } from '@city/domain';
import { KEEP_FRESH, useQueueCountsQuery } from './queries.ts';

const show = (count?: number) => (count ? `${count}${count < MAX_QUEUE_COUNT ? '' : '+'}` : '');

export function useCounts(
  kind: CaseKind,
  { category, search }: Partial<QueueFilter> = {},
): Record<QueueView, string> {
  const { currentData: data } = useQueueCountsQuery(
    { params: { kind }, query: { category, search } },
    // The menu holds the same counts, which would lag behind a queue that has just been read.
    { ...KEEP_FRESH, refetchOnMountOrArgChange: true },
  );
  return { waiting: show(data?.waiting), mine: show(data?.mine), decided: '', all: '' };
}
