import type { Purchase } from '@city/contract';
import { SECOND_MS } from '@city/domain';
import { useEffect } from 'react';
import { useDevice } from '../../device/index.ts';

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
