import { addDays, dubaiDate, formats, lastDayOfTerm, plateKey } from '@city/domain';
import { expect, test } from 'vitest';
import { readPdf } from '../../../../../test/support/documents.ts';
import { fineOrder, newOwner } from '../../../../../test/support/fines.ts';
import { cityForFile, returnInPortal, signIn } from '../../../../../test/support/index.ts';

const city = await cityForFile();
const { availability, registry } = city.standIns;

const inDays = (days: number) => addDays(dubaiDate(city.clock.now()), days);
const renewal = ({ vehicle }, delivery: object = { method: 'digital' }) => ({
  product: 'registrationRenewal',
  vehicleId: vehicle.id,
  delivery,
});
const quote = (user) => user.call('POST /v1/quotes', { body: { order: renewal(user) } });
const checklist = (user) =>
  user.call('GET /v1/vehicles/:id/registration', { params: user.vehicle });
const follow = (user, { id }) => user.call('GET /v1/registration/renewals/:id', { params: { id } });

test('the conditions are met one by one, and renewing gives the expiry, the card and a receipt', async () => {
  const owner = await newOwner(city, { expiresInDays: 19, needsTest: true, isUninsured: true });
  const fine = await owner.fine('speeding');
  const newExpiry = lastDayOfTerm(inDays(20), 12);
  expect((await checklist(owner)).registration.renewal).toMatchObject({
    finesFils: 32_000,
    test: 'needed',
    newExpiry,
  });

  await expect(quote(owner)).rejects.toMatchObject({ code: 'finesUnpaid' });
  await owner.buy(fineOrder(fine));
  await expect(quote(owner)).rejects.toMatchObject({
    code: 'insuranceRequired',
    params: { until: newExpiry },
  });
  await registry.registrations.change(owner.person, owner.plate, { isUninsured: false });
  await expect(quote(owner)).rejects.toMatchObject({ code: 'vehicleTestRequired' });
  await registry.registrations.change(owner.person, owner.plate, { testPassedOn: inDays(0) });

  const courier = {
    method: 'courier',
    address: ' Villa 4,\n Al Wasl Road',
    mobile: '050 123 4567',
  };
  const purchase = await owner.buy(renewal(owner, courier));
  await city.pass(1);
  await city.pass(1);
  expect(await follow(owner, purchase)).toMatchObject({
    status: 'renewed',
    newExpiry,
    amountFils: 39_000,
  });
  expect(registry.registrations.renewals.get(purchase.id)).toMatchObject({
    paidFils: 37_000,
    delivery: { address: 'Villa 4, Al Wasl Road', mobile: '+971501234567' },
  });
  expect(await owner.call('GET /v1/vehicles')).toMatchObject([{ registrationExpiry: newExpiry }]);
  for (const paper of [
    { kind: 'registration', id: plateKey(owner.plate) },
    { kind: 'receipt', id: purchase.id },
  ])
    expect((await readPdf(city, owner, paper)).text).toContain(formats.en.date(newExpiry));
  expect((await owner.news()).at(-1)).toMatch(/^Your registration is renewed/);
  await expect(quote(owner)).rejects.toMatchObject({ code: 'renewalTooEarly' });
});

test.each([
  [30, 37_000],
  [-30, 37_000],
  [-31, 40_500],
])('with %s days left it costs %s fils', async (expiresInDays, amountFils) => {
  expect(await quote(await newOwner(city, { expiresInDays }))).toMatchObject({ amountFils });
});

test('typing a plate reveals nothing of its registration, and cannot renew it', async () => {
  const { plate } = await newOwner(city, { expiresInDays: 5 });
  for (const who of [{}, 'visitor']) {
    const user = await signIn(city, who);
    const stranger = {
      ...user,
      vehicle: await user.call('POST /v1/vehicles', { body: { plate } }),
    };
    expect(await checklist(stranger)).toMatchObject({ registration: null });
    await expect(quote(stranger)).rejects.toMatchObject({ code: 'notTheOwner' });
  }
});

test('an outage shows the saved checklist and stops a new renewal, and one that is paid for waits', async () => {
  const owner = await newOwner(city, { expiresInDays: 5 });
  const purchase = await owner.order(renewal(owner));
  await expect(quote(owner)).rejects.toMatchObject({ code: 'paymentPending' });

  availability.set('registry', 'down');
  await expect(quote(owner)).rejects.toMatchObject({ code: 'registryUnavailable' });
  await owner.pay(purchase);
  await city.pass(30);
  expect(await checklist(owner)).toMatchObject({ isStale: true, openRenewalId: purchase.id });
  expect(await owner.call('GET /v1/privacy/deletion')).toMatchObject({
    obstacles: ['registration'],
  });

  availability.reset();
  await expect(quote(owner)).rejects.toMatchObject({ code: 'renewalInProgress' });
  await city.pass(5);
  expect(await follow(owner, purchase)).toMatchObject({ status: 'renewed' });
});

test('a renewal is refunded when the vehicle is sold on its way', async () => {
  const owner = await newOwner(city, { expiresInDays: 5 });
  const purchase = await owner.buy(renewal(owner));
  owner.person.vehicles.pop();
  await city.pass(1);
  expect(await follow(owner, purchase)).toMatchObject({ status: 'refused' });
  expect(await owner.reread(purchase)).toMatchObject({ status: 'refunded' });
  expect(await checklist(owner)).toMatchObject({ registration: null });
});

test('one that is refunded in the acquirer’s portal on its way is called off', async () => {
  const owner = await newOwner(city, { expiresInDays: 5 });
  await returnInPortal(city, await owner.buy(renewal(owner)));
  await city.pass(1);
  expect(await checklist(owner)).toMatchObject({
    registration: { expiry: inDays(5) },
    openRenewalId: null,
  });
});

test('the reminder opens the vehicle’s own screen', async () => {
  const owner = await newOwner(city, { expiresInDays: 30 });
  await city.pass(60);
  expect((await owner.call('GET /v1/notifications')).notifications).toMatchObject([
    { link: `/vehicles/${owner.vehicle.id}` },
  ]);
});

test('a due vehicle that is not on the list is on Home and reminded of once, until it is added', async () => {
  const [due, other] = ['61', '62'].map((number) => ({ emirate: 'dubai', code: 'U', number }));
  const { call } = await signIn(city, {
    vehicles: [
      { plate: other, make: 'Kia Rio', expiresInDays: 31 },
      { plate: due, make: 'Kia Soul', expiresInDays: 30 },
    ],
  });
  const unlisted = async () => (await call('GET /v1/dashboard')).unlistedDueVehicles;
  await city.pass(1);
  await city.pass(60);
  expect(await unlisted()).toEqual([
    { plate: due, make: 'Kia Soul', registrationExpiry: inDays(30) },
  ]);

  const { id } = await call('POST /v1/vehicles', { body: { plate: due } });
  expect(await unlisted()).toEqual([]);
  await city.pass(60);
  expect((await call('GET /v1/notifications')).notifications).toMatchObject([
    { link: '/registration' },
  ]);
  await call('DELETE /v1/vehicles/:id', { params: { id } });
  expect(await unlisted()).toHaveLength(1);
});
