import { MAX_QUEUE_COUNT, type CaseKind, type QueueView } from '@city/domain';
import { KEEP_FRESH, useQueueCountsQuery } from './queries.ts';

const show = (count?: number) => (count ? `${count}${count < MAX_QUEUE_COUNT ? '' : '+'}` : '');

export function useCounts(kind: CaseKind): Record<QueueView, string> {
  const { data } = useQueueCountsQuery({ params: { kind } }, KEEP_FRESH);
  return { waiting: show(data?.waiting), mine: show(data?.mine), decided: '', all: '' };
}
