import { HOUR_MS, MINUTE_MS } from '@city/domain';
import { range } from 'd3-array';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCars } from './count-cars.ts';

test('hourly counts agree with counting minute by minute', async () => {
  const spans = fc.array(
    fc.record({
      start: fc.integer({ min: -600, max: 1500 }),
      minutes: fc.integer({ min: 30, max: 900 }),
      leftAfter: fc.option(fc.nat(29)),
    }),
    { maxLength: 5 },
  );
  await fc.assert(
    fc.property(spans, (stays) => {
      const cars = countCars(
        stays.map(({ start, minutes, leftAfter }) => ({
          startsMs: start * MINUTE_MS,
          endsMs: (start + minutes) * MINUTE_MS,
          endedEarlyMs: leftAfter === null ? null : (start + leftAfter) * MINUTE_MS,
          extensions: [],
        })),
        0,
      );
      const carMinutes = range(24).map(
        (hour) =>
          range(60 * hour, 60 * hour + 60).flatMap((minute) =>
            stays.filter(
              ({ start, minutes, leftAfter }) =>
                start <= minute && minute < start + (leftAfter ?? minutes),
            ),
          ).length,
      );
      expect(Array.from(cars.subarray(0, 24), (count) => Math.round(count * 60))).toEqual(
        carMinutes,
      );
    }),
  );
});

test('what was paid ahead ignores an extension, or an early end, that came later', () => {
  const stay = {
    startsMs: 0,
    endsMs: 5 * HOUR_MS,
    endedEarlyMs: 3.5 * HOUR_MS,
    extensions: [{ atMs: 1.4 * HOUR_MS, formerEndMs: 1.5 * HOUR_MS }],
  };
  const cars = countCars([stay], 0);
  expect(Array.from(cars.subarray(0, 5))).toEqual([1, 1, 1, 0.5, 0]);
  expect(Array.from(cars.subarray(24, 29))).toEqual([0.5, 1, 1, 0, 0]);
});
