import * as fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formatCountdown, formats } from './formats.ts';
import { arabicPlural } from './language.ts';
import { DAY_MS, dubaiDate, dubaiTime, nextDubaiBoundary } from './time.ts';

test('Arabic counts take all six forms on an engine without Intl', () => {
  vi.stubGlobal('Intl', undefined);
  onTestFinished(() => void vi.unstubAllGlobals());
  const form = arabicPlural({
    zero: 'zero',
    one: 'one',
    two: 'two',
    few: '# few',
    many: '# many',
    other: '# other',
  });
  expect([0, 1, 2, 6, 11, 100].map(form)).toEqual([
    'zero',
    'one',
    'two',
    '6 few',
    '11 many',
    '100 other',
  ]);
});

test('durations read naturally in both languages', () => {
  expect([30, 60, 90, 240].map(formats.en.duration)).toEqual([
    '30 min',
    '1 h',
    '1 h 30 min',
    '4 h',
  ]);
  expect([30, 90, 120, 240, 660].map(formats.ar.duration)).toEqual([
    '30 دقيقة',
    'ساعة و30 دقيقة',
    'ساعتان',
    '4 ساعات',
    '11 ساعة',
  ]);
});

test('plates and amounts are isolated inside Arabic, so that their order holds', () => {
  expect(formats.ar.code('D 12345')).toBe('\u2066D 12345\u2069');
  expect(formats.ar.money(12_050)).toBe('\u2066120.50\u2069\u00A0د.إ');
});

test('a phone number stays on one line, in its order', () => {
  expect(formats.ar.phone('800 0901')).toBe('\u2066800\u00A00901\u2069');
});

test('an amount is grouped in thousands, and stays on one line with its currency', () => {
  expect([99_999, 240_000, -123_456_789].map(formats.en.money)).toEqual([
    'AED\u00A0999.99',
    'AED\u00A02,400.00',
    'AED\u00A0-1,234,567.89',
  ]);
});

test('Dubai dates and times agree with the time zone database', async () => {
  const reference = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Dubai',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  await fc.assert(
    fc.property(
      fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
      (instant) => {
        expect(`${dubaiDate(instant)} ${dubaiTime(instant)}`).toBe(reference.format(instant));
        expect(dubaiTime(nextDubaiBoundary(instant, DAY_MS))).toBe('00:00');
      },
    ),
  );
});

test('a time names its day once that is no longer today in Dubai', () => {
  const now = '2030-01-07T19:30:00Z';
  expect(formats.en.moment('2030-01-07T19:59:00Z', now)).toBe('23:59');
  expect(formats.en.moment('2030-01-07T20:30:00Z', now)).toBe('00:30 tomorrow');
  expect(formats.en.moment('2030-01-09T06:00:00Z', now)).toBe('9 Jan 2030, 10:00');
});

test('the countdown rounds down and stops at zero', () => {
  expect([4_360_999, 59_000, -5].map(formatCountdown)).toEqual(['1:12:40', '0:00:59', '0:00:00']);
});
