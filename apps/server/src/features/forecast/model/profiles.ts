import { at, orElse } from './history.ts';

/** For each hour, the latest like hour that is at least a day earlier, or -1. */
type Chain = Int32Array;

function chainBy(hourOfWeek: Uint8Array, keyOf: (hourOfWeek: number) => number): Chain {
  const keys = hourOfWeek.map(keyOf);
  return Int32Array.from(keys, (key, hour) => (hour < 24 ? -1 : keys.lastIndexOf(key, hour - 24)));
}

/** Three ways for hours to be alike. The kinds of day are weekday, Saturday and Sunday. */
export function chainsOf(hourOfWeek: Uint8Array) {
  return {
    weekday: chainBy(hourOfWeek, (hour) => hour),
    kindOfDay: chainBy(hourOfWeek, (hour) => (hour < 5 * 24 ? hour % 24 : hour)),
    anyDay: chainBy(hourOfWeek, (hour) => hour % 24),
  };
}
export type Chains = ReturnType<typeof chainsOf>;

const sorted = new Float32Array(32);

/** Called millions of times on a handful of values, so it sorts in place as it reads. */
export function medianBefore(
  chain: Chain,
  hour: number,
  steps: number,
  valueAt: (hour: number) => number,
): number {
  let count = 0;
  for (let step = 0, earlier = chain[hour] ?? -1; step < steps && earlier >= 0; step++) {
    const value = valueAt(earlier);
    earlier = chain[earlier] ?? -1;
    if (Number.isNaN(value)) continue;
    let place = count++;
    for (; place > 0 && at(sorted, place - 1) > value; place--)
      sorted[place] = at(sorted, place - 1);
    sorted[place] = value;
  }
  return count === 0 ? NaN : (at(sorted, count >> 1) + at(sorted, (count - 1) >> 1)) / 2;
}

/** The mean up to and including each hour, in which a reading's weight halves every `halfLife` steps. */
export function fadingMean(series: Float32Array, halfLife: number, chain?: Chain): Float32Array {
  const fade = 0.5 ** (1 / halfLife);
  const means = new Float32Array(series.length);
  const weights = new Float32Array(series.length);
  for (let hour = 0; hour < series.length; hour++) {
    const earlier = chain?.[hour] ?? hour - 1;
    const value = at(series, hour);
    const mean = earlier < 0 ? value : orElse(at(means, earlier), value);
    const weight = (earlier < 0 ? 0 : at(weights, earlier) * fade) + (Number.isNaN(value) ? 0 : 1);
    weights[hour] = weight;
    means[hour] = orElse(mean + (value - mean) / weight, mean);
  }
  return means;
}

const previous = (series: Float32Array, chain: Chain) =>
  series.map((_, hour) => at(series, chain[hour] ?? -1));

/** Views of what is usual in each hour. None looks at anything less than a day before that hour. */
export function profilesOf(percent: Float32Array, { weekday, kindOfDay, anyDay }: Chains) {
  const valueAt = (hour: number) => at(percent, hour);
  const mean = (chain: Chain, halfLife: number) =>
    previous(fadingMean(percent, halfLife, chain), chain);
  const median = (chain: Chain, steps: number) =>
    percent.map((_, hour) => medianBefore(chain, hour, steps, valueAt));

  const [weekly, byKind, daily] = [mean(weekday, 3), mean(kindOfDay, 4), mean(anyDay, 3)];
  const [weeklyMedian, kindMedian] = [median(weekday, 6), median(kindOfDay, 15)];
  const usual = daily.map((fallback, hour) => {
    const kind = orElse(at(byKind, hour), fallback);
    const week = orElse(at(weekly, hour), kind);
    return (
      (week + kind + orElse(at(weeklyMedian, hour), week) + orElse(at(kindMedian, hour), kind)) / 4
    );
  });
  const views = [
    weekly,
    weeklyMedian,
    previous(percent, weekday),
    byKind,
    kindMedian,
    daily,
    previous(percent, anyDay),
  ];
  return { usual, views, surprise: percent.map((value, hour) => value - at(usual, hour)) };
}
