import { addMinutes } from '@city/domain';
import { expect, test } from 'vitest';
import {
  cityForFile,
  createApiClient,
  extension,
  newDriver,
  runAdmin,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();
const inMinutes = (minutes: number) => addMinutes(city.clock.now(), minutes).toISOString();
const createKey = async (name: string) =>
  (await runAdmin(city, 'create-machine-key', name)).split('\n')[1];
const patrolKey = await createKey('Patrol cars');
const check = (plate, zoneId = 'Z214', key = patrolKey) =>
  createApiClient(city.apiUrl, () => key)('POST /v1/enforcement/checks', {
    body: { plate, zoneId },
  });

let platesIssued = 0;
const newPlate = () => ({ emirate: 'dubai', code: 'K', number: String(++platesIssued) });
const addVehicle = (driver) => driver.call('POST /v1/vehicles', { body: { plate: newPlate() } });

async function parked(minutes: number) {
  const driver = await newDriver(city);
  const { id: vehicleId, plate } = await addVehicle(driver);
  const { deliveredId } = await driver.buy({ ...driver.parking(minutes), vehicleId });
  return { driver, vehicleId, plate, params: { id: deliveredId! } };
}

test('a paid plate is covered in its zone alone, to its extended end, and no owner is named', async () => {
  const { driver, plate, params } = await parked(60);
  await driver.buy(extension(params, 30));
  expect(await check({ ...plate, code: ' k', number: `0${plate.number}` }, 'z-٢١٤')).toEqual({
    id: expect.any(String),
    reference: expect.stringMatching(/^K-\d+$/),
    isPaymentUnderWay: false,
    paidElsewhere: null,
    checkedAt: inMinutes(0),
    plate,
    zoneId: 'Z214',
    isCovered: true,
    cover: { kind: 'session', from: inMinutes(0), until: inMinutes(90) },
    recentlyEnded: null,
  });
  expect((await check(plate, 'Z118')).isCovered).toBe(false);
  expect((await check({ ...plate, emirate: 'ajman' })).isCovered).toBe(false);
});

test('checks made at the same moment each get their own answer, beside one that is refused', async () => {
  const { plate } = await parked(60);
  const sightings = [[plate], [newPlate()], [plate, 'NOWHERE'], [plate, 'Z118'], [plate]];
  for (let round = 0; round < 3; round++) {
    const outcomes = await Promise.allSettled(sightings.map((sighting) => check(...sighting)));
    expect(outcomes.map(({ value, reason }) => value?.isCovered ?? reason.code)).toEqual([
      true,
      false,
      'zoneNotFound',
      false,
      true,
    ]);
  }
});

test('cover that ran out is reported for 15 minutes, whether or not a job has run', async () => {
  const { plate } = await parked(30);
  await city.clock.advance(30);
  const lapsed = { isCovered: false, cover: null, recentlyEnded: { until: inMinutes(0) } };
  expect(await check(plate)).toMatchObject(lapsed);
  await city.pass(15);
  expect(await check(plate)).toMatchObject(lapsed);
  await city.pass(1);
  expect((await check(plate)).recentlyEnded).toBeNull();
});

test('ending early ends the cover then, also once the vehicle is removed', async () => {
  const { driver, plate, params, vehicleId } = await parked(60);
  await city.pass(3);
  await driver.call('POST /v1/parking/sessions/:id/end', { params });
  await driver.call('DELETE /v1/vehicles/:id', { params: { id: vehicleId } });
  expect(await check(plate)).toMatchObject({
    isCovered: false,
    recentlyEnded: { until: inMinutes(0) },
  });
});

test('a correction moves the cover at that moment, and not before', async () => {
  const { driver, plate, params } = await parked(60);
  const right = await addVehicle(driver);
  await city.pass(4);
  await driver.call('POST /v1/parking/sessions/:id/correct', {
    params,
    body: { vehicleId: right.id, zoneId: 'Z118' },
  });

  expect(await check(plate)).toMatchObject({
    cover: null,
    recentlyEnded: { from: inMinutes(-4), until: inMinutes(0) },
  });
  expect(await check(right.plate, 'Z118')).toMatchObject({
    cover: { from: inMinutes(0), until: inMinutes(56) },
    recentlyEnded: null,
  });
  for (const never of [await check(plate, 'Z118'), await check(right.plate, 'Z214')])
    expect(never).toMatchObject({ cover: null, recentlyEnded: null });
});

test('free hours cover anyone until paid hours begin, and each check is recorded', async () => {
  const eight = '2030-01-08T04:00:00.000Z';
  await city.clock.advance((Date.parse(eight) - city.clock.now().getTime()) / 60_000 - 1);
  const [plate, free] = [newPlate(), { kind: 'freeHours', from: null, until: eight }];
  const { id, cover } = await check(plate, 'Z317');
  expect(cover).toEqual(free);
  expect(
    await city.db
      .selectFrom('plate_checks')
      .innerJoin('machine_keys', 'machine_keys.id', 'checker_id')
      .select(['name', 'plate', 'zone_id', 'checked_at', 'covers'])
      .where('plate_checks.id', '=', id)
      .execute(),
  ).toEqual([
    { name: 'Patrol cars', plate, zone_id: 'Z317', checked_at: city.clock.now(), covers: [free] },
  ]);

  await city.clock.advance(1);
  expect(await check(plate, 'Z317')).toMatchObject({ isCovered: false, recentlyEnded: free });
});

test('a misread plate or an unknown zone is refused, not called uncovered', async () => {
  await expect(check({ ...newPlate(), number: '12O' })).rejects.toMatchObject({
    code: 'invalidPlate',
  });
  await expect(check(newPlate(), 'Q1')).rejects.toMatchObject({ code: 'zoneNotFound' });
});

test('a key works until it is revoked, and a user’s token is no key', async () => {
  const key = await createKey('Scan van');
  await expect(createKey('Scan van')).rejects.toThrow('already has a key');
  expect((await check(newPlate(), 'Z214', key)).isCovered).toBe(false);

  await runAdmin(city, 'revoke-machine-key', 'Scan van');
  expect(await runAdmin(city, 'list-machine-keys')).toBe(
    'Patrol cars: made 7 Jan 2030, 09:00, for checks',
  );
  for (const refused of [key, await (await newDriver(city)).accessToken()])
    await expect(check(newPlate(), 'Z214', refused)).rejects.toMatchObject({ status: 401 });
});
