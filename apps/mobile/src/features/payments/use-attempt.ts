import { useParts } from '@city/client';
import { SECOND_MS } from '@city/domain';
import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useRetryWhile, type AppDispatch } from '../../api/index.ts';
import { useSession } from '../auth/index.ts';
import { useHome } from '../dashboard/index.ts';
import { attemptEnded, useAttempt, type Attempt, type Progress } from './cart-slice.ts';
import { askForOutcome, restoreAttempt, spendKey } from './check-out.ts';
import type { PaymentParts } from './parts.ts';

const ASK_AGAIN_MS = 3 * SECOND_MS;

/** Until Home has heard of a purchase, the attempt is all that the phone knows of it. */
function useFinishedAttempt() {
  const attempt = useAttempt();
  const revision = useHome()?.paymentsRevision;
  const isKnown = !attempt?.purchase || revision !== attempt.formerRevision;
  return attempt?.step === 'answered' && isKnown ? attempt : undefined;
}

/** Asks after a purchase that got no answer, through restarts, until the server says what became of it. */
export function useCheckPayment(): void {
  const dispatch = useAppDispatch();
  const userId = useSession().profile?.id;
  useEffect(() => {
    if (userId) void dispatch(restoreAttempt(userId));
  }, [dispatch, userId]);
  const attempt = useAttempt();
  useRetryWhile(attempt?.step === 'asking', ASK_AGAIN_MS, () => dispatch(askForOutcome));

  // The screen of what was bought shows the outcome too, by whatever way the user came to it.
  const { products } = useParts<PaymentParts>();
  const { item, deliveredId } = attempt?.purchase ?? {};
  const isAtDestination =
    usePathname() === (item && deliveredId && products[item.product].destination(deliveredId));
  const finished = useFinishedAttempt();
  useEffect(
    () => (finished && isAtDestination ? noteShown(finished, dispatch) : undefined),
    [finished, isAtDestination, dispatch],
  );
}

/** An outcome spends its key at once, and stays on screen until what this returns is called. */
function noteShown(attempt: Attempt, dispatch: AppDispatch) {
  void dispatch(spendKey(attempt));
  return () => void dispatch(attemptEnded(attempt));
}

/** For a screen that shows the attempt. */
export function useShownAttempt(isShown: (attempt: Attempt & Progress) => boolean) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const shown = attempt && isShown(attempt) ? attempt : undefined;
  const finished = useFinishedAttempt() && shown;
  useFocusEffect(
    useCallback(() => finished && noteShown(finished, dispatch), [finished, dispatch]),
  );
  return shown;
}
