import { addMinutes } from '@city/domain';
import { expect, test } from 'vitest';
import {
  cityForFile,
  newDriver,
  newMachine,
  newPatrol,
  runAdmin,
  soleDriver,
} from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';

const city = await cityForFile();
const check = await newPatrol(city);
const meters = await newMachine(city, 'Meters', '--tickets');
const inMinutes = (minutes: number) => addMinutes(city.clock.now(), minutes).toISOString();
const plateOf = (number: number) => ({ emirate: 'dubai', code: 'T', number: String(number) });

const putTicket = (id: string, plate, changes = {}, call = meters) =>
  call('PUT /v1/enforcement/tickets/:id', {
    params: { id },
    body: { plate, zoneId: 'z-214', from: inMinutes(0), until: inMinutes(60), ...changes },
  });

test('a ticket covers its plate and zone for its time, and repeating its id updates it', async () => {
  await putTicket('a', { ...plateOf(1), code: ' t' }, { from: inMinutes(1) });
  expect((await check(plateOf(1))).isCovered).toBe(false);
  await city.clock.advance(1);
  expect((await check(plateOf(1))).cover).toEqual({
    kind: 'ticket',
    from: inMinutes(0),
    until: inMinutes(59),
  });

  await putTicket('a', plateOf(2));
  expect([(await check(plateOf(1))).isCovered, (await check(plateOf(2))).isCovered]).toEqual([
    false,
    true,
  ]);
});

test('an id is its operator’s own, also under a new key', async () => {
  await putTicket('b', plateOf(3));
  await putTicket('b', plateOf(4), {}, await newMachine(city, 'SMS', '--tickets'));
  await runAdmin(city, 'revoke-machine-key', 'SMS');
  await putTicket(
    'b',
    plateOf(4),
    { until: inMinutes(0) },
    await newMachine(city, 'SMS', '--tickets'),
  );
  expect((await check(plateOf(3))).isCovered).toBe(true);
  expect(await check(plateOf(4))).toMatchObject({ isCovered: false, recentlyEnded: null });
});

test.each([
  [{ zoneId: 'Q1' }, 'zoneNotFound'],
  [{ plate: plateOf(123456) }, 'invalidPlate'],
  [{ until: '2029-01-01T00:00:00Z' }, 'invalidRequest'],
  [{ until: '2031-01-01T00:00:00Z' }, 'invalidRequest'],
])('a ticket with %j is refused', async (changes, code) => {
  await expect(putTicket('c', plateOf(5), changes)).rejects.toMatchObject({ code });
});

test('the answer says when a payment is under way, and when it was for another zone', async () => {
  const { order, pay, parking, vehicle } = await soleDriver(city);
  const purchase = await order(parking(60, 'Z118'));
  expect(await check(vehicle.plate)).toMatchObject({
    isCovered: false,
    isPaymentUnderWay: true,
    paidElsewhere: null,
  });
  await pay(purchase);
  expect(await check(vehicle.plate)).toMatchObject({
    isCovered: false,
    isPaymentUnderWay: false,
    paidElsewhere: { zoneId: 'Z118', until: inMinutes(60) },
  });
});

test('only a check in an accessible bay learns whether the permit is valid there', async () => {
  const officer = await newOfficer(city);
  for (const [type, isAllowed] of [
    ['resident', false],
    ['determination', true],
  ]) {
    const permit = await (await newApplicant(city, isAllowed ? 'determination' : {})).apply(type);
    await officer.approve(permit);
    const usual = await check(permit.plate);
    expect(usual.isCovered).toBe(true);
    expect(usual).not.toHaveProperty('isAccessibleBayAllowed');
    expect(
      (await check(permit.plate, 'Z214', { isInAccessibleBay: true })).isAccessibleBayAllowed,
    ).toBe(isAllowed);
  }
});

test.each([
  [
    { emirate: 'saudiArabia', code: 'a b j', number: '٧٦٥٣' },
    { code: 'ABJ', number: '7653' },
  ],
  [{ emirate: 'oman', code: 'rh', number: '50123' }, { code: 'RH' }],
  [{ emirate: 'kuwait', code: '07', number: '81234' }, { code: '7' }],
  [{ emirate: 'bahrain', code: '', number: '512 345' }, { number: '512345' }],
  [{ emirate: 'qatar', code: '', number: '512345' }, {}],
  [{ emirate: 'otherCountry', code: '', number: '01-abc 234' }, { number: '01ABC234' }],
])('%j can park, and is found as it is printed', async (typed, printed) => {
  const driver = await newDriver(city, {}, undefined, typed);
  expect((await check({ ...typed, ...printed })).isCovered).toBe(false);
  expect((await driver.park(30)).plate).toEqual({ ...typed, ...printed });
  expect((await check({ ...typed, ...printed })).isCovered).toBe(true);
});

test('a motorcycle and a car with the same number are different vehicles', async () => {
  const [car, motorcycle] = [plateOf(9), { ...plateOf(9), isMotorcycle: true }];
  const { call, park } = await newDriver(city, {}, undefined, motorcycle);
  expect(
    (await call('POST /v1/vehicles', { body: { plate: { ...car, isMotorcycle: false } } })).plate,
  ).toEqual(car);
  await park(30);
  expect([(await check(car)).isCovered, (await check(motorcycle)).isCovered]).toEqual([
    false,
    true,
  ]);
  for (const [plate, count] of [
    ['dubai-T-9', 0],
    ['dubai-T-9-motorcycle', 1],
  ])
    expect((await call('GET /v1/history', { query: { plate } })).entries).toHaveLength(count);
});

test('tickets go when plate checks do', async () => {
  await putTicket('d', plateOf(6));
  const counts = () =>
    Promise.all(
      ['plate_checks', 'parking_tickets'].map(
        async (table) => (await city.db.selectFrom(table).select('id').execute()).length,
      ),
    );
  await city.pass((city.settings.PLATE_CHECK_RETENTION_DAYS - 1) * 24 * 60);
  expect(await counts()).not.toContain(0);
  await city.pass(2 * 24 * 60);
  expect(await counts()).toEqual([0, 0]);
});
