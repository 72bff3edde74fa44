import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPoint } from './geography.ts';
import { isClearlyOutside, zoneAt } from './whereabouts.ts';

const at = (east: number, north: number) => [55.3 + east / 100_436, 25.2 + north / 111_000];
const square = (half: number) => [
  at(-half, -half),
  at(half, -half),
  at(half, half),
  at(-half, half),
  at(-half, -half),
];
const zone = (...rings) => ({ polygon: { type: 'MultiPolygon', coordinates: [rings] } });
const fix = (east: number, north: number, accuracyMetres = 10) => ({
  point: toPoint(at(east, north)),
  accuracyMetres,
});

const [district, carPark] = [zone(square(500)), zone(square(100))];

test('a fix is outside only when it is further off than its error and a kerb’s margin', async () => {
  const metres = fc.integer({ min: -900, max: 900 });
  await fc.assert(
    fc.property(metres, metres, fc.nat(300), (east, north, accuracy) => {
      const distance = Math.hypot(...[east, north].map((way) => Math.max(0, Math.abs(way) - 500)));
      fc.pre(Math.abs(distance - accuracy - 25) > 1);
      expect(isClearlyOutside(district.polygon, fix(east, north, accuracy))).toBe(
        distance > accuracy + 25,
      );
    }),
  );
});

test('the smallest zone around a precise fix is the one that the driver stands in', () => {
  expect(zoneAt([district, carPark], fix(50, 50))).toBe(carPark);
  expect(zoneAt([district, carPark], fix(-300, 50))).toBe(district);
  expect(zoneAt([district, carPark], fix(-600, 50))).toBeUndefined();
  expect(zoneAt([district, carPark], fix(50, 50, 2000))).toBeUndefined();
});

test('a hole is no part of its zone', () => {
  const ring = zone(square(500), square(100));
  expect(zoneAt([ring], fix(0, 0))).toBeUndefined();
  expect(isClearlyOutside(ring.polygon, fix(0, 0))).toBe(true);
});
