import { hash } from 'node:crypto';
import type { Zone } from '@city/contract';
import { dubaiDate, HOUR_MS, MINUTE_MS } from '@city/domain';
import { range } from 'd3-array';
import { randomLcg, randomLogNormal, randomPoisson } from 'd3-random';
import type { Stay } from '../../apps/server/src/features/forecast/count-cars.ts';

/** Small, so that a few weeks of the whole city are simulated in seconds. */
export const SIMULATED_APP_SHARE = 0.05;

const PAID_MINUTES = [30, 60, 60, 60, 90, 120, 120, 180];
const EXTENSION_MINUTES = 60;
const SHARE_EXTENDED = 0.2;
const SHARE_ENDED_EARLY = 0.1;
const MEAN_STAY_HOURS = 1.6;

const randomFor = (...names: string[]) =>
  randomLcg(parseInt(hash('md5', names.join()).slice(0, 8), 16));
const bump = (hour: number, peak: number, width: number) =>
  Math.exp(-(((hour - peak) / width) ** 2));

/** The sessions that other drivers begin in a zone on one day. The same zone and day always give the same ones. */
export function simulateStays(zone: Pick<Zone, 'id' | 'capacity'>, dayStart: Date): Stay[] {
  const character = randomFor(zone.id);
  const [offices, evenings] = [0.35 + 0.7 * character(), 0.3 + 0.75 * character()];
  const day = dubaiDate(dayStart);
  const isWeekend = new Date(day).getUTCDay() % 6 === 0;
  const random = randomFor(zone.id, day);
  const busyness = randomLogNormal.source(random)(0, 0.1)();

  return range(24).flatMap((hour) => {
    const demand =
      0.1 +
      offices * (isWeekend ? 0.5 : 1) * bump(hour, 10, 4) +
      evenings * (isWeekend ? 1.2 : 1) * bump(hour, 18.5, 3.2);
    const arrivals = randomPoisson.source(random)(
      (demand * busyness * zone.capacity * SIMULATED_APP_SHARE) / MEAN_STAY_HOURS,
    )();
    return range(arrivals).map(() =>
      simulateStay(dayStart.getTime() + Math.floor((hour + random()) * HOUR_MS), random),
    );
  });
}

function simulateStay(startsMs: number, random: () => number): Stay {
  const endsMs =
    startsMs + (PAID_MINUTES[Math.floor(random() * PAID_MINUTES.length)] ?? 0) * MINUTE_MS;
  const stay = { startsMs, endsMs, endedEarlyMs: null, extensions: [] };
  const fate = random();
  if (fate < SHARE_ENDED_EARLY) return { ...stay, endedEarlyMs: (startsMs + endsMs) / 2 };
  if (fate > SHARE_ENDED_EARLY + SHARE_EXTENDED) return stay;
  return {
    ...stay,
    endsMs: endsMs + EXTENSION_MINUTES * MINUTE_MS,
    extensions: [{ atMs: endsMs - 8 * MINUTE_MS, formerEndMs: endsMs }],
  };
}
