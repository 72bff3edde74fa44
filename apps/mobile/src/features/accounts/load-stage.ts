import type { Load } from '@city/contract';

/** What a load's status means for its buyer. */
export function loadStage({ status, method }: Load) {
  if (status === 'loaded' || status === 'withdrawn') return status;
  if (method === 'number') return 'waiting';
  return status === 'pending' ? 'toWrite' : 'toCheck';
}

export const needsTap = (load: Load) => ['toWrite', 'toCheck'].includes(loadStage(load));
