import { expect, test } from 'vitest';
import {
  cityForFile,
  extension,
  newDriver,
  runAdmin,
  writeTemporaryFile,
} from '../../../../../test/support/index.ts';

// Z317 is paid from 08:00 to 22:00 except on Sundays: AED 2, and 6 from 08 to 10 and 16 to 20.
const city = await cityForFile();
const inDubai = (time: string) => new Date(`2030-01-${time}+04:00`).toISOString();
const goTo = (time: string) =>
  city.pass((Date.parse(inDubai(time)) - city.clock.now().getTime()) / 60_000);
const quote = (driver, order) => driver.call('POST /v1/quotes', { body: { order } });

const exception = (id: string, firstDay: string, lastDay: string, paidHours: string, zones?) => ({
  id,
  nameEn: id,
  nameAr: 'مناسبة',
  firstDay: `2030-01-${firstDay}`,
  lastDay: `2030-01-${lastDay}`,
  paidHours,
  zones,
});
const importExceptions = async (...exceptions: object[]) =>
  runAdmin(city, 'import-tariff-exceptions', await writeTemporaryFile(JSON.stringify(exceptions)));

test('a stay across the peak’s end is priced by stretch, and a late confirmation keeps that price', async () => {
  await goTo('07T09:30');
  const driver = await newDriver(city);
  const purchase = await driver.order(driver.parking(90, 'Z317'));
  expect(purchase.item.stretches).toEqual([
    { startsAt: inDubai('07T09:30'), minutes: 30, rateFilsPerHour: 600 },
    { startsAt: inDubai('07T10:00'), minutes: 60, rateFilsPerHour: 200 },
  ]);
  await city.pass(10);
  await driver.pay(purchase);
  expect(await driver.sessions()).toMatchObject([{ feeFils: 500, endsAt: inDubai('07T11:10') }]);
});

test('an extension is priced from the session’s end, and free minutes cost nothing', async () => {
  await goTo('07T20:30');
  const driver = await newDriver(city);
  const session = await driver.park(60, 'Z317');
  expect((await driver.buy(extension(session, 60))).amountFils).toBe(100);
  expect((await quote(driver, extension(session, 30))).nothingToPay).toEqual({
    reason: 'freeHours',
    until: inDubai('08T08:00'),
  });
});

test('a wholly free stay says until when, and creates no session or transaction', async () => {
  await goTo('12T22:00');
  const driver = await newDriver(city);
  const saturdayNight = driver.parking(60, 'Z317');
  expect(await quote(driver, saturdayNight)).toMatchObject({
    amountFils: 0,
    nothingToPay: { until: inDubai('14T08:00') },
  });
  await expect(driver.order(saturdayNight)).rejects.toMatchObject({ code: 'nothingToPay' });
  expect(await driver.sessions()).toEqual([]);
  expect(
    await city.db
      .selectFrom('transactions')
      .select('id')
      .where('user_id', '=', driver.profile.id)
      .execute(),
  ).toEqual([]);
});

test('exceptions replace the schedule, the shortest first, and an import can move one', async () => {
  await goTo('15T22:30');
  const driver = await newDriver(city);
  const hourIn = async (zoneId: string) =>
    (await quote(driver, driver.parking(60, zoneId))).amountFils;
  const prices = () => Promise.all(['Z317', 'Z353', 'Z214'].map(hourIn));

  const ramadan = exception('ramadan', '14', '30', '08:00-18:00, 20:00-24:00');
  const concert = exception('show', '15', '15', '18:00-24:00 @ 25', 'z353');
  await importExceptions(ramadan, concert, exception('holiday', '15', '15', 'free'));
  expect(await prices()).toEqual([0, 2500, 400]);

  expect(
    await importExceptions(ramadan, concert, exception('holiday', '16', '16', 'free')),
  ).toContain('0 added, 1 changed, 2 unchanged');
  expect(await prices()).toEqual([200, 2500, 400]);
});

test.each([
  [exception('eid', '20', '19', 'free'), 'Exception 1 (eid): lastDay must be 2030-01-20 or later'],
  [{ ...exception('eid', '20', '20', 'free'), lastDay: '2030-02-30' }, 'lastDay must be a date'],
  [exception('eid', '20', '20', ''), 'paidHours is missing'],
  [exception('eid', '20', '20', 'free', ['Z214']), 'Z214, which is not a zone with a schedule'],
  [exception('eid', '20', '20', 'free', []), 'zones must be at least one code, or left out'],
  [exception('eid', '20', '20', 'free', ' '), 'zones is missing'],
  [{ ...exception('eid', '20', '20', 'free'), zone: 'Z317' }, 'Unknown fields: "zone"'],
  [{ ...exception('eid', '20', '20', 'free'), zoneIds: ['Z317'] }, 'Unknown fields: "zoneIds"'],
  [{ ...exception('eid', '20', '20', 'free'), tariffs: 'A, Q' }, 'Q, which is not a tariff'],
  [
    { ...exception('eid', '20', '20', 'free'), days: 'Mon-Sat' },
    'days must be days that fall within',
  ],
  [
    { ...exception('eid', '20', '20', ''), eventHours: '17:00-22:00' },
    'eventHours must be hours with a rate',
  ],
])('a bad exception is named, and nothing is imported (%#)', async (bad, message) => {
  await expect(importExceptions(bad)).rejects.toThrow(message);
});

test('habits are the latest zones and the commonest duration', async () => {
  const driver = await newDriver(city);
  expect(await driver.call('GET /v1/parking/habits')).toEqual({
    recentZones: [],
    usualMinutes: null,
    lastVehicleId: null,
  });
  for (const [minutes, zoneId] of [
    [90, 'Z118'],
    [90, 'Z214'],
    [30, 'Z118'],
  ] as const) {
    await driver.park(minutes, zoneId);
    await city.pass(minutes);
  }
  expect(await driver.call('GET /v1/parking/habits')).toMatchObject({
    recentZones: [{ id: 'Z118' }, { id: 'Z214' }],
    usualMinutes: 90,
  });
});
