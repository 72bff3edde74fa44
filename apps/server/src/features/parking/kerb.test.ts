import { MINUTE_MS, msBetween } from '@city/domain';
import { expect, onTestFinished, test } from 'vitest';
import { cityForFile, extension, newDriver } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';

const city = await cityForFile();

const passUntil = (moment: string) => city.pass(msBetween(city.clock.now(), moment) / MINUTE_MS);
const addRental = ({ call }) =>
  call('POST /v1/vehicles', { body: { plate: { emirate: 'dubai', code: 'R', number: '777' } } });
const lastNews = async ({ call }) => (await call('GET /v1/notifications')).notifications[0];

test('an End that arrives late leaves alone what was paid for after its tap', async () => {
  const driver = await newDriver(city);
  const { id } = await driver.park(60);
  const stop = (tappedAt: Date) =>
    driver.call('POST /v1/parking/sessions/:id/stop', {
      params: { id },
      body: { tappedAt: tappedAt.toISOString() },
    });

  const beforeMove = city.clock.now();
  await city.pass(1);
  await driver.buy({
    product: 'parkingCorrection',
    sessionId: id,
    zoneId: 'Z112',
    vehicleId: driver.vehicle.id,
  });
  expect(await stop(beforeMove)).toMatchObject({ status: 'active' });

  const beforeExtension = city.clock.now();
  await city.pass(20);
  await driver.buy({ product: 'parkingExtension', sessionId: id, durationMinutes: 60 });
  expect(await stop(beforeExtension)).toMatchObject({ status: 'active', durationMinutes: 120 });
  expect(await stop(city.clock.now())).toMatchObject({ status: 'ended' });
});

test('habits give the first purchase and the car last parked, until another is made the default', async () => {
  const driver = await newDriver(city);
  const rental = await addRental(driver);
  const { deliveredId: id } = await driver.buy({ ...driver.parking(60), vehicleId: rental.id });
  await driver.buy(extension({ id }, 180));
  expect(await driver.call('GET /v1/parking/habits')).toMatchObject({
    usualMinutes: 60,
    lastVehicleId: rental.id,
  });

  await city.pass(1);
  for (const vehicle of [rental, driver.vehicle])
    await driver.call('PATCH /v1/vehicles/:id', { params: vehicle, body: { isDefault: true } });
  expect(await driver.call('GET /v1/parking/habits')).toMatchObject({ lastVehicleId: null });
});

test('at the maximum, the reminder says to move the car', async () => {
  await passUntil('2030-01-07T10:00+04:00');
  const driver = await newDriver(city);
  const { id } = await driver.park(240);
  await city.pass(231);
  expect(await lastNews(driver)).toMatchObject({
    link: `/parking/sessions/${id}`,
    text: {
      en: {
        body: 'D 12345 in zone Z214. Move your car by 14:00: that is the zone’s longest stay.',
      },
    },
  });
});

test('after paid hours, the reminder says that parking is free', async () => {
  await passUntil('2030-01-07T21:00+04:00');
  const driver = await newDriver(city);
  await driver.park(60, 'Z317');
  await city.pass(51);
  expect((await lastNews(driver)).text.en.body).toBe(
    'D 12345 in zone Z317. After that, parking is free until Tuesday 08:00.',
  );
});

test('a stay made cheap by a permit cannot be moved to a car without one, even once the permit is gone', async () => {
  const driver = await newApplicant(city);
  const rental = await addRental(driver);
  const permit = await driver.apply('resident');
  await (await newOfficer(city)).approve(permit, '2030-01-08');
  await passUntil('2030-01-07T23:59+04:00');
  const session = await driver.park(240);
  expect(session.feeFils).toBe(7);

  const correct = () =>
    driver.call('POST /v1/parking/sessions/:id/correct', {
      params: session,
      body: { vehicleId: rental.id },
    });
  const refusal = { code: 'correctionPriceDiffers', params: { amountFils: 1600 } };
  await expect(correct()).rejects.toMatchObject(refusal);
  await driver.cancel(await driver.read(permit));
  await expect(correct()).rejects.toMatchObject(refusal);
});

test('in a retired zone, neither the session nor its reminder invites an extension', async () => {
  await passUntil('2030-03-04T10:00+04:00');
  const driver = await newDriver(city);
  const { id } = await driver.park(60);
  const zone = city.db.updateTable('zones').where('id', '=', 'Z214');
  await zone.set({ retired_at: city.clock.now() }).execute();
  onTestFinished(() => zone.set({ retired_at: null }).execute());
  await city.pass(51);

  expect(await driver.call('GET /v1/parking/sessions/:id', { params: { id } })).toMatchObject({
    status: 'active',
    isZoneRetired: true,
  });
  expect(await lastNews(driver)).toMatchObject({
    link: `/parking/sessions/${id}`,
    text: { en: { body: expect.stringContaining('no more time can be added') } },
  });
});
