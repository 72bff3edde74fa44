import { expect, test } from 'vitest';
import { newDriver, signIn, cityForFile } from '../../../../../test/support/index.ts';

const city = await cityForFile();
const dubai = (code: string, number: string) => ({ emirate: 'dubai' as const, code, number });
const add = (user, plate, nickname?: string) =>
  user.call('POST /v1/vehicles', { body: { plate, nickname } });
const remove = (user, { id }) => user.call('DELETE /v1/vehicles/:id', { params: { id } });

test('registered vehicles are offered, and added only when asked', async () => {
  const user = await signIn(city, 'driver');
  expect(await user.call('GET /v1/vehicles')).toEqual([]);
  const [first, second] = await user.call('GET /v1/vehicles/offers');

  expect(await add(user, first.plate)).toMatchObject({ ...first, isDefault: true });
  expect(await user.call('GET /v1/vehicles/offers')).toEqual([second]);
});

test('typing a stranger’s plate reveals nothing about the vehicle', async () => {
  expect(await add(await signIn(city), dubai('K', '8820'))).toMatchObject({
    make: null,
    registrationExpiry: null,
  });
});

test('a visitor is told why there are no offers, and can still park', async () => {
  const visitor = await newDriver(city, 'visitor');
  await expect(visitor.call('GET /v1/vehicles/offers')).rejects.toMatchObject({
    code: 'emiratesIdRequired',
  });
  expect((await visitor.park(30)).status).toBe('active');
});

test('a plate can be added while the registry is down', async () => {
  const user = await signIn(city);
  city.standIns.availability.set('registry', 'down');
  await expect(user.call('GET /v1/vehicles/offers')).rejects.toMatchObject({
    code: 'serviceUnavailable',
  });
  expect((await add(user, dubai('A', '1'))).plate).toEqual(dubai('A', '1'));
});

test('a plate typed another way is the same plate', async () => {
  const user = await signIn(city);
  expect((await add(user, dubai(' d ', '١٢-٣٤۵'))).plate).toEqual(dubai('D', '12345'));
  await expect(add(user, dubai('D', '12345'))).rejects.toMatchObject({
    code: 'vehicleAlreadyAdded',
  });
  await expect(add(user, dubai('D', '123456'))).rejects.toMatchObject({ code: 'invalidPlate' });
});

test('a nickname stays text, and its limit counts an emoji once', async () => {
  const user = await signIn(city);
  expect((await add(user, dubai('A', '1'), ` <b>'); --  "x" `)).nickname).toBe(`<b>'); -- "x"`);
  expect((await add(user, dubai('A', '2'), '🚗'.repeat(30))).nickname).toBe('🚗'.repeat(30));
  await expect(add(user, dubai('A', '3'), 'x'.repeat(31))).rejects.toMatchObject({
    code: 'nicknameTooLong',
  });
  await expect(add(user, dubai('A', '3'), 'a\0b')).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test('there is always exactly one default', async () => {
  const user = await signIn(city);
  const defaults = async () =>
    (await user.call('GET /v1/vehicles'))
      .filter((vehicle) => vehicle.isDefault)
      .map(({ id }) => id);
  const [first, second] = [await add(user, dubai('A', '1')), await add(user, dubai('A', '2'))];
  expect(await defaults()).toEqual([first.id]);

  await user.call('PATCH /v1/vehicles/:id', { params: second, body: { isDefault: true } });
  expect(await defaults()).toEqual([second.id]);
  await remove(user, second);
  expect(await defaults()).toEqual([first.id]);
});

test('a vehicle cannot be removed while being paid for or parked, and history keeps its plate', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.order(driver.parking(30));
  await expect(remove(driver, driver.vehicle)).rejects.toMatchObject({ code: 'vehicleInUse' });
  await driver.pay(purchase);
  await expect(remove(driver, driver.vehicle)).rejects.toMatchObject({ code: 'vehicleInUse' });

  await city.clock.advance(30);
  await remove(driver, driver.vehicle);
  expect(await driver.call('GET /v1/vehicles')).toEqual([]);
  expect(await driver.sessions()).toMatchObject([{ plate: dubai('D', '12345') }]);
  await expect(driver.order(driver.parking(30))).rejects.toMatchObject({ status: 404 });
  expect(await add(driver, dubai('D', '12345'))).toEqual(driver.vehicle);
});

test('another user’s vehicle answers 404', async () => {
  const [owner, stranger] = [await newDriver(city), await signIn(city)];
  const params = owner.vehicle;
  await expect(
    stranger.call('PATCH /v1/vehicles/:id', { params, body: { nickname: 'Mine' } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(remove(stranger, params)).rejects.toMatchObject({ status: 404 });
  await expect(stranger.order(owner.parking(30))).rejects.toMatchObject({ status: 404 });
});
