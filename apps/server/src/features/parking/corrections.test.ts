import { expect, test } from 'vitest';
import {
  cityForFile,
  extension,
  newDriver,
  raceAtUserLock,
  runAdmin,
  writeTemporaryFile,
  zoneFeature,
  zoneFile,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();

async function driverWithTwoVehicles() {
  const driver = await newDriver(city);
  const other = await driver.call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'K', number: '7' } },
  });
  return {
    ...driver,
    other,
    otherParking: { ...driver.parking(30), vehicleId: other.id },
    correct: ({ id }, body) =>
      driver.call('POST /v1/parking/sessions/:id/correct', { params: { id }, body }),
  };
}

test('a correction costs nothing, keeps the time, can be repeated, and is the only one', async () => {
  const { park, correct, other } = await driverWithTwoVehicles();
  const session = await park(60);
  await city.pass(4);
  const corrected = await correct(session, { vehicleId: other.id });
  expect(corrected).toEqual({
    ...session,
    vehicleId: other.id,
    plate: other.plate,
    correctedAt: city.clock.now().toISOString(),
  });
  expect(await correct(session, { vehicleId: other.id })).toEqual(corrected);
  await expect(correct(session, { zoneId: 'Z118' })).rejects.toMatchObject({
    code: 'correctionClosed',
  });
  expect((await park(30)).status).toBe('active');
});

test('it closes after 5 minutes', async () => {
  const { park, correct } = await driverWithTwoVehicles();
  const session = await park(60);
  await city.clock.advance(5);
  await expect(correct(session, { zoneId: 'Z118' })).rejects.toMatchObject({
    code: 'correctionClosed',
  });
});

test('of two at once, one is made', async () => {
  const { park, correct, profile } = await driverWithTwoVehicles();
  const session = await park(60);
  const rivals = ['Z118', 'Z124'].map((zoneId) => () => correct(session, { zoneId }));
  const outcomes = await raceAtUserLock(city, profile.id, rivals);
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([
    { reason: { code: 'correctionClosed' } },
  ]);
});

test('the zone must cost the same and allow the stay, and a refusal spends nothing', async () => {
  await runAdmin(
    city,
    'import-zones',
    await writeTemporaryFile(zoneFile(zoneFeature({ maxMinutes: 60 }))),
  );
  const { park, correct } = await driverWithTwoVehicles();
  const session = await park(120);
  for (const [zoneId, code, params] of [
    ['Z112', 'correctionPriceDiffers', { amountFils: 1200 }],
    ['Z123', 'correctionPriceDiffers', { amountFils: 400 }],
    ['900A', 'correctionTooLong', { maxMinutes: 60 }],
  ]) {
    await expect(correct(session, { zoneId })).rejects.toMatchObject({ code, params });
  }
  expect((await correct(session, { zoneId: 'z-118' })).zone.id).toBe('Z118');
});

test('the other vehicle must be free, which it is from the moment that its session runs out', async () => {
  const { park, buy, correct, other, otherParking } = await driverWithTwoVehicles();
  await buy(otherParking);
  await city.clock.advance(28);
  const session = await park(60);
  await expect(correct(session, { vehicleId: other.id })).rejects.toMatchObject({
    code: 'vehicleAlreadyParked',
  });
  await city.clock.advance(2);
  expect((await correct(session, { vehicleId: other.id })).plate).toEqual(other.plate);
});

test('a payment under way for either vehicle comes first', async () => {
  const { park, order, call, correct, other, otherParking } = await driverWithTwoVehicles();
  const session = await park(60);
  for (const wanted of [extension(session, 30), otherParking]) {
    const { id } = await order(wanted);
    await expect(correct(session, { vehicleId: other.id })).rejects.toMatchObject({
      code: 'paymentPending',
    });
    await call('POST /v1/purchases/:id/cancel', { params: { id } });
  }
});

test('another user’s session or vehicle answers 404', async () => {
  const [owner, stranger] = [await driverWithTwoVehicles(), await driverWithTwoVehicles()];
  const session = await owner.park(60);
  for (const { correct } of [owner, stranger])
    await expect(correct(session, { vehicleId: stranger.other.id })).rejects.toMatchObject({
      status: 404,
    });
});
