import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentRate, nextPaidMinute, parkingFeeFils, stretchesOf } from './tariffs.ts';
import { WEEKDAYS } from './weekly-schedules.ts';

const DAY = 1440;
/** Minutes are counted from midnight in Dubai on Monday 7 January 2030. */
const momentAt = (minute: number, seconds = 0) =>
  new Date(Date.parse('2030-01-07T00:00+04:00') + minute * 60_000 + seconds * 1000);
const dayAt = (index: number) => new Date(Date.UTC(2030, 0, 7 + index)).toISOString().slice(0, 10);
const clockAt = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

const rate = fc.integer({ min: 1, max: 2500 });
const hours = fc
  .tuple(
    fc.uniqueArray(fc.integer({ min: 1, max: DAY - 1 }), { maxLength: 5 }),
    fc.array(fc.oneof(fc.constantFrom(0, undefined), rate), { minLength: 6, maxLength: 6 }),
  )
  .map(([cuts, rates]) =>
    [0, ...cuts.toSorted((a, b) => a - b)]
      .map((from, index, all) => ({ from, to: all[index + 1] ?? DAY, fils: rates[index] }))
      .filter(({ fils }) => fils !== 0),
  );
const plans = fc.record({
  flat: rate,
  week: fc.array(hours, { minLength: 7, maxLength: 7 }),
  holidays: fc.array(
    fc.record({ first: fc.nat(9), more: fc.nat(2), paid: fc.oneof(fc.constant([]), hours) }),
    { maxLength: 3 },
  ),
});

const periodsOf = (paid) =>
  paid.map(({ from, to, fils }) => ({
    from: clockAt(from),
    to: clockAt(to),
    rateFilsPerHour: fils,
  }));
const tariffOf = ({ flat, week, holidays }) => ({
  rateFilsPerHour: flat,
  schedule: Object.fromEntries(WEEKDAYS.map((day, index) => [day, periodsOf(week[index])])),
  exceptions: holidays.map(({ first, more, paid }) => ({
    firstDay: dayAt(first),
    lastDay: dayAt(first + more),
    periods: periodsOf(paid),
  })),
});

function rateOfMinute({ flat, week, holidays }, minute: number): number {
  const day = Math.floor(minute / DAY);
  const holiday = holidays.find(({ first, more }) => day >= first && day <= first + more);
  const period = (holiday?.paid ?? week[day % 7]).find(
    ({ from, to }) => minute % DAY >= from && minute % DAY < to,
  );
  return period ? (period.fils ?? flat) : 0;
}

const start = fc.nat(8 * DAY);
const duration = fc.integer({ min: 1, max: 2 * DAY });

test('the fee and its breakdown agree with a minute-by-minute reckoning, across midnight and holidays', async () => {
  await fc.assert(
    fc.property(plans, start, fc.nat(59), duration, (plan, first, seconds, minutes) => {
      const rates = Array.from({ length: minutes }, (_, index) =>
        rateOfMinute(plan, first + index),
      );
      const stretches = stretchesOf(tariffOf(plan), momentAt(first, seconds), minutes);

      expect(parkingFeeFils(stretches)).toBe(Math.round(rates.reduce((a, b) => a + b) / 60));
      expect(stretches.map(({ startsAt, rateFilsPerHour }) => [startsAt, rateFilsPerHour])).toEqual(
        rates.flatMap((fils, index) =>
          fils === rates[index - 1] ? [] : [[momentAt(first + index).toISOString(), fils]],
        ),
      );
    }),
  );
});

test('free time ends at the first minute that is paid', async () => {
  await fc.assert(
    fc.property(plans, start, (plan, first) => {
      let paid = first;
      while (paid < 30 * DAY && rateOfMinute(plan, paid) === 0) paid++;
      expect(nextPaidMinute(tariffOf(plan), momentAt(first))).toBe(
        paid < 30 * DAY ? momentAt(paid).toISOString() : null,
      );
    }),
  );
});

test('a zone without a schedule is paid at its flat rate, holidays included', async () => {
  await fc.assert(
    fc.property(plans, start, duration, (plan, first, minutes) => {
      expect(stretchesOf({ ...tariffOf(plan), schedule: null }, momentAt(first), minutes)).toEqual([
        { startsAt: momentAt(first).toISOString(), minutes, rateFilsPerHour: plan.flat },
      ]);
    }),
  );
});

test('the current rate holds for every minute up to its change', async () => {
  await fc.assert(
    fc.property(plans, fc.nat(7 * DAY), (plan, minute) => {
      const { rateFilsPerHour, until } = currentRate(tariffOf(plan), momentAt(minute, 30));
      let change = minute;
      while (change < 21 * DAY && rateOfMinute(plan, change) === rateFilsPerHour) change++;
      expect(change).toBeGreaterThan(minute);
      expect(until).toBe(change < 21 * DAY ? momentAt(change).toISOString() : null);
    }),
  );
});
