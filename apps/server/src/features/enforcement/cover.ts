import type { Cover, PlateCheck } from '@city/contract';
import { freeTimeOf, minuteAfter, nextPaidMinute, type Tariff } from '@city/domain';

export const RECENT_MINUTES = 15;

/** Free hours cover every vehicle. */
export function freeHoursSince(tariff: Tariff, since: Date): Cover[] {
  return freeTimeOf(tariff, since, RECENT_MINUTES + 1).map(({ from }) => ({
    kind: 'freeHours',
    from: null,
    until: nextPaidMinute(tariff, minuteAfter(since, from)),
  }));
}

const endMs = ({ until }: Cover) => (until ? Date.parse(until) : Number.MAX_SAFE_INTEGER);

export function verdictOf(
  covers: Cover[],
  now: Date,
): Pick<PlateCheck, 'isCovered' | 'cover' | 'recentlyEnded'> {
  const latestFirst = covers.toSorted((a, b) => endMs(b) - endMs(a));
  const cover = latestFirst.find((each) => endMs(each) > now.getTime()) ?? null;
  const recentlyEnded = latestFirst.find((each) => endMs(each) <= now.getTime()) ?? null;
  return { isCovered: cover !== null, cover, recentlyEnded };
}
