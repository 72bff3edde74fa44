import { addDays, addMinutes, dubaiDate } from '@city/domain';
import { describe, expect, test } from 'vitest';
import { cityForFile, raceAtUserLock } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';
import { parts } from '../../features.ts';
import { readCoversAt } from '../enforcement/index.ts';

const city = await cityForFile();
const DAY = 24 * 60;
const inDays = (days: number) => addDays(dubaiDate(city.clock.now()), days);
const refuses = (request, code) => expect(request).rejects.toMatchObject({ code });
const officer = () => newOfficer(city);
let lastNumber = 100;

async function passDays(days: number) {
  for (let day = 0; day < days; day++) await city.pass(DAY);
}

/** Has four cars, of which the registry lists the first two as theirs, and a permit for the first. */
async function newFamily(type, validTo = inDays(40)) {
  const numbers = [0, 1, 2, 3].map(() => String(++lastNumber));
  const vehicles = numbers
    .slice(0, 2)
    .map((number) => ({ plate: { emirate: 'dubai', code: 'P', number }, make: 'Kia' }));
  const holder = await newApplicant(city, { isOfDetermination: true, isSenior: true, vehicles });
  const cars = await Array.fromAsync(numbers, holder.addVehicle);
  const permit = await holder.apply(type, { vehicleId: cars[0].id });
  await (await officer()).approve(permit, inDays(0), validTo);
  const carsThat = async (isSo) =>
    (await Array.fromAsync(cars, isSo)).flatMap((yes, n) => (yes ? [n] : []));
  return {
    ...holder,
    cars,
    permit,
    /** The places in `cars` of those that a fine at that moment would find covered. */
    coveredAt: (at = city.clock.now()) =>
      carsThat(
        async ({ plate }) =>
          (await readCoversAt({ ...parts, db: city.db }, { plate, zoneId: 'Z214', at })).length,
      ),
    parkFree: () =>
      carsThat(async ({ id }) => {
        const order = { ...holder.parking(60), vehicleId: id };
        return (await holder.call('POST /v1/quotes', { body: { order } })).amountFils === 0;
      }),
    list: ({ id }, isListed = true) =>
      holder.call('PATCH /v1/permits/:id/spare-vehicles', {
        params: permit,
        body: { vehicleId: id, isListed },
      }),
    async renew(answers) {
      const draft = await holder.copy(permit);
      if (answers) await holder.draft(type, answers, draft.id);
      return holder.submit(draft);
    },
    /** About the first permit, the latest first. */
    news: async () =>
      (await holder.call('GET /v1/notifications')).notifications
        .filter(({ link }) => link.endsWith(permit.id))
        .map(({ text }) => text.en.title),
    reported: () => city.standIns.permitOffice.permits.get(permit.reference),
  };
}

describe('a concession', () => {
  test('covers the car that its holder is in, at once, and every past moment keeps its one car', async () => {
    const { cars, permit, ...family } = await newFamily('determination');
    const switches = [];
    for (const car of [2, 1, 0, 2]) {
      await city.clock.advance(30);
      await family.switchTo(permit, cars[car]);
      await family.switchTo(permit, cars[car]);
      expect(await family.parkFree()).toEqual([car]);
      switches.push(city.clock.now());
    }
    const justBefore = switches.map((moment) => addMinutes(moment, -1));
    expect(await Array.fromAsync(switches, (at) => family.coveredAt(at))).toEqual([
      [2],
      [1],
      [0],
      [2],
    ]);
    expect(await Array.fromAsync(justBefore, (at) => family.coveredAt(at))).toEqual([
      [0],
      [2],
      [1],
      [0],
    ]);

    const { call } = await signInAsStaff(city, 'inspector');
    const check = ({ plate }) =>
      call('POST /v1/staff/plate-checks', { body: { plate, zoneId: 'Z214' } });
    expect((await Array.fromAsync(cars, check)).map(({ isCovered }) => isCovered)).toEqual([
      false,
      false,
      true,
      false,
    ]);

    await city.pass(1);
    expect(family.reported()).toMatchObject({
      plate: cars[2].plate,
      plateSince: switches[3].toISOString(),
      sparePlates: expect.arrayContaining([cars[0].plate, cars[1].plate]),
    });
    const found = await (
      await officer()
    ).queue({ view: 'all', search: `P${cars[2].plate.number}` });
    expect(found.cases).toMatchObject([{ id: permit.id }]);

    await family.cancel(await family.read(permit));
    await city.pass(1);
    expect([await family.coveredAt(switches[1]), await family.coveredAt()]).toEqual([[1], []]);
    await refuses(family.switchTo(permit, cars[0]), 'permitNotGranted');
    await family.call('POST /v1/privacy/deletion', { body: { userId: family.profile.id } });
  });

  test('lists three vehicles at most, and two phones that switch together leave one covered', async () => {
    const { cars, permit, ...family } = await newFamily('senior');
    await raceAtUserLock(
      city,
      family.profile.id,
      [1, 2].map((car) => () => family.switchTo(permit, cars[car])),
    );
    expect(await family.coveredAt()).toHaveLength(1);

    await refuses(family.switchTo(permit, cars[3]), 'tooManyPermitVehicles');
    await refuses(family.list(cars[3]), 'tooManyPermitVehicles');
    await refuses(family.call('DELETE /v1/vehicles/:id', { params: cars[0] }), 'vehicleInUse');
    await family.list(cars[0], false);
    await family.switchTo(permit, cars[3]);
    expect(await family.coveredAt()).toEqual([3]);
  });

  test('is held once, and nobody is charged for cover that their car has', async () => {
    const { cars, apply } = await newFamily('senior');
    await refuses(apply('senior', { vehicleId: cars[1].id }), 'permitFollowsHolder');
    await refuses(apply('commercial', { vehicleId: cars[0].id }), 'permitAlreadyHeld');
    await apply('resident', { vehicleId: cars[1].id });
    await refuses(apply('commercial', { vehicleId: cars[1].id }), 'permitAlreadyHeld');
    expect((await apply('determination', { vehicleId: cars[0].id })).status).toBe('submitted');
  });

  test('keeps its vehicles, and the one in use, when its renewal takes over', async () => {
    const { cars, permit, ...family } = await newFamily('senior', inDays(0));
    const renewal = await family.renew();
    await (await officer()).approve(renewal, inDays(1));
    await family.switchTo(permit, cars[2]);
    await passDays(1);
    expect(await family.coveredAt()).toEqual([2]);
    expect(await family.read(renewal)).toMatchObject({
      status: 'active',
      spareVehicleIds: [cars[0].id],
    });
  });

  test('renewed onto another of its cars, it still lists all three', async () => {
    const { cars, ...family } = await newFamily('determination', inDays(0));
    await family.list(cars[1]);
    await family.list(cars[2]);
    const renewal = await family.renew({ vehicleId: cars[1].id });
    await (await officer()).approve(renewal, inDays(1));
    await passDays(1);
    const { spareVehicleIds } = await family.read(renewal);
    expect(new Set(spareVehicleIds)).toEqual(new Set([cars[0].id, cars[2].id]));
  });
});

test('a permit cannot lengthen one car’s session and then go on to cover another', async () => {
  const { cars, permit, ...family } = await newFamily('senior');
  const { deliveredId: id } = await family.buy({ ...family.parking(30), vehicleId: cars[1].id });
  await family.switchTo(permit, cars[1]);
  await family.call('POST /v1/parking/sessions/:id/extend', {
    params: { id },
    body: { totalMinutes: 240 },
  });
  await family.switchTo(permit, cars[0]);
  await city.pass(90);
  expect(await family.coveredAt()).toEqual([0]);
});

test('a resident permit moves only to a car that the registry lists as its holder’s', async () => {
  const { cars, permit, ...family } = await newFamily('resident');
  await refuses(family.switchTo(permit, cars[2]), 'vehicleNotOwned');
  await refuses(family.list(cars[1]), 'tooManyPermitVehicles');
  city.standIns.availability.set('registry', 'down');
  await refuses(family.switchTo(permit, cars[1]), 'serviceUnavailable');
  city.standIns.availability.reset();

  await family.switchTo(permit, cars[1]);
  expect([await family.coveredAt(), await family.parkFree()]).toEqual([[1], [1]]);
  await family.apply('resident', { vehicleId: cars[0].id });
  await refuses(family.switchTo(permit, cars[0]), 'permitAlreadyHeld');
});

describe('a renewal', () => {
  test('that is decided late leaves no gap, and its term is not backdated', async () => {
    const dueOn = inDays(1);
    const { permit, ...family } = await newFamily('senior', dueOn);
    const renewal = await family.renew();
    await passDays(4);
    const whileWaiting = city.clock.now();

    expect([await family.coveredAt(), await family.parkFree()]).toEqual([[0], [0]]);
    expect((await family.call('GET /v1/dashboard')).permits).toMatchObject([
      {},
      { status: 'active' },
    ]);
    expect(family.reported()).toMatchObject({ status: 'active', awaitsRenewal: true });
    expect((await (await officer()).queue({ category: 'seniorRenewal' })).cases).toMatchObject([
      { id: renewal.id },
    ]);
    expect(await (await officer()).call('GET /v1/staff/permits/renewals')).toMatchObject([
      { id: renewal.id, dueOn },
    ]);

    await passDays(1);
    await refuses((await officer()).approve(renewal, addDays(dueOn, 1)), 'invalidValidity');
    await (await officer()).approve(renewal, inDays(1));
    expect(await family.coveredAt()).toEqual([0]);
    await passDays(2);
    expect([await family.coveredAt(whileWaiting), await family.coveredAt()]).toEqual([[0], [0]]);
    expect(await family.read(permit)).toMatchObject({ status: 'expired', extendedTo: inDays(-2) });
    expect(family.reported()).toMatchObject({ status: 'expired', validTo: inDays(-2) });
    expect((await family.news()).slice(0, 2)).toEqual(['You are still covered', 'Permit approved']);
  });

  test.each(['rejected', 'withdrawn'])(
    'that is %s late ends the cover that night, with a warning',
    async (how) => {
      const { permit, ...family } = await newFamily('senior', inDays(0));
      const renewal = await family.renew();
      await passDays(2);
      await (how === 'rejected' ? (await officer()).reject(renewal) : family.cancel(renewal));

      expect([(await family.news())[0], await family.coveredAt()]).toEqual([
        'Your permit ends tonight',
        [0],
      ]);
      await refuses(family.copy(permit), 'permitRenewalNotOpen');
      expect((await family.submit(await family.copy(renewal))).renewalStartsOn).toBeNull();
      await passDays(1);
      expect([(await family.news())[0], await family.coveredAt()]).toEqual(['Permit expired', []]);
    },
  );

  test('onto another car shows the officer the change, and warns of the first car’s end', async () => {
    const { cars, ...family } = await newFamily('senior', inDays(1));
    const renewal = await family.renew({ vehicleId: cars[1].id });
    expect(await (await officer()).open(renewal)).toMatchObject({
      permit: { plate: cars[1].plate },
      renews: { plate: cars[0].plate },
    });
    await (await officer()).approve(renewal, inDays(2));
    await passDays(2);
    expect((await family.news()).slice(0, 2)).toEqual([
      'Permit expired',
      'Your permit ends tonight',
    ]);
    expect(await family.coveredAt()).toEqual([1]);
  });
});
