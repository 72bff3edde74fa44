import { at, orElse, type History, type ZoneHistory } from './history.ts';
import { chainsOf, fadingMean, medianBefore, profilesOf } from './profiles.ts';

/** All that is known, when a forecast is made, about the hour that it is for. */
export interface Situation {
  zoneId: string;
  hourOfDay: number;
  usualPercent: number;
  /** Hints of how far from the usual the hour will be, in points. Zero when there is no hint. */
  hints: Float32Array;
  /** Anything else that bears on it. NaN when unknown. */
  context: Float32Array;
}

/** What zones share: the calendar, and how unusual each hour was across the city. */
export function describeCity({ hourOfWeek, zones }: History) {
  const chains = chainsOf(hourOfWeek);
  const sums = new Float32Array(hourOfWeek.length);
  const counts = new Float32Array(hourOfWeek.length);
  for (const zone of zones) {
    profilesOf(zone.percent, chains).surprise.forEach((surprise, hour) => {
      if (Number.isNaN(surprise)) return;
      sums[hour] = at(sums, hour) + surprise;
      counts[hour] = at(counts, hour) + 1;
    });
  }
  const surprise = sums.map((sum, hour) => sum / at(counts, hour));
  return { hourOfWeek, chains, surprise, recentSurprise: fadingMean(surprise, 12) };
}

/** Gives the situation of any hour in the zone, reading nothing later than `horizon` hours before it. */
export function describeZone(
  city: ReturnType<typeof describeCity>,
  { id, percent, paidAhead }: ZoneHistory,
) {
  const { weekday, kindOfDay } = city.chains;
  const { usual, views, surprise } = profilesOf(percent, city.chains);
  const trends = [4, 24, 96].map((halfLife) => fadingMean(surprise, halfLife));
  const moods = [
    fadingMean(percent, 24),
    fadingMean(percent, 168),
    fadingMean(surprise.map(Math.abs), 24),
    ...[3, 168].map((halfLife) =>
      fadingMean(
        percent.map((value, hour) => Math.abs(value - at(percent, hour - 1))),
        halfLife,
      ),
    ),
  ];
  let lastRead = -1;
  const latestReading = Int32Array.from(
    percent,
    (value, hour) => (lastRead = Number.isNaN(value) ? lastRead : hour),
  );

  return (hour: number, horizon: number): Situation => {
    const origin = hour - horizon;
    const latest = latestReading[origin] ?? -1;
    const [current, last] = [at(percent, origin), at(percent, latest)];
    const usualPercent = orElse(at(usual, hour), orElse(last, 50));
    const hourOfWeek = city.hourOfWeek[hour] ?? 0;
    const moveInto = (earlier: number) => at(percent, earlier) - at(percent, earlier - horizon);

    const paid = paidAhead[Math.min(horizon, paidAhead.length) - 1];
    const paidHints = paid
      ? [weekday, kindOfDay].map((chain) => {
          const usualArrivals = medianBefore(
            chain,
            hour,
            15,
            (earlier) => at(percent, earlier) - at(paid, earlier - horizon),
          );
          return at(paid, origin) + usualArrivals - usualPercent;
        })
      : [];

    const hints = [
      ...views.map((view) => at(view, hour) - usualPercent),
      ...views.map((view) => current - at(view, origin)),
      current + medianBefore(weekday, hour, 6, moveInto) - usualPercent,
      current + medianBefore(kindOfDay, hour, 15, moveInto) - usualPercent,
      current - usualPercent,
      (usualPercent * at(surprise, origin)) / (at(usual, origin) + 10),
      current - at(percent, origin - 1),
      ...[latest, origin - 1, origin - 2, hour - 24].map((earlier) => at(surprise, earlier)),
      ...trends.map((trend) => at(trend, origin)),
      at(city.surprise, origin),
      at(city.surprise, origin) - at(city.surprise, origin - 1),
      at(city.recentSurprise, origin),
      ...paidHints,
    ];
    const context = [
      last,
      usualPercent,
      usualPercent - at(usual, latest),
      origin - latest,
      hourOfWeek % 24,
      Math.floor(hourOfWeek / 24),
      at(percent, origin - 1) - at(percent, origin - 2),
      medianBefore(kindOfDay, hour, 10, (earlier) => Math.abs(at(surprise, earlier))),
      ...moods.map((mood) => at(mood, origin)),
    ];
    return {
      zoneId: id,
      hourOfDay: hourOfWeek % 24,
      usualPercent,
      hints: new Float32Array(hints.map((hint) => orElse(hint, 0))),
      context: new Float32Array(context),
    };
  };
}
