import { addDays, addMinutes, dubaiDate, dubaiTime, MINUTE_MS, msBetween } from '@city/domain';
import { expect, test } from 'vitest';
import { fineOrder, newDisputeOfficer, newOwner } from '../../../../../test/support/fines.ts';
import {
  cityForFile,
  createApiClient,
  runAdmin,
  signIn,
} from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { auditTrail, signInAsStaff } from '../../../../../test/support/staff.ts';

const city = await cityForFile();
const { availability } = city.standIns;
const { fines } = city.standIns.registry;

const meterKey = (await runAdmin(city, 'create-machine-key', 'Meters', '--tickets'))
  .split('\n')
  .at(-1);
const sendTicket = (plate, from: Date) =>
  createApiClient(city.apiUrl, () => meterKey)('PUT /v1/enforcement/tickets/:id', {
    params: { id: plate.number },
    body: {
      plate,
      zoneId: 'Z214',
      from: from.toISOString(),
      until: addMinutes(from, 60).toISOString(),
    },
  });

/** Issues a fine in Z214, and lets all happen that follows from the registry's call. */
async function fineArrives(plate, offence = 'unpaidParking', particulars = {}) {
  const fine = await fines.issue(offence, { plate, zoneId: 'Z214', ...particulars });
  await fines.sendWebhook();
  await city.pass(0);
  return fine;
}

const statusOf = ({ number }) => fines.book.get(number).status;
const referralsOf = async (fine) => (await newDisputeOfficer(city)).waitingFor(fine);

async function applyForPermit(number: string) {
  const applicant = await newApplicant(city);
  const plate = { emirate: 'dubai', code: 'P', number };
  const { id } = await applicant.call('POST /v1/vehicles', { body: { plate } });
  const permit = await applicant.apply('resident', { vehicleId: id });
  return { plate, permit, grant: async () => (await newOfficer(city)).approve(permit) };
}

test('a fine during a paid session is cancelled, audited with its evidence, and told only afterwards', async () => {
  const owner = await newOwner(city);
  const { deliveredId: sessionId } = await owner.buy(owner.parking(90));
  const until = dubaiTime(addMinutes(city.clock.now(), 90));
  await city.pass(12);
  const inspector = await signInAsStaff(city, 'inspector');
  const { reference } = await inspector.call('POST /v1/staff/plate-checks', {
    body: { plate: owner.plate, zoneId: 'Z214' },
  });
  const fine = await fineArrives(owner.plate, 'unpaidParking', { checkReference: reference });
  await city.pass(10);

  expect(statusOf(fine)).toBe('cancelled');
  expect(await owner.news()).toEqual([
    expect.stringContaining(`We cancelled a fine of AED 150.00. You had paid until ${until}.`),
  ]);
  expect(await auditTrail(city, fine.number)).toMatchObject([
    {
      action: 'wrongFineCancelled',
      details: { en: `Plate check ${reference}, Session ${sessionId}` },
    },
  ]);
  expect(await (await newDisputeOfficer(city)).call('GET /v1/staff/overview')).toMatchObject({
    wrongFinesCancelled: { lastWeek: 1 },
  });
});

test('it is cancelled for an owner with no account, who hears of it on joining, and the payer learns nothing', async () => {
  const plate = { emirate: 'sharjah', code: '2', number: '818' };
  const owner = await city.standIns.people.invent({ vehicles: [{ plate, make: 'Lent' }] });
  const payer = await newOwner(city);
  const borrowed = await payer.call('POST /v1/vehicles', { body: { plate } });
  await payer.buy(payer.parking(60, 'Z214', borrowed.id));

  expect(statusOf(await fineArrives(plate, 'overstay'))).toBe('cancelled');
  expect([await payer.list(), await payer.news()]).toEqual([[], []]);
  const { call } = await signIn(city, owner.key);
  await city.pass(1);
  expect((await call('GET /v1/notifications')).notifications).toMatchObject([
    { text: { en: { title: expect.stringMatching(/^We cancelled/) } } },
  ]);
});

test('one that was paid elsewhere says who returns the money, and one paid here does not', async () => {
  const owner = await newOwner(city);
  const [elsewhere, here] = [await owner.fine(), await owner.fine()];
  await city.standIns.registry.fines.change(elsewhere.number, { status: 'paid' });
  await owner.buy(fineOrder(here));
  for (const { number } of [elsewhere, here]) {
    await city.pass(1);
    await city.standIns.registry.fines.change(number, { status: 'cancelled' });
    await owner.list();
  }

  expect(await owner.read(elsewhere)).toMatchObject({ wasPaidElsewhere: true });
  expect(await owner.read(here)).toMatchObject({ wasPaidElsewhere: false });
  expect((await owner.news()).filter((news) => news.includes('was cancelled'))).toEqual([
    expect.stringContaining('It was paid elsewhere, so ask'),
    expect.stringContaining('cancelled. What you paid goes back to your card.'),
  ]);
});

test('a fine stands for another offence, zone or plate, and from the moment that the session ends', async () => {
  const owner = await newOwner(city);
  await owner.buy(owner.parking(30));
  const standing = [
    await fineArrives(owner.plate, 'accessibleBay'),
    await fineArrives(owner.plate, 'speeding'),
    await fineArrives(owner.plate, 'unpaidParking', { zoneId: 'Z126' }),
    await fineArrives(owner.plate, 'unpaidParking', { zoneId: 'NOWHERE' }),
    await fineArrives({ ...owner.plate, emirate: 'ajman' }),
    await fineArrives({ ...owner.plate, isMotorcycle: true }),
  ];
  await city.pass(30);
  standing.push(await fineArrives(owner.plate, 'overstay'));
  await city.pass(7);
  expect(new Set(standing.map(statusOf))).toEqual(new Set(['unpaid']));
});

test.each([
  ['parking', 2, 'cancelled'],
  ['parking', 2.1, 'unpaid'],
  ['meteredParking', 2, 'cancelled'],
])(
  'a payment for %s begun before the check, and confirmed %s minutes after, leaves it %s',
  async (product, minutes, status) => {
    const owner = await newOwner(city);
    const purchase = await owner.order({ ...owner.parking(), product });
    await city.clock.advance(0.5);
    const fine = await fineArrives(owner.plate);
    expect(statusOf(fine)).toBe('unpaid');
    await city.clock.advance(minutes);
    await owner.pay(purchase);
    await city.pass(1);
    expect(statusOf(fine)).toBe(status);
  },
);

test('a payment begun a second after the check never cancels it, nor does a correction', async () => {
  const [late, corrected] = [await newOwner(city), await newOwner(city)];
  const mistyped = await corrected.call('POST /v1/vehicles', {
    body: { plate: { ...corrected.plate, code: 'G' } },
  });
  const { deliveredId: id } = await corrected.buy(corrected.parking(60, 'Z214', mistyped.id));
  const issued = [await fineArrives(late.plate), await fineArrives(corrected.plate)];
  await city.clock.advance(1 / 60);
  await late.buy(late.parking());
  await corrected.call('POST /v1/parking/sessions/:id/correct', {
    params: { id },
    body: { vehicleId: corrected.vehicle.id },
  });
  for (const minutes of [1, 2, 3]) await city.pass(minutes);
  expect(issued.map(statusOf)).toEqual(['unpaid', 'unpaid']);
});

test('the time of the check counts, and not that of writing the fine', async () => {
  const owner = await newOwner(city);
  const inspector = await signInAsStaff(city, 'inspector');
  const { reference } = await inspector.call('POST /v1/staff/plate-checks', {
    body: { plate: owner.plate, zoneId: 'Z214' },
  });
  await city.clock.advance(1);
  await owner.buy(owner.parking());
  await city.clock.advance(1);
  expect(
    statusOf(await fineArrives(owner.plate, 'unpaidParking', { checkReference: reference })),
  ).toBe('unpaid');
});

test('a payment that was under way, but has been refunded, does not cancel it', async () => {
  const owner = await newOwner(city);
  const purchase = await owner.order(owner.parking());
  const issuedAt = addMinutes(city.clock.now(), 0.5).toISOString();
  await city.clock.advance(1);
  await runAdmin(city, 'refund', (await owner.pay(purchase)).receiptRef);
  expect(statusOf(await fineArrives(owner.plate, 'unpaidParking', { issuedAt }))).toBe('unpaid');
});

test('an attempt to pay during an outage of the bank cancels a fine, but not an earlier one', async () => {
  const owner = await newOwner(city);
  const earlier = await fineArrives(owner.plate);
  await city.clock.advance(0.5);
  availability.set('acquirer', 'down');
  await owner.order(owner.parking());
  const later = await fineArrives(owner.plate);
  await city.pass(3);
  expect([earlier, later].map(statusOf)).toEqual(['unpaid', 'cancelled']);
});

test('a ticket that reaches us in five minutes cancels a fine, and what was paid for that comes back', async () => {
  const owner = await newOwner(city);
  const boughtAt = addMinutes(city.clock.now(), -1);
  const fine = await owner.fine();
  const purchase = await owner.buy(fineOrder(fine));
  await city.pass(5);
  await sendTicket(owner.plate, boughtAt);

  availability.set('registry', 'down');
  await city.pass(1);
  expect(await owner.read(fine)).toMatchObject({ status: 'cancelling' });
  expect(await owner.reread(purchase)).toMatchObject({ stage: 'delivered' });
  expect(await owner.news()).toHaveLength(1);

  availability.reset();
  await city.pass(1);
  expect(await owner.reread(purchase)).toMatchObject({ status: 'refunded' });
  expect(await owner.news()).toContainEqual(
    expect.stringMatching(/You had a ticket until .* What you paid goes back/),
  );
});

test('a later ticket goes to an officer, and rejecting that leaves the driver their own dispute', async () => {
  const owner = await newOwner(city);
  const boughtAt = addMinutes(city.clock.now(), -1);
  const fine = await owner.fine();
  await city.pass(5.1);
  await sendTicket(owner.plate, boughtAt);
  await city.pass(1);

  const officer = await newDisputeOfficer(city);
  expect(await officer.open(fine)).toMatchObject({
    dispute: { ground: 'lateEvidence', isOwn: false },
    evidence: [{ kind: 'ticket', id: `Meters ${owner.plate.number}` }],
  });
  await expect(owner.dispute(fine)).rejects.toMatchObject({ code: 'alreadyDisputed' });
  await officer.close(fine, 'rejected');
  await city.pass(15);
  expect([statusOf(fine), await referralsOf(fine)]).toEqual(['unpaid', []]);
  expect((await owner.dispute(fine)).disputes).toMatchObject([
    { status: 'rejected' },
    { isOwn: true },
  ]);
});

test('a permit cancels a fine, unless it was granted after the check, which an officer decides', async () => {
  const { plate, permit, grant } = await applyForPermit('4410');
  const before = await fineArrives(plate);
  await city.pass(4);
  await grant();
  const after = await fineArrives(plate);
  await city.pass(2);
  expect([before, after].map(statusOf)).toEqual(['unpaid', 'cancelled']);
  expect(await auditTrail(city, before.number)).toMatchObject([
    { action: 'fineReferred', details: { en: `Permit ${permit.id}` } },
  ]);

  await (await newDisputeOfficer(city)).close(before, 'upheld');
  await city.pass(0);
  expect(statusOf(before)).toBe('cancelled');
});

test('a cancellation that the registry refuses goes to an officer, and is not tried again', async () => {
  const owner = await newOwner(city);
  await owner.buy(owner.parking());
  const fine = await owner.fine();
  await fines.inCourt.set(fine.number, true);
  for (const minutes of [0, 1, 3]) await city.pass(minutes);
  expect(await owner.read(fine)).toMatchObject({ status: 'unpaid', cancelReason: null });
  expect(await referralsOf(fine)).toMatchObject([{ category: 'cancellationRefused' }]);
  expect(await owner.news()).toEqual([expect.stringMatching(/^You have a fine/)]);
});

test('a fine that the registry brings back stands, and can be paid', async () => {
  const owner = await newOwner(city);
  await owner.buy(owner.parking());
  const fine = await fineArrives(owner.plate);
  await fines.change(fine.number, { status: 'unpaid' });
  await city.pass(1);
  expect(await owner.buy(fineOrder(await owner.read(fine)))).toMatchObject({ stage: 'delivered' });
});

test('free hours cancel a fine, and one that nothing disproves is forgotten after a week', async () => {
  const plate = { emirate: 'dubai', code: 'W', number: '9' };
  const inZoneC = () => fineArrives(plate, 'unpaidParking', { zoneId: 'Z126' });
  const byDay = await inZoneC();
  const night = `${addDays(dubaiDate(city.clock.now()), 1)}T03:00+04:00`;
  await city.pass(msBetween(city.clock.now(), night) / MINUTE_MS);
  const byNight = await inZoneC();
  expect([byDay, byNight].map(statusOf)).toEqual(['unpaid', 'cancelled']);

  await city.pass(7 * 24 * 60);
  const kept = await city.db.selectFrom('fines').select('number').execute();
  expect(kept).toContainEqual({ number: byNight.number });
  expect(kept).not.toContainEqual({ number: byDay.number });
});
