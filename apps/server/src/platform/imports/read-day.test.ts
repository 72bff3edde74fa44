import { expect, test } from 'vitest';
import { readDay } from './read-day.ts';

test.each([
  '2030/12/23',
  '23/12/2030',
  '12/23/2030',
  '٢٣.١٢.٢٠٣٠',
  '23-Dec-2030',
  'December 23, 2030',
  new Date('2030-12-23'),
])('%s can mean only one day', (written) => expect(readDay(written)).toBe('2030-12-23'));

test.each([
  ['02/12/2030', 'could be 2030-12-02 or 2030-02-12'],
  ['23/12/30', 'must be a date'],
  ['30 Feb 2030', 'must be a date'],
  ['2 Decade 2030', 'must be a date'],
  [47_819, 'must be a date'],
])('%s is refused', (written, cause) => expect(() => readDay(written)).toThrow(cause));
