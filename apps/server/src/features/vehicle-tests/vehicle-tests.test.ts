import { randomUUID } from 'node:crypto';
import { addDays, dubaiDate, dubaiTime, formatPassCode, MINUTE_MS, msBetween } from '@city/domain';
import { expect, test } from 'vitest';
import {
  chargesFor,
  cityForFile,
  newDriver,
  runAdmin,
  writeTemporaryFile,
} from '../../../../../test/support/index.ts';
import { isRefundOffered, signInAsStaff } from '../../../../../test/support/staff.ts';
import { findLocation, slotAfter, testOrder } from '../../../../../test/support/vehicle-tests.ts';
import { reminderTimeOf } from './advance-bookings.ts';

const city = await cityForFile();

async function saveCentre({ name = randomUUID(), hours = '24/7', lanes = 1, closures = '' } = {}) {
  const file = `name,lat,lng,hours,lanes,closures\n${name},25.2,55.3,${hours},${lanes},${closures}`;
  await runAdmin(
    city,
    'import-locations',
    await writeTemporaryFile(file),
    '--category',
    'testCentre',
    '--cancel-bookings',
  );
  return findLocation(city, name);
}

async function book(centre, slot: string) {
  const driver = await newDriver(city);
  const purchase = await driver.buy(testOrder(driver, centre, slot));
  const params = { id: purchase.id };
  return {
    ...driver,
    purchase,
    read: () => driver.call('GET /v1/vehicle-tests/:id', { params }),
    cancel: () => driver.call('POST /v1/vehicle-tests/:id/cancel', { params }),
  };
}

const passUntil = (slot: string, minutes: number) =>
  city.pass(msBetween(city.clock.now(), slot) / MINUTE_MS + minutes);
const titles = async ({ call }) =>
  (await call('GET /v1/notifications')).notifications.map(({ text }) => text.en.title);

test('slots follow a centre’s hours, closures and lanes, for 30 days', async () => {
  const centre = await saveCentre({ hours: 'Mon-Wed 08:45-10:15', closures: '2030-01-08' });
  const driver = await book(centre, '2030-01-07T09:30:00+04:00');
  const days = await driver.call('GET /v1/test-centres/:id/slots', { params: centre });
  expect(days[0]).toEqual({ day: '2030-01-09', times: ['09:00', '09:30'] });
  expect(days.at(-1).day).toBe('2030-02-06');
  expect(await driver.call('GET /v1/test-centres')).toContainEqual(
    expect.objectContaining({ id: centre.id, earliestSlot: '2030-01-09T05:00:00.000Z' }),
  );

  const other = await newDriver(city);
  for (const slot of ['01-07T09:00', '01-08T09:00', '01-09T09:10', '01-09T10:00', '02-11T09:00'])
    await expect(
      other.order(testOrder(other, centre, `2030-${slot}:00+04:00`)),
      slot,
    ).rejects.toMatchObject({ code: 'slotNotOffered' });
});

test('of twenty people who want the last place, nineteen are refused before paying', async () => {
  const [centre, slot] = [await saveCentre({ lanes: 2 }), slotAfter(city, 48)];
  await book(centre, slot);
  const drivers = await Promise.all(Array.from({ length: 20 }, () => newDriver(city)));
  const outcomes = await Promise.all(
    drivers.map((driver) =>
      driver.buy(testOrder(driver, centre, slot)).then(
        ({ stage }) => stage,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.filter((outcome) => outcome !== 'slotTaken')).toEqual(['delivered']);
});

test('a place whose hold lapsed stays with whoever took it, and the late payer is refunded and told', async () => {
  const [centre, slot] = [await saveCentre(), slotAfter(city, 48)];
  const late = await newDriver(city);
  const purchase = await late.order(testOrder(late, centre, slot));
  await city.clock.advance(16);
  const prompt = await book(centre, slot);
  await late.pay(purchase);
  await city.pass(1);
  expect(await prompt.read()).toMatchObject({ status: 'booked' });
  expect(await late.reread(purchase)).toMatchObject({ status: 'refunded' });
  expect(chargesFor(city, purchase)).toMatchObject([{ state: 'REVERSED' }]);
  expect(await late.call('GET /v1/vehicle-tests')).toEqual([]);
  expect(await titles(late)).toEqual([
    'Your money was returned',
    'Vehicle test: payment not completed',
  ]);
});

test('a vehicle has one coming booking, which only its owner can see', async () => {
  const centre = await saveCentre();
  const driver = await book(centre, slotAfter(city, 48));
  const again = testOrder(driver, centre, slotAfter(city, 72));
  await expect(driver.order(again)).rejects.toMatchObject({ code: 'testAlreadyBooked' });
  await expect(
    driver.call('DELETE /v1/vehicles/:id', { params: driver.vehicle }),
  ).rejects.toMatchObject({ code: 'vehicleInUse' });
  expect((await driver.call('GET /v1/dashboard')).comingTests).toMatchObject([
    { id: driver.purchase.id },
  ]);

  const stranger = await newDriver(city);
  await expect(stranger.order(again)).rejects.toMatchObject({ status: 404 });
  for (const route of ['GET /v1/vehicle-tests/:id', 'POST /v1/vehicle-tests/:id/cancel'])
    await expect(stranger.call(route, { params: driver.purchase })).rejects.toMatchObject({
      status: 404,
    });
});

test('cancelling at 24 hours refunds and frees the place, and a minute later is refused', async () => {
  const [centre, slot] = [await saveCentre({ lanes: 2 }), slotAfter(city, 26)];
  const [inTime, tooLate] = [await book(centre, slot), await book(centre, slot)];
  await passUntil(slot, -24 * 60);
  expect(await titles(tooLate)).toEqual([expect.stringContaining('Vehicle test on')]);
  await Promise.all([inTime.cancel(), inTime.cancel()]);
  await city.pass(1);
  await expect(tooLate.cancel()).rejects.toMatchObject({ code: 'cancellationClosed' });
  expect(await inTime.reread(inTime.purchase)).toMatchObject({ status: 'refunded' });
  expect(await (await book(centre, slot)).read()).toMatchObject({ status: 'booked' });
  expect(await titles(tooLate)).toHaveLength(1);
});

test('a pass is checked in once, at its centre and on its day, and an unused one is missed', async () => {
  const [centre, elsewhere] = [await saveCentre({ lanes: 2 }), await saveCentre()];
  const slot = slotAfter(city, 48);
  const [comes, staysAway] = [await book(centre, slot), await book(centre, slot)];
  const asInspector = async (route, input) =>
    (await signInAsStaff(city, 'inspector')).call(route, input);
  const checkIn = (code: string, params = centre) =>
    asInspector('POST /v1/staff/test-centres/:id/check-ins', { params, body: { code } });
  const code = ` ${formatPassCode((await comes.read()).qrCode)}\n`;

  await expect(checkIn(code)).rejects.toMatchObject({ code: 'passNotDueHere' });
  await passUntil(slot, 59);
  await expect(checkIn(code, elsewhere)).rejects.toMatchObject({ code: 'passNotDueHere' });
  await expect(checkIn('1234')).rejects.toMatchObject({ code: 'unknownPass' });
  await checkIn(code);
  await expect(checkIn(code)).rejects.toMatchObject({ params: { status: 'done' } });

  await city.pass(1);
  const query = { day: dubaiDate(slot) };
  expect(
    await asInspector('GET /v1/staff/test-centres/:id/bookings', { params: centre, query }),
  ).toMatchObject([{ status: 'done' }, { status: 'noShow' }]);
  expect(
    await city.db
      .selectFrom('test_bookings')
      .select('status')
      .where('id', '=', staysAway.purchase.id)
      .execute(),
  ).toEqual([{ status: 'noShow' }]);

  expect(await isRefundOffered(city, staysAway.purchase.id)).toBe(true);
  expect(await isRefundOffered(city, comes.purchase.id)).toBe(false);
  await expect(runAdmin(city, 'refund', comes.purchase.receiptRef)).rejects.toThrow(
    'cannot be refunded',
  );
});

test('the reminder of an early test still leaves time to cancel', () => {
  const time = reminderTimeOf('2031-01-09T07:00:00+04:00', city.clock.now());
  expect([dubaiDate(time), dubaiTime(time)]).toEqual(['2031-01-08', '06:00']);
});

test('a missed test can be booked again before any job has run', async () => {
  const centre = await saveCentre();
  const driver = await book(centre, slotAfter(city, 0));
  await city.clock.advance(90);
  expect(await driver.buy(testOrder(driver, centre, slotAfter(city, 1)))).toMatchObject({
    stage: 'delivered',
  });
});

test('a closure that is announced later cancels and refunds that day’s bookings, and no others', async () => {
  const centre = await saveCentre();
  const [stranded, spared] = [
    await book(centre, slotAfter(city, 48)),
    await book(centre, slotAfter(city, 72)),
  ];
  await saveCentre({ name: centre.name.en, closures: addDays(dubaiDate(slotAfter(city, 0)), 2) });
  await city.pass(1);
  expect(await stranded.reread(stranded.purchase)).toMatchObject({ status: 'refunded' });
  expect(await titles(stranded)).toContain('Your vehicle test is cancelled');
  expect(await spared.read()).toMatchObject({ status: 'booked' });
});

test('a missed test says whether staff have refunded it', async () => {
  const slot = slotAfter(city, 1);
  const { purchase, read } = await book(await saveCentre(), slot);
  await passUntil(slot, 61);
  expect(await read()).toMatchObject({ status: 'noShow', hasRefund: false });
  await runAdmin(city, 'refund', purchase.receiptRef);
  expect(await read()).toMatchObject({ status: 'noShow', hasRefund: true });
});
