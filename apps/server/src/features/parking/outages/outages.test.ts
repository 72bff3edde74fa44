import { addMinutes } from '@city/domain';
import { expect, test, vi } from 'vitest';
import {
  cityForFile,
  extension,
  newPatrol,
  soleDriver,
} from '../../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../../test/support/staff.ts';

const city = await cityForFile();
const check = await newPatrol(city);
const inMinutes = (minutes: number) => addMinutes(city.clock.now(), minutes).toISOString();
const setBank = (mode) => city.standIns.availability.set('acquirer', mode);
const titles = async ({ call }) =>
  (await call('GET /v1/notifications')).notifications.map(({ text }) => text.en.title).reverse();

test('an attempt that cannot reach the bank covers the time asked, up to an hour, and reminds to pay', async () => {
  const [brief, long] = [await soleDriver(city), await soleDriver(city)];
  setBank('down');
  expect(await brief.order(brief.parking(30))).toMatchObject({
    stage: 'failed',
    excusedUntil: inMinutes(30),
  });
  await long.order(long.parking(180));
  expect((await check(long.vehicle.plate)).cover).toEqual({
    kind: 'outage',
    from: inMinutes(0),
    until: inMinutes(60),
  });
  expect(await check(long.vehicle.plate, 'Z118')).toMatchObject({
    isCovered: false,
    paidElsewhere: null,
  });
  expect(await long.call('GET /v1/dashboard')).toMatchObject({
    activeSessions: [],
    outageCovers: [{ endsAt: inMinutes(60) }],
  });

  for (const minutes of [50, 10]) await city.pass(minutes);
  expect(await titles(long)).toEqual([
    'You are covered until 10:00, at no charge',
    'Pay for parking by 10:00',
  ]);
  expect((await check(long.vehicle.plate)).isCovered).toBe(false);
});

test('someone who has since paid is not reminded', async () => {
  const driver = await soleDriver(city);
  setBank('down');
  await driver.order(driver.parking(30));
  setBank('up');
  await driver.park(120);
  await city.pass(25);
  expect(await titles(driver)).toHaveLength(1);
  expect((await driver.call('GET /v1/dashboard')).outageCovers).toEqual([]);
});

test('trying again never covers more than the zone’s maximum in all', async () => {
  const driver = await soleDriver(city);
  const limit = inMinutes(240);
  setBank('down');
  const ends = [];
  for (let tries = 0; tries < 6; tries++) {
    ends.push((await driver.order(driver.parking(60))).excusedUntil);
    await city.clock.advance(50);
  }
  expect(ends.slice(-2)).toEqual([limit, null]);
});

test('an extension is covered from the session’s end, once, and within the maximum', async () => {
  const driver = await soleDriver(city);
  const session = await driver.park(210);
  setBank('down');
  for (let tries = 0; tries < 2; tries++)
    expect((await driver.order(extension(session, 30))).excusedUntil).toBe(inMinutes(240));
  await city.pass(215);
  expect((await check(driver.vehicle.plate)).cover).toEqual({
    kind: 'outage',
    from: session.endsAt,
    until: inMinutes(25),
  });
  expect((await driver.order(driver.parking(60))).excusedUntil).toBe(inMinutes(25));
});

test('it covers one vehicle of a user, in one zone, at a time', async () => {
  const driver = await soleDriver(city);
  const other = await driver.call('POST /v1/vehicles', {
    body: { plate: { emirate: 'dubai', code: 'W', number: '1' } },
  });
  setBank('down');
  await driver.order(driver.parking(60));
  expect(
    (await driver.order({ ...driver.parking(60), vehicleId: other.id })).excusedUntil,
  ).toBeNull();
  await city.clock.advance(5);
  await driver.order(driver.parking(60, 'Z118'));
  const answers = [
    await check(other.plate),
    await check(driver.vehicle.plate),
    await check(driver.vehicle.plate, 'Z118'),
  ];
  expect(answers.map(({ isCovered }) => isCovered)).toEqual([false, false, true]);
});

test('a decline, a cancellation, a lost charge or an order that the bank chokes on gives nothing', async () => {
  const driver = await soleDriver(city);
  const { call, order, buy, parking, pay } = driver;
  const { orders } = city.standIns.acquirer;
  const { deliveredId: id } = await pay(await order(parking(30), { save: true }));
  await call('POST /v1/parking/sessions/:id/end', { params: { id } });
  const [{ id: savedId }] = await call('GET /v1/saved-cards');

  await buy(parking(60), 'decline');
  await call('POST /v1/purchases/:id/cancel', { params: await order(parking(60)) });
  orders.savedCards.nextAnswer = 'lostRequest';
  expect((await order(parking(60), { savedId })).failureReason).toBe('bankUnavailable');
  vi.spyOn(orders, 'save').mockRejectedValueOnce(new Error('This payer’s name breaks it'));
  expect((await order(parking(60))).failureReason).toBe('bankUnavailable');
  expect((await check(driver.vehicle.plate)).isCovered).toBe(false);
});

test('administrators set how long it lasts', async () => {
  const { call } = await signInAsStaff(city, 'administrator');
  for (const [outageCoverMinutes, until] of [
    [20, inMinutes(20)],
    [0, null],
  ]) {
    await call('PATCH /v1/staff/fees', { body: { outageCoverMinutes } });
    const driver = await soleDriver(city);
    setBank('down');
    expect((await driver.order(driver.parking(60))).excusedUntil).toBe(until);
  }
});
