import { expect, test } from 'vitest';
import { distanceMetres, headingTo, movePoint } from './geography.ts';

const START = { latitude: 25.2, longitude: 55.3 };

test.each([
  ['north', 1, 0],
  ['northEast', 1, 1],
  ['east', 0, 1],
  ['southEast', -1, 1],
  ['south', -1, 0],
  ['southWest', -1, -1],
  ['west', 0, -1],
  ['northWest', 1, -1],
] as const)('a point that is moved %s lies that far in that direction', (heading, north, east) => {
  const thatWay = { latitude: 25.2 + north / 100, longitude: 55.3 + east / 100 };
  const moved = movePoint(START, heading, 50);
  expect([headingTo(START, thatWay), headingTo(START, moved)]).toEqual([heading, heading]);
  expect(distanceMetres(START, moved)).toBeCloseTo(50, 1);
});
