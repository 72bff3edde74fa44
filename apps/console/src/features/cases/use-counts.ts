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
    KEEP_FRESH,
  );
  return { waiting: show(data?.waiting), mine: show(data?.mine), decided: '', all: '' };
}
