import type { Cover, PlateCheck } from '@city/contract';
import { freeTimeOf, minuteAfter, nextPaidMinute, type Tariff } from '@city/domain';
import type { CoverRecord } from './parts.ts';

export const RECENT_MINUTES = 15;

/** What a check keeps of each cover. */
export type Finding = Cover & Partial<Pick<CoverRecord, 'zoneId' | 'allowsAccessibleBay'>>;

/** Free hours cover every vehicle. */
export function freeHoursFrom(tariff: Tariff, start: Date, minutes: number): Cover[] {
  return freeTimeOf(tariff, start, minutes).map(({ from }) => ({
    kind: 'freeHours',
    from: null,
    until: nextPaidMinute(tariff, minuteAfter(start, from)),
  }));
}

const endMs = ({ until }: Cover) => (until ? Date.parse(until) : Number.MAX_SAFE_INTEGER);

export const lastsPast = (moment: Date) => (cover: Cover) => endMs(cover) > moment.getTime();

export const isInZone =
  (asked: string) =>
  ({ zoneId }: Finding) =>
    (zoneId ?? asked) === asked;

const toCover = (finding: Finding | undefined) =>
  finding ? { kind: finding.kind, from: finding.from, until: finding.until } : null;

export function verdictOf(
  findings: Finding[],
  zoneId: string,
  now: Date,
): Pick<PlateCheck, 'isCovered' | 'cover' | 'recentlyEnded' | 'paidElsewhere'> {
  const latestFirst = findings.toSorted((a, b) => endMs(b) - endMs(a));
  const current = latestFirst.filter(lastsPast(now));
  const isHere = isInZone(zoneId);
  const cover = toCover(current.find(isHere));
  const other = current.find((finding) => !isHere(finding));
  return {
    isCovered: cover !== null,
    cover,
    recentlyEnded: toCover(latestFirst.slice(current.length).find(isHere)),
    paidElsewhere:
      other?.zoneId && other.until ? { zoneId: other.zoneId, until: other.until } : null,
  };
}
