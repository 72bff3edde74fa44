import {
  addDays,
  dubaiDate,
  endOfDubaiDay,
  MINUTE_MS,
  msBetween,
  startOfDubaiDay,
} from '@city/domain';
import { describe, expect, test } from 'vitest';
import { cityForFile, extension, newDriver, runAdmin } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { registerPhone } from '../../../../../test/support/phones.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';

const city = await cityForFile();
const inDays = (days: number) => addDays(dubaiDate(city.clock.now()), days);
const minutesUntil = (moment: Date) => msBetween(city.clock.now(), moment) / MINUTE_MS;
const refuses = (request, code) => expect(request).rejects.toMatchObject({ code });
const quote = ({ call }, order) => call('POST /v1/quotes', { body: { order } });

const titlesOf = async ({ call }) =>
  (await call('GET /v1/notifications', { query: {} })).notifications.map(
    ({ text }) => text.en.title,
  );

/** The second step sends what the first has queued. */
async function passTo(moment: Date) {
  await city.pass(minutesUntil(moment));
  await city.pass(1);
}

async function newHolder(type, validFrom = inDays(0), validTo = inDays(40)) {
  const holder = await newApplicant(city, { isSenior: true });
  const permit = await holder.apply(type);
  await (await newOfficer(city)).approve(permit, validFrom, validTo);
  return { ...holder, permit: await holder.read(permit) };
}

test('each status, the opening of renewal and the last day notify the holder once, and never at night', async () => {
  const [holder, officer] = [await newApplicant(city, { isSenior: true }), await newOfficer(city)];
  const pushes = await registerPhone(city, holder);
  const permit = await holder.apply('senior');
  await city.pass(1);
  await officer.take(permit);
  await city.pass(1);
  await officer.approve(permit, inDays(2), inDays(35));
  await city.pass(1);
  for (const day of [1, 2, 4, 5, 6, 20, 35, 36, 37].map(inDays)) {
    const sentByEvening = pushes().length;
    await passTo(startOfDubaiDay(day));
    expect(pushes()).toHaveLength(sentByEvening);
    await city.pass(8 * 60);
  }

  expect(pushes().map(({ title }) => title)).toEqual([
    'Application received',
    'Application under review',
    'Permit approved',
    'Your permit is active',
    'You can renew your permit',
    'Your permit ends tonight',
    'Permit expired',
  ]);
  expect((await holder.read(permit)).timeline.map(({ status }) => status)).toEqual([
    'submitted',
    'underReview',
    'approved',
    'active',
    'expired',
  ]);
  expect(city.standIns.permitOffice.permits.get(permit.reference).status).toBe('expired');
});

test('a permit cancelled in its first night is not called active in the morning', async () => {
  const { permit, ...holder } = await newHolder('senior', inDays(1));
  const pushes = await registerPhone(city, holder);
  await passTo(startOfDubaiDay(inDays(1)));
  await holder.cancel(await holder.read(permit));
  await city.pass(8 * 60);
  expect(pushes().map(({ title }) => title)).toEqual(['Permit cancelled']);
});

test('the last day is included, and expiry shows before any job has run', async () => {
  const { permit, read, call } = await newHolder('senior', inDays(0), inDays(1));
  await city.clock.advance(minutesUntil(endOfDubaiDay(permit.validTo)) - 1);
  expect((await call('GET /v1/dashboard')).permits).toMatchObject([{ status: 'active' }]);
  await city.clock.advance(1);
  expect((await read(permit)).status).toBe('expired');
  expect((await call('GET /v1/dashboard')).permits).toEqual([]);
});

describe('renewal', () => {
  test('opens 30 days before the last day, once, and starts the day after it', async () => {
    const { permit, ...holder } = await newHolder('senior', inDays(0), inDays(31));
    await refuses(holder.copy(permit), 'permitRenewalNotOpen');
    await passTo(startOfDubaiDay(inDays(1)));
    const renewal = await holder.submit(await holder.copy(permit));
    expect(renewal.renewalStartsOn).toBe(addDays(permit.validTo, 1));
    await refuses(holder.copy(permit), 'permitRenewalNotOpen');

    const officer = await newOfficer(city);
    await refuses(officer.approve(renewal), 'invalidValidity');
    await officer.approve(renewal, renewal.renewalStartsOn);
    expect(await holder.call('GET /v1/permits')).toMatchObject([
      { status: 'approved' },
      { status: 'active', renewalId: renewal.id },
    ]);
  });

  test('takes over with no word of an expiry, though the back office hears of it', async () => {
    const { permit, ...holder } = await newHolder('senior', inDays(0), inDays(1));
    const renewal = await holder.submit(await holder.copy(permit));
    await (await newOfficer(city)).approve(renewal, renewal.renewalStartsOn);
    for (const day of [1, 2].map(inDays)) await passTo(startOfDubaiDay(day));
    expect((await titlesOf(holder)).slice(0, 2)).toEqual([
      'Your permit is active',
      'Permit approved',
    ]);
    expect(city.standIns.permitOffice.permits.get(permit.reference).status).toBe('expired');
  });

  test('that is approved in the night of the expiry spares its holder the morning’s alarm', async () => {
    const { permit, ...holder } = await newHolder('senior', inDays(0), inDays(0));
    const renewal = await holder.submit(await holder.copy(permit));
    const pushes = await registerPhone(city, holder);
    await passTo(startOfDubaiDay(inDays(1)));
    await (await newOfficer(city)).approve(renewal, inDays(1));
    await city.pass(8 * 60);
    expect(pushes().map(({ title }) => title)).toEqual(['Permit approved']);
  });

  test('can be cancelled once approved, which leaves the running permit to be renewed again', async () => {
    const { permit, ...holder } = await newHolder('senior', inDays(0), inDays(9));
    const renewal = await holder.submit(await holder.copy(permit));
    await (await newOfficer(city)).approve(renewal, renewal.renewalStartsOn);
    await holder.cancel(await holder.read(renewal));
    expect(await holder.read(permit)).toMatchObject({ status: 'active', renewalId: null });
    const [{ text }] = (await holder.call('GET /v1/notifications')).notifications;
    expect(text.en).toMatchObject({
      title: 'Permit cancelled',
      body: expect.stringContaining('would have run'),
    });
    expect((await holder.copy(permit)).renewalStartsOn).toBe(inDays(10));
  });

  test('that was rejected is sent again as a renewal, or as a new application once it is too late', async () => {
    const { permit, ...holder } = await newHolder('senior', inDays(0), inDays(1));
    const rejected = await holder.submit(await holder.copy(permit));
    await (await newOfficer(city)).reject(rejected);
    const again = await holder.copy(rejected);
    expect(again.renewalStartsOn).toBe(inDays(2));
    await passTo(startOfDubaiDay(inDays(3)));
    expect(await holder.submit(again)).toMatchObject({
      status: 'submitted',
      renewalStartsOn: null,
    });
  });
});

describe('parking', () => {
  const otherFlatZone = async ({ call }) =>
    (await call('GET /v1/zones')).find(({ id, schedule }) => id !== 'Z214' && !schedule).id;

  test('is free in every zone for a senior, and in their own for a resident', async () => {
    const [senior, resident] = [await newHolder('senior'), await newHolder('resident')];
    const elsewhere = await otherFlatZone(senior);
    const free = {
      amountFils: 0,
      nothingToPay: { reason: 'permit', until: endOfDubaiDay(inDays(40)).toISOString() },
    };
    expect(await quote(senior, senior.parking(60, elsewhere))).toMatchObject(free);
    expect(await quote(resident, resident.parking(60))).toMatchObject(free);
    expect((await quote(resident, resident.parking(60, elsewhere))).amountFils).toBeGreaterThan(0);
    await refuses(senior.park(60), 'nothingToPay');
  });

  test('costs a stranger who types the same plate the usual price', async () => {
    const [holder, stranger] = [await newHolder('senior'), await newDriver(city)];
    expect(stranger.vehicle.plate).toEqual(holder.vehicle.plate);
    expect(await quote(stranger, stranger.parking(60))).toEqual({
      amountFils: 400,
      item: expect.anything(),
    });
  });

  test('is charged only for the minutes before a permit starts or after it ends', async () => {
    const [ending, starting] = [
      await newHolder('senior', inDays(0), inDays(0)),
      await newHolder('senior', inDays(1)),
    ];
    await city.pass(minutesUntil(endOfDubaiDay(inDays(0))) - 30);
    expect((await quote(ending, ending.parking(120))).amountFils).toBe(600);
    const session = await starting.park(60);
    expect(session.feeFils).toBe(200);
    expect((await quote(starting, extension(session, 60))).nothingToPay.reason).toBe('permit');
  });

  test('is charged again once the permit’s fee has been refunded', async () => {
    const holder = await newApplicant(city);
    const draft = await holder.draft('resident');
    const { receiptRef } = await holder.buy(draft.order);
    await (await newOfficer(city)).approve(draft);
    await runAdmin(city, 'refund', receiptRef);
    expect((await holder.read(draft)).status).toBe('cancelled');
    expect((await quote(holder, holder.parking(60))).amountFils).toBe(400);
  });
});

test('the plate check answers "permit" without its type, from approval until cancellation', async () => {
  const holder = await newApplicant(city, { isOfDetermination: true });
  const plate = { emirate: 'dubai', code: 'P', number: '909' };
  const vehicle = await holder.call('POST /v1/vehicles', { body: { plate } });
  const permit = await holder.apply('determination', { vehicleId: vehicle.id });
  const inspector = await signInAsStaff(city, 'inspector');
  const check = () =>
    inspector.call('POST /v1/staff/plate-checks', { body: { plate, zoneId: 'Z214' } });
  expect((await check()).isCovered).toBe(false);

  await (await newOfficer(city)).approve(permit, inDays(0), inDays(9));
  expect((await check()).cover).toEqual({
    kind: 'permit',
    from: null,
    until: endOfDubaiDay(inDays(9)).toISOString(),
  });

  await holder.cancel(await holder.read(permit));
  expect(await check()).toMatchObject({ isCovered: false, recentlyEnded: { kind: 'permit' } });
});

test('a permit cancelled just before its first day keeps its fee, and never counts as cover', async () => {
  const holder = await newApplicant(city);
  const plate = { emirate: 'dubai', code: 'P', number: '910' };
  const vehicle = await holder.call('POST /v1/vehicles', { body: { plate } });
  const permit = await holder.apply('resident', { vehicleId: vehicle.id });
  await (await newOfficer(city)).approve(permit, inDays(2));
  await city.pass(minutesUntil(startOfDubaiDay(inDays(2))) - 5);
  await holder.cancel(await holder.read(permit));
  await city.pass(10);

  expect(await holder.read(permit)).toMatchObject({ status: 'cancelled', fee: { state: 'paid' } });
  const inspector = await signInAsStaff(city, 'inspector');
  expect(
    await inspector.call('POST /v1/staff/plate-checks', { body: { plate, zoneId: 'Z214' } }),
  ).toMatchObject({ isCovered: false, recentlyEnded: null });
});
