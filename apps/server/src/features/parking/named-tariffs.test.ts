import { expect, test } from 'vitest';
import {
  cityForFile,
  extension,
  newDriver,
  runAdmin,
  writeTemporaryFile,
} from '../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';
import { tariffEntry, zoneFeature, zoneFile } from '../../../../../test/support/zone-files.ts';

const city = await cityForFile();
const goTo = (time: string) =>
  city.clock.advance((Date.parse(`2030-01-${time}+04:00`) - city.clock.now().getTime()) / 60_000);
const quote = (driver, order) => driver.call('POST /v1/quotes', { body: { order } });
const run = async (command: string, content: string, ...flags: string[]) =>
  runAdmin(city, command, await writeTemporaryFile(content), ...flags);

const importTariffs = (entries: object[], ...flags: string[]) =>
  run('import-tariffs', JSON.stringify(entries.map(tariffEntry)), ...flags);
const follow = (id: string, tariff: string) =>
  run('import-zones', zoneFile(zoneFeature({ id, tariff, ratePerHour: null, maxMinutes: null })));

async function isCovered({ vehicle: { plate } }, zoneId: string) {
  const { call } = await signInAsStaff(city, 'inspector');
  return (await call('POST /v1/staff/plate-checks', { body: { plate, zoneId } })).isCovered;
}

test('refunding the payment that reached the cap also ends the free time after it', async () => {
  await importTariffs([{ id: 'refunded' }]);
  await follow('9R', 'refunded');
  const driver = await newDriver(city);
  const { receiptRef, deliveredId: id } = await driver.buy(driver.parking(240, '9R'));
  await driver.call('POST /v1/parking/sessions/:id/extend', {
    params: { id },
    body: { totalMinutes: 360 },
  });
  await runAdmin(city, 'refund', receiptRef);
  expect(await isCovered(driver, '9R')).toBe(false);
});

test('extensions climb the steps to the cap, past which the car is covered at no cost', async () => {
  await importTariffs([{}]);
  await follow('1T', 't');
  const driver = await newDriver(city);
  const session = await driver.park(60, '1T');
  const lengthen = (totalMinutes: number) =>
    driver.call('POST /v1/parking/sessions/:id/extend', {
      params: session,
      body: { totalMinutes },
    });
  await expect(lengthen(120)).rejects.toMatchObject({
    code: 'priceChanged',
    params: { amountFils: 300 },
  });
  expect(await driver.buy(extension(session, 180))).toMatchObject({
    amountFils: 700,
    item: { capFils: 900 },
  });

  const past = await quote(driver, extension(session, 120));
  expect([past.amountFils, past.nothingToPay]).toEqual([0, undefined]);
  await lengthen(360);
  expect(await lengthen(360)).toMatchObject({ durationMinutes: 360, feeFils: 900 });
  await goTo('07T14:59');
  expect(await isCovered(driver, '1T')).toBe(true);
});

test('a session keeps its terms when they are replaced, or its zone takes another tariff', async () => {
  await importTariffs([{ id: 'K' }]);
  await follow('1K', 'K');
  await run('import-zones', zoneFile(zoneFeature({ id: '2K' })));
  const [named, plain] = [await newDriver(city), await newDriver(city)];
  const sessions = [await named.park(60, '1K'), await plain.park(60, '2K')];

  expect(await importTariffs([{ id: 'K', prices: { 60: 8 }, maxMinutes: 60 }])).toContain(
    'This reprices 1 zone from 7 Jan 2030.\n1 session already begun keeps its price.',
  );
  await follow('2K', 'K');
  expect((await quote(named, extension(sessions[0], 60))).amountFils).toBe(300);
  expect((await quote(plain, extension(sessions[1], 60))).amountFils).toBe(400);
});

test('a corrected session goes on under its new zone’s tariff', async () => {
  const driver = await newDriver(city);
  const session = await driver.park(60, 'Z123');
  await driver.call('POST /v1/parking/sessions/:id/correct', {
    params: session,
    body: { zoneId: '1T' },
  });
  expect((await quote(driver, extension(session, 60))).amountFils).toBe(300);
});

test('a scheduled change takes over at midnight, with no job, and never calls paid hours free', async () => {
  await importTariffs([{ id: 'S' }]);
  await follow('1S', 'S');
  const change = [
    { id: 'S' },
    { id: 'S', from: '2030-01-08', prices: { 60: 7 }, schedule: 'Mon-Sun 00:00-24:00' },
  ];
  expect(await importTariffs(change, '--dry-run')).toContain(
    'This reprices 1 zone from 8 Jan 2030.\nDry run, nothing saved: 1 added, 0 changed, 1 unchanged.',
  );
  await importTariffs(change);

  await goTo('07T21:00');
  const [early, late] = [await newDriver(city), await newDriver(city)];
  const listed = async () => (await late.call('GET /v1/zones')).find(({ id }) => id === '1S');
  expect(await listed()).toMatchObject({ tariffId: 'S', rateFilsPerHour: 200, maxMinutes: 2880 });
  const overnight = await quote(early, extension(await early.park(60, '1S'), 240));
  expect([overnight.amountFils, overnight.nothingToPay]).toEqual([0, undefined]);

  await goTo('07T23:00');
  expect((await quote(late, late.parking(120, '1S'))).nothingToPay.until).toBe(
    '2030-01-07T20:00:00.000Z',
  );
  await goTo('08T00:00');
  expect((await listed()).rateFilsPerHour).toBe(700);
  expect((await quote(late, late.parking(60, '1S'))).amountFils).toBe(700);
  expect(await isCovered(late, '1S')).toBe(false);
});

test('a season spares Sundays, and an event leaves the rest of its day as it was', async () => {
  const common = { nameEn: 'Special', nameAr: 'مناسبة', firstDay: '2030-01-12' };
  await run(
    'import-tariff-exceptions',
    JSON.stringify([
      {
        ...common,
        id: 'season',
        lastDay: '2030-01-15',
        days: 'Mon-Sat',
        paidHours: '08:00-24:00',
        tariffs: ['T'],
      },
      {
        ...common,
        id: 'show',
        lastDay: '2030-01-12',
        eventHours: '17:00-22:00 @ 25',
        zones: '1T, Z214',
      },
    ]),
  );
  const priceAt = async (time: string, zoneId = '1T') => {
    await goTo(time);
    const driver = await newDriver(city);
    return (await quote(driver, driver.parking(120, zoneId))).amountFils;
  };
  expect(await priceAt('12T16:00')).toBe(2700);
  expect(await priceAt('12T16:30', 'Z214')).toBe(3950);
  expect(await priceAt('12T22:00')).toBe(500);

  const driver = await newDriver(city);
  const hours = await driver.call('GET /v1/tariff-exceptions');
  expect(hours.filter(({ name }) => name.en === 'Special')).toMatchObject([
    { firstDay: '2030-01-12', lastDay: '2030-01-12', zoneIds: ['1T'] },
    { firstDay: '2030-01-14', lastDay: '2030-01-15', zoneIds: ['1T'] },
  ]);
  expect(await priceAt('13T12:00')).toBe(0);
  expect(await isCovered(driver, '1T')).toBe(true);
});
