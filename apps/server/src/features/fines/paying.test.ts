import { addMs, DAY_MS } from '@city/domain';
import { expect, test } from 'vitest';
import { fetchAs } from '../../../../../test/support/documents.ts';
import { fineOrder, newOwner } from '../../../../../test/support/fines.ts';
import {
  chargesFor,
  cityForFile,
  returnInPortal,
  signIn,
} from '../../../../../test/support/index.ts';
import { submitForm } from '../../../../../test/support/pages.ts';
import { isRefundOffered, signInAsStaff } from '../../../../../test/support/staff.ts';
import { saveFines } from './fine-copies.ts';

const city = await cityForFile();
const { availability } = city.standIns;
const { fines } = city.standIns.registry;

const onHome = async (user) => (await user.call('GET /v1/dashboard')).unpaidFines;
const isKept = async ({ number }) =>
  (await city.db.selectFrom('fines').select('id').where('number', '=', number).execute()).length >
  0;

test('signing in fetches a person’s fines at once, for their first Home', async () => {
  await city.pass(1);
  const user = await signIn(city, {
    vehicles: [{ plate: { emirate: 'dubai', code: 'N', number: '404' }, make: 'Kia Rio' }],
    fines: [{ offence: 'speeding', daysAgo: 5 }],
  });
  await city.pass(0);
  expect(await onHome(user)).toHaveLength(1);
});

test('the registry’s call brings a new fine to its owner’s inbox and Home, once', async () => {
  const owner = await newOwner(city);
  await city.pass(1);
  await fines.issue('redLight', { plate: owner.plate });
  await city.pass(0);
  expect(await owner.news()).toEqual([]);

  for (const _ of ['sent', 'repeated']) {
    await fines.sendWebhook();
    await city.pass(0);
  }
  expect(await onHome(owner)).toMatchObject([{ plate: owner.plate, totalFils: 102_000 }]);
  expect(await owner.list()).toMatchObject([{ status: 'unpaid', blackPoints: 12, feesFils: 2000 }]);
  expect(await owner.news()).toEqual([
    expect.stringMatching(/^You have a fine of AED 1,000.00. With fees it comes to AED 1,020.00/),
  ]);
});

test('a call that is lost, or an outage, only delays the news', async () => {
  const owner = await newOwner(city);
  await city.pass(1);
  await fines.issue('speeding', { plate: owner.plate });
  availability.set('registry', 'down');
  await city.pass(1);
  availability.reset();
  await city.pass(1);
  expect(await owner.news()).toHaveLength(1);
});

test('more changes than one page holds are all read, and strangers’ fines are not kept', async () => {
  const owner = await newOwner(city);
  await city.pass(1);
  const plate = { ...owner.plate, code: 'X' };
  const [strangers] = await Array.fromAsync({ length: 210 }, () =>
    fines.issue('speeding', { plate }),
  );
  await fines.issue('speeding', { plate: owner.plate });
  await city.pass(1);
  expect(await onHome(owner)).toHaveLength(1);
  expect(await isKept(strangers)).toBe(false);
});

test('an old fine shows at a first sign-in, but is no news', async () => {
  const owner = await newOwner(city, {}, { fines: [{ offence: 'speeding', daysAgo: 45 }] });
  await city.pass(1);
  expect(await onHome(owner)).toHaveLength(1);
  expect(await owner.news()).toEqual([]);
});

test('typing a plate reveals nothing of its fines', async () => {
  const owner = await newOwner(city);
  const stranger = await signIn(city);
  await stranger.call('POST /v1/vehicles', { body: { plate: owner.plate } });
  const fine = await owner.fine();
  await city.pass(1);

  expect(await stranger.call('GET /v1/fines')).toEqual({ fines: [], savedAt: null });
  expect(await onHome(stranger)).toEqual([]);
  expect((await stranger.call('GET /v1/notifications')).notifications).toEqual([]);
  const photoFor = (user) => fetchAs(city, user, `/v1/fines/${fine.id}/photo`);
  expect((await photoFor(stranger)).status).toBe(404);
  expect((await (await photoFor(owner)).bytes()).slice(0, 2)).toEqual(Uint8Array.of(0xff, 0xd8));
});

test('several are paid in one charge, each under its own id, and cannot be paid again', async () => {
  const owner = await newOwner(city);
  const owed = [await owner.fine('speeding'), await owner.fine('overstay')];
  const pending = await owner.order(owed.map(fineOrder));
  await expect(owner.order(fineOrder(owed[1]))).rejects.toMatchObject({
    code: 'paymentPending',
    params: { purchaseId: pending.id },
  });

  const purchase = await owner.pay(pending);
  expect(await onHome(owner)).toEqual([]);
  await expect(owner.order(fineOrder(owed[1]))).rejects.toMatchObject({ code: 'fineAlreadyPaid' });
  await city.pass(0);
  expect(await owner.list()).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  expect(fines.payments.get(purchase.id)).toMatchObject({
    number: owed[0].number,
    paidFils: 32_000,
  });
  expect(chargesFor(city, purchase)).toMatchObject([{ amount: { value: 44_000 } }]);
  expect(await isRefundOffered(city, purchase.receiptRef)).toBe(false);
});

test('one fine cannot be twice in a payment, and a declined payment leaves it payable', async () => {
  const owner = await newOwner(city);
  const order = fineOrder(await owner.fine('speeding'));
  await expect(owner.order([order, order])).rejects.toMatchObject({ status: 409 });
  await owner.buy(order, 'decline');
  expect(await owner.buy(order)).toMatchObject({ stage: 'delivered' });
});

test.each([{ status: 'paid' }, { status: 'cancelled' }, { amountFils: 5000 }])(
  'one that becomes %o while the bank’s page is open is refunded alone',
  async (change) => {
    const owner = await newOwner(city);
    const [kept, changed] = [await owner.fine('speeding'), await owner.fine('redLight')];
    const purchase = await owner.order([kept, changed].map(fineOrder));
    await fines.change(changed.number, change);
    await owner.pay(purchase);
    for (const minutes of [0, 24 * 60, 10]) await city.pass(minutes);

    expect(await owner.read(kept)).toMatchObject({ status: 'paid' });
    expect(chargesFor(city, purchase)).toMatchObject([{ refunds: [{ fils: 102_000 }] }]);
    expect(await owner.news()).toContainEqual(
      expect.stringMatching(/^We are returning your payment/),
    );
  },
);

test('a paid fine that its issuer cancels is refunded unasked', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  const purchase = await owner.buy(fineOrder(fine));
  await city.pass(1);
  await fines.change(fine.number, { status: 'cancelled' });
  await city.pass(1);
  expect(await owner.reread(purchase)).toMatchObject({ status: 'refunded' });
  expect(await owner.news()).toContainEqual(
    expect.stringMatching(/^A fine of AED 300.00 was cancelled. What you paid goes back/),
  );
});

test('so is one cancelled after the registry took the payment, and before we heard that it had', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  const purchase = await owner.buy(fineOrder(fine));
  await fines.pay(purchase.id, { number: fine.number, paidFils: 32_000 });
  await fines.change(fine.number, { status: 'cancelled' });
  expect(await owner.read(fine)).toMatchObject({ status: 'cancelled' });
  await city.pass(0);
  expect(await owner.reread(purchase)).toMatchObject({ status: 'refunded' });
});

test('a payment that is returned in the acquirer’s portal on its way is voided', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  const purchase = await owner.buy(fineOrder(fine));
  await returnInPortal(city, purchase);
  await city.pass(1);
  expect(await fines.pay(purchase.id, { number: fine.number, paidFils: 32_000 })).toEqual({
    state: 'refused',
  });
  expect(await owner.read(fine)).toMatchObject({ status: 'unpaid' });
});

test('while the registry is down, saved fines show with their time and cannot be paid', async () => {
  const owner = await newOwner(city);
  const [paid, unpaid] = [await owner.fine('speeding'), await owner.fine('redLight')];
  await owner.buy(fineOrder(paid));
  const savedAt = city.clock.now().toISOString();
  const newcomer = await signIn(city);

  availability.set('registry', 'down');
  await city.pass(30);
  expect(await owner.call('GET /v1/fines')).toMatchObject({
    savedAt,
    fines: [{ status: 'unpaid' }, { status: 'paying' }],
  });
  const refusal = { code: 'registryUnavailable' };
  await expect(owner.order(fineOrder(unpaid))).rejects.toMatchObject(refusal);
  await expect(newcomer.call('GET /v1/fines')).rejects.toMatchObject(refusal);
  expect(await owner.call('GET /v1/privacy/deletion')).toMatchObject({ obstacles: ['fine'] });

  availability.reset();
  await city.pass(5);
  expect(await owner.read(paid)).toMatchObject({ status: 'paid' });
});

test('a slow reply does not bring back a fine that has since been paid', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  const earlier = fines.book.get(fine.number);
  await owner.buy(fineOrder(fine));
  await city.pass(0);
  await saveFines(city.db, [earlier], city.clock.now());
  expect(await onHome(owner)).toEqual([]);
});

test('the registry’s spelling is normalised, and what else it knows is not kept', async () => {
  const owner = await newOwner(city);
  const issuedAt = addMs(city.clock.now(), -DAY_MS);
  const fine = await owner.fine('speeding', {
    plate: { ...owner.plate, code: ' f' },
    zoneId: 'z-214',
    issuedAt: issuedAt.toISOString().replace('.000Z', '+00:00'),
    driverAddress: 'Villa 4',
  });
  expect(fine).toMatchObject({
    plate: owner.plate,
    zoneId: 'Z214',
    issuedAt: issuedAt.toISOString(),
  });
  expect(fine).not.toHaveProperty('driverAddress');
});

test('our copy of a fine goes with the account, and the card is still refunded if it is cancelled', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('speeding');
  const { receiptRef } = await owner.buy(fineOrder(fine));
  await city.pass(1);
  await owner.call('POST /v1/privacy/deletion', { body: { userId: owner.profile.id } });
  await city.pass(1);
  expect(await isKept(fine)).toBe(false);

  await submitForm(`${city.standIns.url}/control/registry/fines/${fine.number}`, {
    event: 'cancelled',
  });
  await city.pass(1);
  await city.pass(1);
  const { call } = await signInAsStaff(city, 'administrator');
  expect(await call('GET /v1/staff/payments', { query: { reference: receiptRef } })).toMatchObject([
    { stage: 'refunded', lines: [{ detail: null, leftFils: 0 }] },
  ]);
  expect(await isKept(fine)).toBe(false);
});

test('the stand-in’s panel lists a sample person’s fines, and settles one elsewhere', async () => {
  const { call } = await signIn(city, 'fined');
  const [{ number }] = (await call('GET /v1/fines')).fines;
  await submitForm(`${city.standIns.url}/control/registry/fines/${number}`, { event: 'paid' });
  await city.pass(1);
  expect(await onHome({ call })).toMatchObject([{ totalFils: 12_000 }]);
  const page = await (await fetch(city.standIns.url)).text();
  expect(page).toContain(`${number}: Speeding, M 55210`);
  expect(page).toContain('<option value="dubai-M-55210">');
});
