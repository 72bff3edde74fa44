import { addMinutes, DAY_MINUTES, dubaiDate, type Instant } from '../basics/time.ts';
import { firstMinute, minuteAfter, spansFrom, type Span, type TimeKind } from './paid-time.ts';
import { termsOn, type PriceStep, type Tariff } from './tariffs.ts';

/** Part of a stay at one rate, which is zero where it adds nothing. */
export interface Stretch {
  startsAt: string;
  minutes: number;
  rateFilsPerHour: number;
}

/** Minutes at one rate, within one 24 hours of a stay. The rate is `fils` for each `perMinutes`. */
interface Piece {
  from: number;
  minutes: number;
  kind: TimeKind;
  fils: number;
  perMinutes: number;
}

const NOTHING: PriceStep = { minutes: 0, totalFils: 0 };

/** The rate after so many paid minutes, and for how many more it holds. */
function stepAfter(prices: PriceStep[], paidMinutes: number) {
  const last = prices.length - 1;
  const index = prices.findIndex(({ minutes }, at) => paidMinutes < minutes || at === last);
  const [below = NOTHING, above = NOTHING] = [prices[index - 1], prices[index]];
  return {
    fils: above.totalFils - below.totalFils,
    perMinutes: above.minutes - below.minutes,
    holdsMinutes: index === last ? Infinity : above.minutes - paidMinutes,
  };
}

function piecesOf(spans: Iterable<Span>, prices: PriceStep[]): Piece[] {
  const pieces: Piece[] = [];
  let paidMinutes = 0;
  for (const { from: first, to, kind, rateFilsPerHour } of spans) {
    for (let from = first; from < to;) {
      const { fils, perMinutes, holdsMinutes } =
        rateFilsPerHour === undefined
          ? stepAfter(prices, paidMinutes)
          : { fils: rateFilsPerHour, perMinutes: 60, holdsMinutes: Infinity };
      const minutes = Math.min(to - from, holdsMinutes, DAY_MINUTES - (from % DAY_MINUTES));
      pieces.push({ from, minutes, kind, fils, perMinutes });
      from += minutes;
      if (kind !== 'free') paidMinutes += minutes;
    }
  }
  return pieces;
}

/** Adds in parts of a fils so small that every rate divides them, and rounds half up at the end. */
function sumFils(pieces: Piece[], capFils: number | null): number {
  const divisors = [...new Set(pieces.map(({ perMinutes }) => perMinutes))];
  const partsPerFils = divisors.reduce((product, divisor) => product * BigInt(divisor), 1n);
  const spentByDay = new Map<number, bigint>();
  let sum = 0n;
  for (const { from, minutes, kind, fils, perMinutes } of pieces) {
    let parts = (BigInt(fils * minutes) * partsPerFils) / BigInt(perMinutes);
    if (capFils !== null && kind !== 'event') {
      const day = Math.floor(from / DAY_MINUTES);
      const spent = spentByDay.get(day) ?? 0n;
      const room = BigInt(capFils) * partsPerFils - spent;
      if (parts > room) parts = room;
      spentByDay.set(day, spent + parts);
    }
    sum += parts;
  }
  return Number((2n * sum + partsPerFils) / (2n * partsPerFils));
}

const between = (pieces: Piece[], first: number, end: number) =>
  pieces.flatMap((piece) => {
    const from = Math.max(first, piece.from);
    const minutes = Math.min(end, piece.from + piece.minutes) - from;
    return minutes > 0 ? { ...piece, from, minutes } : [];
  });

function toStretches(pieces: Piece[], start: Instant): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { from, minutes, fils, perMinutes } of pieces) {
    const rateFilsPerHour = Math.round((fils * 60) / perMinutes);
    const last = stretches.at(-1);
    if (last?.rateFilsPerHour === rateFilsPerHour) last.minutes += minutes;
    else stretches.push({ startsAt: minuteAfter(start, from), minutes, rateFilsPerHour });
  }
  return stretches;
}

interface StayPrice {
  amountFils: number;
  stretches: Stretch[];
  minutesByKind: Record<TimeKind, number>;
  versionId: number | null;
  /** Given where it lowered the price. */
  capFils: number | null;
}

/**
 * What it costs to stay for some minutes from `start`, or to add them to what a session that began
 * then has `bought`. The version in force at the start prices all of it.
 */
export function priceStay(
  tariff: Tariff,
  start: Instant,
  minutes: number,
  bought = { durationMinutes: 0, feeFils: 0 },
): StayPrice {
  const terms = termsOn(tariff, dubaiDate(start));
  const { versionId, prices, capFils } = terms;
  const [first, end] = [bought.durationMinutes, bought.durationMinutes + minutes];
  // At a zone's own rate, each payment stands alone.
  if (versionId === null && first > 0) return priceStay(tariff, addMinutes(start, first), minutes);

  const whole = piecesOf(spansFrom({ ...tariff, versions: [terms] }, start, end), prices);
  const [earlier, added] = [between(whole, 0, first), between(whole, first, end)];
  // The two old totals differ when a payment was confirmed in a later minute than it was quoted.
  // The greater never takes the stay past its cap, nor charges again for time already bought.
  const amountUnder = (cap: number | null) =>
    Math.max(0, sumFils(whole, cap) - Math.max(sumFils(earlier, cap), bought.feeFils));
  const amountFils = amountUnder(capFils);

  const minutesByKind = { steps: 0, peak: 0, event: 0, free: 0 };
  for (const piece of added) minutesByKind[piece.kind] += piece.minutes;
  return {
    amountFils,
    stretches: toStretches(added, start),
    minutesByKind,
    versionId,
    capFils: amountFils < amountUnder(null) ? capFils : null,
  };
}

/** What so many paid minutes cost by the steps alone. */
export const stepsFils = (prices: PriceStep[], minutes: number) =>
  sumFils(piecesOf([{ from: 0, to: minutes, kind: 'steps' }], prices), null);

/** What stands for the steps where one hourly rate is wanted. Never zero, which would mean free. */
export const firstHourFils = (prices: PriceStep[]) => Math.max(1, stepsFils(prices, 60));

/** The rate for someone who arrives now, and when it next changes: null if not within sixty days. */
export function currentRate(tariff: Tariff, now: Instant) {
  const pricesIn = ({ from }: Span) => termsOn(tariff, dubaiDate(addMinutes(now, from))).prices;
  const rateIn = (span: Span) => span.rateFilsPerHour ?? firstHourFils(pricesIn(span));
  const [present] = [...spansFrom(tariff, now, 1)] as [Span];
  const rateFilsPerHour = rateIn(present);
  return {
    rateFilsPerHour,
    /** Later hours may cost more or less than the first. */
    isStepped: present.kind === 'steps' && pricesIn(present).length > 1,
    until: firstMinute(tariff, now, (span) => rateIn(span) !== rateFilsPerHour),
  };
}
