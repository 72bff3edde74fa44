import { expect, test } from 'vitest';
import { dubaiMonth, monthsBetween } from './history.ts';

test('months are Dubai’s, and run across the new year', () => {
  expect(dubaiMonth('2026-12-31T20:00:00Z')).toBe('2027-01');
  expect(monthsBetween('2026-11', '2027-01')).toEqual(['2027-01', '2026-12', '2026-11']);
});
