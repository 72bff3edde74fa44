import { addMinutes } from '@city/domain';
import { describe, expect, test } from 'vitest';
import { readPdf } from '../../../../../test/support/documents.ts';
import {
  chargesFor,
  extension,
  newDriver,
  raceAtUserLock,
  runAdmin,
  cityForFile,
  writeTemporaryFile,
  zoneFeature,
  zoneFile,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();
const inMinutes = (minutes: number) => addMinutes(city.clock.now(), minutes).toISOString();
const end = (driver, { id }) =>
  driver.call('POST /v1/parking/sessions/:id/end', { params: { id } });
const onDashboard = async (driver) => (await driver.call('GET /v1/dashboard')).activeSessions;

describe('starting', () => {
  test('90 minutes at AED 4 cost 6.00 and put an active session on the dashboard', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(90);
    expect(session).toMatchObject({
      status: 'active',
      feeFils: 600,
      startsAt: inMinutes(0),
      endsAt: inMinutes(90),
    });
    expect(await onDashboard(driver)).toEqual([session]);
  });

  test('90 minutes at AED 3.15 are 4.73 on the quote, the charge, the session and the receipt', async () => {
    await runAdmin(
      city,
      'import-zones',
      await writeTemporaryFile(zoneFile(zoneFeature({ ratePerHour: 3.15 }))),
    );
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(90, '900A'));
    expect(purchase.amountFils).toBe(473);
    expect(chargesFor(city, purchase)).toMatchObject([
      { amount: { currencyCode: 'AED', value: 473 } },
    ]);
    expect((await driver.session(purchase.deliveredId)).feeFils).toBe(473);
    const { text } = await readPdf(city, driver, { kind: 'receipt', id: purchase.id });
    expect(text).toContain('4.73');
    expect(text).not.toContain('4.72');
  });

  test.each([0, 45, -30, 30.5, '60', null])('a duration of %j is refused', async (minutes) => {
    const driver = await newDriver(city);
    await expect(driver.order(driver.parking(minutes as number))).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('a stay past the zone’s maximum is refused with that maximum', async () => {
    const driver = await newDriver(city);
    await expect(driver.order(driver.parking(270))).rejects.toMatchObject({
      code: 'stayTooLong',
      params: { maxMinutes: 240 },
    });
  });

  test('a vehicle has one active session, but a stranger cannot block its plate', async () => {
    const [driver, stranger] = [await newDriver(city), await newDriver(city)];
    await stranger.park(60);
    const { id } = await driver.park(60);
    await expect(driver.order(driver.parking(30, 'Z118'))).rejects.toMatchObject({
      code: 'vehicleAlreadyParked',
      params: { sessionId: id },
    });
  });

  test('of two phones that start the same vehicle at once, one reaches the pay page', async () => {
    const driver = await newDriver(city);
    const start = () => driver.order(driver.parking(60));
    const outcomes = await raceAtUserLock(city, driver.profile.id, [start, start]);
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'paymentPending' } },
    ]);
  });

  test('the database itself refuses an overlap, and another user’s vehicle', async () => {
    const [driver, stranger] = [await newDriver(city), await newDriver(city)];
    await driver.park(60);
    const insertFor = (vehicle) =>
      city.db
        .insertInto('parking_sessions')
        .values({
          user_id: driver.profile.id,
          vehicle_id: vehicle.id,
          zone_id: 'Z214',
          starts_at: new Date(inMinutes(59)),
          ends_at: new Date(inMinutes(89)),
          fee_fils: 200,
        })
        .execute();
    await expect(insertFor(driver.vehicle)).rejects.toThrow('one_session_at_a_time');
    await expect(insertFor(stranger.vehicle)).rejects.toThrow('foreign key');
  });
});

describe('extending', () => {
  test('adds time and fee up to the maximum, and the refusal states that', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(180);
    await expect(driver.order(extension(session, 90))).rejects.toMatchObject({
      code: 'stayTooLong',
      params: { maxMinutes: 240, availableMinutes: 60 },
    });

    await driver.buy(extension(session, 60));
    expect(await driver.sessions()).toMatchObject([
      { durationMinutes: 240, feeFils: 1600, endsAt: inMinutes(240) },
    ]);
  });

  test('a second extension waits for the first, so that together they cannot pass the maximum', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(180);
    const { id } = await driver.order(extension(session, 60));
    await expect(driver.order(extension(session, 60))).rejects.toMatchObject({
      code: 'paymentPending',
      params: { purchaseId: id },
    });
  });

  test('one confirmed after expiry runs from its confirmation', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(30);
    await city.pass(28);
    const purchase = await driver.order(extension(session, 60));
    await city.pass(5);
    await driver.pay(purchase);
    expect(await driver.sessions()).toMatchObject([
      { status: 'active', startsAt: inMinutes(0), endsAt: inMinutes(60) },
      { status: 'expired', endsAt: session.endsAt },
    ]);
  });

  test('one confirmed after the driver ended the session is refunded', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(30);
    const purchase = await driver.order(extension(session, 60));
    await end(driver, session);
    await driver.pay(purchase);
    await city.pass(0);
    expect(await driver.reread(purchase)).toMatchObject({
      status: 'refunded',
      refundReason: 'undeliverable',
    });
  });
});

describe('ending', () => {
  test('early refunds nothing, can be repeated, and frees the vehicle', async () => {
    const driver = await newDriver(city);
    const purchase = await driver.buy(driver.parking(120));
    await city.pass(10);
    const ended = await end(driver, { id: purchase.deliveredId });
    expect(ended).toMatchObject({ status: 'ended', endedAt: inMinutes(0), feeFils: 800 });

    await city.pass(1);
    expect(await end(driver, ended)).toEqual(ended);
    expect(chargesFor(city, purchase)).toMatchObject([{ state: 'PURCHASED' }]);
    await expect(driver.order(extension(ended, 30))).rejects.toMatchObject({
      code: 'sessionNotActive',
    });
    expect((await driver.park(30)).status).toBe('active');
  });

  test('a session reads as expired, and frees the vehicle, before any job has run', async () => {
    const driver = await newDriver(city);
    const session = await driver.park(30);
    await city.clock.advance(30);
    expect((await end(driver, session)).status).toBe('expired');
    expect(await onDashboard(driver)).toEqual([]);
    expect((await driver.park(30)).status).toBe('active');

    await city.pass(1);
    expect(
      await city.db
        .selectFrom('parking_sessions')
        .select('status')
        .where('id', '=', session.id)
        .execute(),
    ).toEqual([{ status: 'expired' }]);
  });
});

test('another user’s session answers 404', async () => {
  const [owner, stranger] = [await newDriver(city), await newDriver(city)];
  const session = await owner.park(30);
  await expect(stranger.session(session.id)).rejects.toMatchObject({ status: 404 });
  await expect(end(stranger, session)).rejects.toMatchObject({ status: 404 });
  await expect(stranger.order(extension(session, 30))).rejects.toMatchObject({ status: 404 });
  expect(await owner.session(session.id)).toEqual(session);
});

test('sessions are paged newest first, with none lost or repeated', async () => {
  const driver = await newDriver(city);
  const ids: string[] = [];
  for (let count = 0; count < 23; count++) {
    ids.unshift((await driver.park(30)).id);
    await city.clock.advance(30);
  }
  const first = await driver.call('GET /v1/parking/sessions');
  const second = await driver.call('GET /v1/parking/sessions', {
    query: { cursor: first.nextCursor! },
  });
  expect([...first.sessions, ...second.sessions].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});
