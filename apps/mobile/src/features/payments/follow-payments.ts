import type { Purchase } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { useEffect } from 'react';
import { useAppDispatch, useOnChange } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useDashboardQuery } from '../dashboard/index.ts';
import { paymentsChanged } from './queries.ts';

const POLL_MS = 2 * SECOND_MS;

/** Reads again every few seconds, and on a return from the bank, while the bank owes an answer. */
export function useRefetchWhileUndecided(purchases: Purchase[], refetch: () => unknown): void {
  const { externalPages } = useDevice();
  const isUndecided = purchases.some(
    ({ status, stage }) => status === 'pending' || stage === 'refunding',
  );

  useEffect(() => {
    if (!isUndecided) return undefined;
    const timer = setInterval(() => refetch(), POLL_MS);
    const stopListening = externalPages.onReturn(() => refetch());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [isUndecided, refetch, externalPages]);
}

/** Whichever screen is open, all that a payment outdates is read again when Home shows that one has moved. */
export function useFollowPayments(): void {
  const dispatch = useAppDispatch();
  const { data, refetch } = useDashboardQuery(undefined, { refetchOnMountOrArgChange: false });
  useRefetchWhileUndecided(data?.openPurchases ?? [], refetch);
  useOnChange(data?.paymentsRevision, () => dispatch(paymentsChanged()));
}
