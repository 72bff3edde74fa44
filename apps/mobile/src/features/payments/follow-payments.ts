import type { Purchase } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useAppDispatch, useOnChange } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useDashboardQuery } from '../dashboard/index.ts';
import { paymentsChanged, usePurchaseQuery } from './queries.ts';

const POLL_MS = 2 * SECOND_MS;

/** Staff, or another phone, can move a payment too. */
const IDLE_POLL_MS = 30 * SECOND_MS;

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
  const { data, refetch } = useDashboardQuery(undefined, {
    refetchOnMountOrArgChange: false,
    pollingInterval: IDLE_POLL_MS,
    skipPollingIfUnfocused: true,
  });
  // Reading a purchase has the server ask the bank, which reading Home does not.
  const waiting = data?.openPurchases.find(({ payUrl }) => payUrl);
  usePurchaseQuery(waiting ? { params: { id: waiting.id } } : skipToken, {
    pollingInterval: 3 * POLL_MS,
    skipPollingIfUnfocused: true,
  });
  useRefetchWhileUndecided(data?.openPurchases ?? [], refetch);
  useOnChange(data?.paymentsRevision, () => dispatch(paymentsChanged()));
}
