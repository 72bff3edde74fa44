import type { Accounts, Load } from '@city/contract';
import { addMinutes, hasPassed, SECOND_MS } from '@city/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useByServerClock } from '../../api/index.ts';
import { loadStage } from './load-stage.ts';
import { accountsChanged, refreshBalances } from './queries.ts';

const FRESH_MINUTES = 5;
/** The toll operator answers in seconds, and the fare card's issuer may take hours. */
const POLL_MS = { toll: 2 * SECOND_MS, fareCard: 10 * SECOND_MS };

/** Reads again every few seconds while an operator owes an answer. */
export function useFollowTopUps(loads: Load[]): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const waiting = loads.filter((load) => loadStage(load) === 'waiting');
  const pollMs = Math.min(...waiting.map(({ kind }) => POLL_MS[kind]));
  useEffect(() => {
    if (!isFocused || pollMs === Infinity) return undefined;
    const timer = setInterval(() => dispatch(accountsChanged()), pollMs);
    return () => clearInterval(timer);
  }, [isFocused, pollMs, dispatch]);
}

/** Screens show the last known balances at once. This asks the operators behind them when those have aged. */
export function useFreshAccounts(shown: Accounts | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const agedCount = useByServerClock(
    (now) =>
      shown?.accounts.filter(({ balanceReadAt }) =>
        hasPassed(addMinutes(balanceReadAt, FRESH_MINUTES), now),
      ).length ?? 0,
  );
  const refresh = useEffectEvent(() => shown && dispatch(refreshBalances(shown)));

  useEffect(() => {
    if (isFocused && agedCount > 0) void refresh();
  }, [isFocused, agedCount]);
  useFollowTopUps(shown?.openLoads ?? []);
}
