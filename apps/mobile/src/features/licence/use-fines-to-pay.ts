import type { Licence } from '@city/contract';
import { fineTotalFils, MAX_LINES, renewalObstacle, sum } from '@city/domain';
import { useRefetchOnChange, useNow } from '../../api/index.ts';
import { useFinesQuery } from '../fines/index.ts';

/** The fines that one checkout can clear on the way to a renewal, and whatever then still stops it. */
export function useFinesToPay(licence: Licence | null | undefined) {
  const now = useNow();
  const obstacle = licence ? renewalObstacle(licence, now) : undefined;
  const owed =
    obstacle?.code === 'finesUnpaid' && licence?.renewal.state === 'finesUnpaid'
      ? licence.renewal
      : undefined;
  const query = useFinesQuery(undefined, { skip: !owed?.offer });
  useRefetchOnChange(owed && `${owed.finesFils}`, query);

  const fines = query.currentData?.fines.filter(({ status }) => status === 'unpaid') ?? [];
  const finesFils = sum(fines.map(fineTotalFils));
  if (owed?.offer && finesFils >= owed.finesFils && fines.length < MAX_LINES)
    return { fines, finesFils, obstacle: undefined, isLoading: false };
  return { fines: [], finesFils: 0, obstacle, isLoading: query.isLoading };
}
