import { localise } from '@city/domain';
import { expect, test } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../../../../../test/support/files.ts';
import { fineOrder, newDisputeOfficer, newOwner } from '../../../../../../test/support/fines.ts';
import { cityForFile, raceAtUserLock } from '../../../../../../test/support/index.ts';
import { auditTrail, signInAsStaff } from '../../../../../../test/support/staff.ts';

const city = await cityForFile();
const { fines } = city.standIns.registry;

test('the officer sees the fine, the check, the files and the driver’s own nearby sessions', async () => {
  const [owner, neighbour] = [await newOwner(city), await newOwner(city)];
  await owner.buy(owner.parking(30));
  await city.pass(151);
  const mistyped = await owner.call('POST /v1/vehicles', {
    body: { plate: { ...owner.plate, code: 'E' } },
  });
  await owner.buy(owner.parking(60, 'Z126'));
  await city.pass(1);
  await owner.buy(owner.parking(60, 'Z214', mistyped.id));
  await neighbour.buy(neighbour.parking());
  const inspector = await signInAsStaff(city, 'inspector');
  const check = await inspector.call('POST /v1/staff/plate-checks', {
    body: { plate: owner.plate, zoneId: 'Z214' },
  });
  const fine = await owner.fine('unpaidParking', { checkReference: check.reference });
  const file = await uploadFile(city, owner, SAMPLE_PDF);

  const sessions = await owner.call('GET /v1/fines/:id/sessions', { params: fine });
  expect(sessions).toMatchObject([
    { zoneId: 'Z126', plate: owner.plate },
    { zoneId: 'Z214', plate: mistyped.plate },
  ]);
  await owner.dispute(fine, {
    explanation: ` My ID is ${owner.profile.nationalId}`,
    fileIds: [file.id],
  });

  const officer = await newDisputeOfficer(city);
  const opened = await officer.open(fine);
  expect(opened).toMatchObject({
    fine: { number: fine.number },
    check: { isCovered: false, checkedAt: check.checkedAt },
    dispute: { sessions, files: [file], explanation: 'My ID is 784••••••••••••' },
  });
  for (const exhibit of ['photo', `files/${file.id}`]) {
    const url = `${city.apiUrl}/v1/staff/disputes/${opened.case.id}/${exhibit}`;
    expect((await fetch(url, { headers: officer.headers })).status).toBe(200);
  }
  expect((await auditTrail(city, opened.case.reference)).map(({ action }) => action)).toEqual([
    'caseOpened',
    'documentOpened',
    'documentOpened',
  ]);
});

test('upholding a paid fine cancels it, refunds it and says why', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine('accessibleBay');
  const purchase = await owner.buy(fineOrder(fine));
  await city.pass(1);
  await owner.dispute(fine);
  expect(await owner.call('GET /v1/privacy/deletion')).toMatchObject({ obstacles: ['fine'] });

  await (await newDisputeOfficer(city)).close(fine, 'upheld', 'The bay was not marked.');
  await city.pass(0);
  expect(fines.book.get(fine.number).status).toBe('cancelled');
  expect(await owner.reread(purchase)).toMatchObject({ status: 'refunded' });
  expect(await owner.read(fine)).toMatchObject({
    status: 'cancelled',
    disputes: [{ status: 'upheld' }],
  });
  expect(await owner.news()).toContainEqual(
    expect.stringMatching(
      /^We cancelled a fine of AED 1,000.00. The bay was not marked. What you paid/,
    ),
  );
});

test('a rejection says why, and the fine can then be paid but not disputed again', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine();
  await owner.dispute(fine);
  await (await newDisputeOfficer(city)).close(fine, 'rejected', 'We found no payment.');
  expect((await owner.news()).at(-1)).toMatch(
    /^Your fine of AED 150.00 stands. We found no payment./,
  );
  await expect(owner.dispute(fine, { ground: 'notThere' })).rejects.toMatchObject({
    code: 'alreadyDisputed',
  });
  expect(await owner.buy(fineOrder(fine))).toMatchObject({ stage: 'delivered' });
});

test('sent twice at once, a dispute is filed once', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine();
  const send = () => owner.dispute(fine);
  const outcomes = await raceAtUserLock(city, owner.profile.id, [send, send]);
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  expect((await owner.read(fine)).disputes).toHaveLength(1);
});

test.each([
  ['notOursToJudge', 'speeding', {}, {}],
  ['fineCancelled', 'overstay', { status: 'cancelled' }, {}],
  ['explanationRequired', 'overstay', {}, { ground: 'other', explanation: ' \n' }],
  ['descriptionTooLong', 'overstay', {}, { explanation: 'x'.repeat(501) }],
  [
    'invalidRequest',
    'overstay',
    {},
    { fileIds: Array.from({ length: 4 }, () => crypto.randomUUID()) },
  ],
  ['fileMissing', 'overstay', {}, { fileIds: [crypto.randomUUID()] }],
])('nothing is filed when %s', async (code, offence, particulars, answers) => {
  const owner = await newOwner(city);
  const fine = await owner.fine(offence, particulars);
  await expect(owner.dispute(fine, answers)).rejects.toMatchObject({ code });
  expect((await owner.read(fine)).disputes).toEqual([]);
});

test('a fine that is cancelled meanwhile leaves the queue, and a decision prepared before is refused', async () => {
  const owner = await newOwner(city);
  const fine = await owner.fine();
  await owner.dispute(fine);
  const officer = await newDisputeOfficer(city);
  const { id, version } = (await officer.open(fine)).case;

  await fines.change(fine.number, { status: 'cancelled' });
  await city.pass(1);
  const body = { version, status: 'rejected', note: localise(() => 'No.') };
  await expect(
    officer.call('POST /v1/staff/disputes/:id/close', { params: { id }, body }),
  ).rejects.toMatchObject({ code: 'caseChanged' });
  expect(await owner.read(fine)).toMatchObject({ disputes: [{ status: 'overtaken' }] });
});
