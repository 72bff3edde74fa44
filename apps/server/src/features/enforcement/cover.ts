import type { Cover, PlateCheck } from '@city/contract';
import { nextPaidMinute, stretchesOf, type Tariff } from '@city/domain';
import type { Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

export const RECENT_MINUTES = 15;

interface CoverQuestion {
  /** Equals the id of each vehicle that bears the plate, whoever added or has since removed it. */
  anyVehicleId: Expression<string>;
  zoneId: Expression<string>;
  since: Expression<Date>;
  now: Expression<Date>;
}

/**
 * How a feature says what it covers: a query for all that has begun by `now` and had not ended
 * before `since`. It becomes part of the check's one statement.
 */
export type CoverSource = (db: Database, question: CoverQuestion) => Expression<Cover>;

/** Free hours cover every vehicle. */
export function freeHoursSince(tariff: Tariff, since: Date): Cover[] {
  return stretchesOf(tariff, since, RECENT_MINUTES + 1)
    .filter(({ rateFilsPerHour }) => rateFilsPerHour === 0)
    .map(({ startsAt }) => ({
      kind: 'freeHours',
      from: null,
      until: nextPaidMinute(tariff, startsAt),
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
