import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextPaidMinute } from './paid-time.ts';
import { currentRate, priceStay } from './price-stay.ts';
import { timeOfDay, WEEKDAYS } from './weekly-schedules.ts';

const DAY = 1440;
/** Minutes are counted from midnight in Dubai on Monday 7 January 2030. */
const momentAt = (minute: number, seconds = 0) =>
  new Date(Date.parse('2030-01-07T00:00+04:00') + minute * 60_000 + seconds * 1000);
const dayAt = (index: number) => new Date(Date.UTC(2030, 0, 7 + index)).toISOString().slice(0, 10);

const periodsOf = (paid) =>
  paid.map(({ from, to, fils }) => ({
    from: timeOfDay(from),
    to: timeOfDay(to),
    rateFilsPerHour: fils,
  }));

const tariffOf = ({ prices, week, capFils = null, dated }, versionId = 1) => ({
  versions: [
    {
      versionId,
      firstDay: dayAt(-30),
      prices,
      capFils,
      schedule: week && Object.fromEntries(WEEKDAYS.map((day, at) => [day, periodsOf(week[at])])),
    },
  ],
  exceptions: (dated ?? []).map(({ first, more, days, paid, events }) => ({
    firstDay: dayAt(first),
    lastDay: dayAt(first + more),
    days,
    periods: paid && periodsOf(paid),
    events: periodsOf(events),
  })),
});

function letter(dirhams: number[], { peak = 400, ...rest } = {}) {
  const day = [
    [8, 10, peak],
    [10, 16],
    [16, 20, peak],
    [20, 22],
  ].map(([from, to, fils]) => ({ from: from * 60, to: to * 60, fils }));
  const prices = dirhams.map((total, at) => ({ minutes: 60 * (at + 1), totalFils: 100 * total }));
  return tariffOf({ prices, week: [day, day, day, day, day, day, []], ...rest });
}

const [B, C] = [letter([3], { capFils: 2000 }), letter([2, 5, 8, 11])];
const event = [{ first: 0, more: 0, events: [{ from: 17 * 60, to: 22 * 60, fils: 2500 }] }];

test.each([
  ['C', 10, 90, 350, C],
  ['C', 10, 240, 1100, C],
  ['C', 10, 60, 200, C],
  ['C', 15, 120, 600, C],
  ['AP', 9.5, 60, 500, letter([4], { peak: 600 })],
  ['B', 10, DAY, 2000, B],
  ['B', 10, 30 * DAY, 26 * 2000 + 4 * 800, B],
  ['A with an event', 16, 120, 2900, letter([4], { dated: event })],
  ['B with an event', 10, DAY, 2000 + 5 * 2500, letter([3], { capFils: 2000, dated: event })],
])(
  'on a Monday, %s from hour %d for %d minutes costs %d fils',
  (_, hour, minutes, fils, tariff) => {
    expect(priceStay(tariff, momentAt(hour * 60), minutes).amountFils).toBe(fils);
  },
);

test('a second hour in C costs its step, and a late confirmation never takes B past its cap', () => {
  expect(priceStay(C, momentAt(600), 60, { durationMinutes: 60, feeFils: 200 })).toMatchObject({
    amountFils: 300,
    stretches: [{ startsAt: momentAt(660).toISOString(), minutes: 60, rateFilsPerHour: 300 }],
    capFils: null,
  });
  const quotedAtNine = { durationMinutes: 120, feeFils: 700 };
  expect(priceStay(B, momentAt(550), 600, quotedAtNine)).toMatchObject({
    amountFils: 1300,
    capFils: 2000,
  });
});

test('at a zone’s own rate, an extension is rounded by itself', () => {
  const own = tariffOf({ prices: [{ minutes: 60, totalFils: 315 }], week: null }, null);
  expect(priceStay(own, momentAt(0), 30, { durationMinutes: 30, feeFils: 158 }).amountFils).toBe(
    158,
  );
});

test('a stay keeps the version that it began under, while the posted rate changes at midnight', () => {
  const [today] = tariffOf({ prices: [{ minutes: 60, totalFils: 400 }], week: null }).versions;
  const tomorrow = {
    ...today,
    versionId: 2,
    firstDay: dayAt(1),
    prices: [{ minutes: 60, totalFils: 900 }],
  };
  const tariff = { versions: [today, tomorrow], exceptions: [] };
  expect(priceStay(tariff, momentAt(DAY - 60), 120)).toMatchObject({
    amountFils: 800,
    versionId: 1,
  });
  expect(priceStay(tariff, momentAt(DAY), 60)).toMatchObject({ amountFils: 900, versionId: 2 });
  expect(currentRate(tariff, momentAt(600)).until).toBe(momentAt(DAY).toISOString());
});

const rate = fc.integer({ min: 1, max: 2500 });
const hoursAt = (rates) =>
  fc
    .tuple(
      fc.uniqueArray(fc.integer({ min: 1, max: DAY - 1 }), { maxLength: 5 }),
      fc.array(rates, { minLength: 6, maxLength: 6 }),
    )
    .map(([cuts, fils]) =>
      [0, ...cuts.toSorted((a, b) => a - b)]
        .map((from, index, all) => ({ from, to: all[index + 1] ?? DAY, fils: fils[index] }))
        .filter((period) => period.fils !== 0),
    );
const hours = hoursAt(fc.oneof(fc.constantFrom(0, undefined), rate));

/** Every step's length divides this, so the reckoning below stays in whole numbers. */
const PARTS = 1260;
const steps = fc
  .array(fc.tuple(fc.constantFrom(7, 30, 45, 60, 180), fc.nat(900)), { minLength: 1, maxLength: 5 })
  .map((rises) => {
    const step = { minutes: 0, totalFils: 100 };
    return rises.map(([minutes, fils]) => ({
      minutes: (step.minutes += minutes),
      totalFils: (step.totalFils += fils),
    }));
  });

const plans = fc.record({
  prices: steps,
  capFils: fc.option(fc.integer({ min: 1, max: 20_000 })),
  week: fc.option(fc.array(hours, { minLength: 7, maxLength: 7 })),
  dated: fc.array(
    fc.record({
      first: fc.nat(9),
      more: fc.nat(3),
      days: fc.option(fc.subarray([...WEEKDAYS]), { freq: 2 }),
      paid: fc.oneof(fc.constantFrom(null, []), hours),
      events: hoursAt(fc.oneof(fc.constant(0), fc.constant(0), rate)),
    }),
    { maxLength: 3 },
  ),
});

/** Undefined for a free minute. */
function chargeAt(plan, minute: number) {
  const day = Math.floor(minute / DAY);
  const covers = ({ from, to }) => minute % DAY >= from && minute % DAY < to;
  const today = plan.dated.filter(
    ({ first, more, days }) =>
      day >= first && day <= first + more && (!days || days.includes(WEEKDAYS[day % 7])),
  );
  const onTop = today.flatMap(({ events }) => events).find(covers);
  if (onTop) return { ...onTop, isEvent: true };
  return plan.week ? (today.find(({ paid }) => paid)?.paid ?? plan.week[day % 7]).find(covers) : {};
}

function reckon(plan, first: number, minutes: number): number {
  const points = [{ minutes: 0, totalFils: 0 }, ...plan.prices];
  const byDay = [0, 0, 0];
  let [nth, sum] = [0, 0];
  for (let minute = 0; minute < minutes; minute++) {
    const charge = chargeAt(plan, first + minute);
    if (!charge) continue;
    nth++;
    const above = points.find((point) => point.minutes >= nth) ?? points.at(-1);
    const below = points[points.indexOf(above) - 1];
    const parts = charge.fils
      ? (charge.fils * PARTS) / 60
      : ((above.totalFils - below.totalFils) * PARTS) / (above.minutes - below.minutes);
    if (charge.isEvent) sum += parts;
    else byDay[Math.floor(minute / DAY)] += parts;
  }
  for (const parts of byDay) sum += Math.min(parts, (plan.capFils ?? Infinity) * PARTS);
  return Math.round(sum / PARTS);
}

const start = fc.nat(8 * DAY);
const duration = fc.integer({ min: 1, max: 3 * DAY });

test('a price agrees with a minute-by-minute reckoning of the rules', async () => {
  await fc.assert(
    fc.property(plans, start, fc.nat(59), duration, (plan, first, seconds, minutes) => {
      const { amountFils, stretches } = priceStay(
        tariffOf(plan),
        momentAt(first, seconds),
        minutes,
      );
      expect(amountFils).toBe(reckon(plan, first, minutes));

      let next = first;
      for (const stretch of stretches) {
        expect(stretch.startsAt).toBe(momentAt(next).toISOString());
        next += stretch.minutes;
      }
      expect(next).toBe(first + minutes);
    }),
  );
});

test('a longer stay never costs less', async () => {
  await fc.assert(
    fc.property(plans, start, duration, duration, (plan, first, minutes, more) => {
      const priceOf = (stay: number) => priceStay(tariffOf(plan), momentAt(first), stay).amountFils;
      expect(priceOf(minutes + more)).toBeGreaterThanOrEqual(priceOf(minutes));
    }),
  );
});

test('under a named tariff, a stay costs the same however it is split into extensions', async () => {
  await fc.assert(
    fc.property(plans, start, fc.array(duration, { minLength: 2 }), (plan, first, parts) => {
      const [tariff, startsAt] = [tariffOf(plan), momentAt(first, 30)];
      const bought = { durationMinutes: 0, feeFils: 0 };
      for (const minutes of parts) {
        bought.feeFils += priceStay(tariff, startsAt, minutes, bought).amountFils;
        bought.durationMinutes += minutes;
      }
      expect(bought.feeFils).toBe(priceStay(tariff, startsAt, bought.durationMinutes).amountFils);
    }),
  );
});

test('free time ends at the first minute that is paid, and is posted as free until then', async () => {
  await fc.assert(
    fc.property(plans, start, (plan, first) => {
      let paid = first;
      while (paid < 30 * DAY && !chargeAt(plan, paid)) paid++;
      const until = paid < 30 * DAY ? momentAt(paid).toISOString() : null;
      expect(nextPaidMinute(tariffOf(plan), momentAt(first))).toBe(until);

      const posted = currentRate(tariffOf(plan), momentAt(first, 30));
      expect(posted.rateFilsPerHour === 0 ? posted.until : momentAt(first).toISOString()).toBe(
        until,
      );
    }),
  );
});
