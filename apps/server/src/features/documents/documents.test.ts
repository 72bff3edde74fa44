import { runAdmin } from '../../../../../test/support/admin.ts';
import { addMinutes, dubaiTime } from '@city/domain';
import { extension } from '../../../../../test/support/drivers.ts';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { fetchAs, readPdf } from '../../../../../test/support/documents.ts';
import { cityForFile, newDriver, signIn } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';
import {
  ALWAYS_OPEN,
  findLocation,
  slotAfter,
  testOrder,
} from '../../../../../test/support/vehicle-tests.ts';

const city = await cityForFile();

const documentsOf = async ({ call }, wanted: string) =>
  (await call('GET /v1/documents')).documents.filter(({ kind }) => kind === wanted);
const receiptText = async (user, { id }) =>
  (await readPdf(city, user, { kind: 'receipt', id })).text;

test('registrations are the registry’s, and a typed plate has none', async () => {
  const plate = { emirate: 'dubai', code: 'Q', number: '808' };
  const owner = await newDriver(city, { vehicles: [{ plate, make: 'Kia Rio' }] });
  const registrations = await documentsOf(owner, 'registration');
  expect(registrations).toMatchObject([{ fileName: 'Vehicle-registration-dubai-Q-808.pdf' }]);
  expect((await readPdf(city, owner, registrations[0])).text).toContain('Dubai Q 808');
  const typed = await fetchAs(city, owner, '/v1/documents/registration/dubai-D-12345/pdf');
  expect(typed.status).toBe(404);
});

test('a name that looks like markup is printed as it is', async () => {
  const name = '#panic("x") *bold* $a$ <b>';
  const user = await signIn(city, { lastName: { en: name, ar: 'حداد' } });
  const { text } = await readPdf(city, user, { kind: 'licence', id: 'current' });
  for (const word of name.split(' ')) expect(text.toLowerCase()).toContain(word);
});

test('a direction override, in a name or from the registry, reverses nothing', async () => {
  const plate = { emirate: 'dubai', code: 'Q', number: '809' };
  const user = await newDriver(city, {
    lastName: { en: '\u202EHaddad', ar: 'حداد' },
    vehicles: [{ plate, make: 'Kia \u202ERio' }],
  });
  const [registration] = await documentsOf(user, 'registration');
  expect((await readPdf(city, user, { kind: 'licence', id: 'current' })).text).toMatch(/Haddad/i);
  expect((await readPdf(city, user, registration)).text).toContain('Kia Rio');
});

test('while the registry is down its last word stands, and is said to be old', async () => {
  const user = await signIn(city);
  const { documents } = await user.call('GET /v1/documents');
  city.standIns.availability.set('registry', 'down');
  await city.pass(20);
  expect(await user.call('GET /v1/documents')).toEqual({ documents, isStale: true });
});

test('an account with no Emirates ID has its receipts and nothing else', async () => {
  const visitor = await newDriver(city, { account: 'visitor', emiratesId: undefined });
  await visitor.park(30);
  expect(await visitor.call('GET /v1/documents')).toMatchObject({
    documents: [{ kind: 'receipt', subject: { en: 'Parking' } }],
    isStale: false,
  });
});

test('a renewal gives the licence a new revision, and a receipt of one page', async () => {
  const user = await signIn(city, 'driver');
  const [before] = await documentsOf(user, 'licence');
  const delivery = { method: 'courier', address: 'Villa 12, Al Wasl Road', mobile: '0501234567' };
  const { id } = await user.buy({ product: 'licenceRenewal', delivery });
  await city.pass(1);
  const [after] = await documentsOf(user, 'licence');
  expect(after.revision).not.toBe(before.revision);
  expect(after.facts.at(-1)).toMatchObject({
    label: { en: 'Expiry date' },
    value: { en: '6 Jan 2040' },
  });
  expect(await readPdf(city, user, { kind: 'receipt', id })).toEqual({
    pageCount: 1,
    text: expect.stringContaining('Delivery fee AED 20.00'),
  });
});

test('a permit is a document from its approval until it is cancelled', async () => {
  const applicant = await newApplicant(city);
  const permit = await applicant.apply('resident');
  expect(await documentsOf(applicant, 'permit')).toEqual([]);

  const officer = await newOfficer(city);
  await officer.take(permit);
  await officer.approve(permit);
  const [document] = await documentsOf(applicant, 'permit');
  expect((await readPdf(city, applicant, document)).text).toContain(permit.reference);

  await applicant.cancel(await applicant.read(permit));
  expect(await documentsOf(applicant, 'permit')).toEqual([]);
});

test('a booked test has a pass of one page', async () => {
  const driver = await newDriver(city);
  await driver.buy(testOrder(driver, await findLocation(city, ALWAYS_OPEN), slotAfter(city, 48)));
  const [pass] = await documentsOf(driver, 'testPass');
  expect(await readPdf(city, driver, pass)).toEqual({
    pageCount: 1,
    text: expect.stringContaining(ALWAYS_OPEN),
  });
});

test('a receipt draws المبلغ joined and from the right, and then 120.50 from the left', async () => {
  const { call } = await signInAsStaff(city, 'administrator');
  await call('PATCH /v1/staff/fees', { body: { vehicleTestFeeFils: 12_050 } });
  const driver = await newDriver(city);
  const centre = await findLocation(city, ALWAYS_OPEN);
  const { id } = await driver.buy(testOrder(driver, centre, slotAfter(city, 72)));
  const response = await fetchAs(city, driver, `/v1/documents/receipt/${id}/pdf`);
  const loading = getDocument({ data: await response.bytes(), verbosity: 0 });
  const page = await (await loading.promise).getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  await loading.destroy();

  // Each run's glyphs come as they are drawn, from left to right.
  const runs = argsArray.filter((_, index) => fnArray[index] === OPS.showText).map(([run]) => run);
  const drawn = runs.map((run) => run.map(({ unicode }) => unicode).join(''));
  const label = drawn.indexOf('المبلغ'.split('').reverse().join(''));
  expect(drawn[label + 1]).toBe('120.50');
  // Unjoined, its two lams would share a glyph.
  expect(new Set(runs[label].map(({ fontChar }) => fontChar)).size).toBe(6);
});

test('a tax invoice keeps its rate when the rate changes', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(90));
  const issued = await readPdf(city, driver, { kind: 'receipt', id: purchase.id });
  expect(issued.pageCount).toBe(1);
  for (const part of ['Tax Invoice', purchase.receiptRef, 'AED 6.00', '5% AED 0.29', 'TRN 1000'])
    expect(issued.text).toContain(part);

  const { call } = await signInAsStaff(city, 'administrator');
  await call('PATCH /v1/staff/fees', { body: { parkingVatPercent: 0 } });
  expect(await receiptText(driver, purchase)).toBe(issued.text);
  const next = await newDriver(city);
  expect(await receiptText(next, await next.buy(next.parking(90)))).not.toMatch(/Tax Invoice|VAT/);
});

test('unpaid orders are not called receipts, and a refunded receipt says so', async () => {
  const applicant = await newApplicant(city);
  const pending = await applicant.order(applicant.parking(30));
  expect(await receiptText(applicant, pending)).toMatch(/Pending, not confirmed.*not a receipt/);
  await applicant.pay(pending, 'decline');
  expect(await receiptText(applicant, pending)).toMatch(/Failed, not charged.*not a receipt/);

  await applicant.cancel(await applicant.apply('resident'));
  await city.pass(10);
  const receipts = await documentsOf(applicant, 'receipt');
  expect(receipts).toMatchObject([{ standing: { name: { en: 'Refunded' } } }]);
  expect(await readPdf(city, applicant, receipts[0])).toEqual({
    pageCount: 1,
    text: expect.stringMatching(/Refunded.*Returned .* AED 300.00 · C-\d+/),
  });
});

test('another user’s receipt, and a mistyped one, are not found', async () => {
  const [driver, stranger] = [await newDriver(city), await signIn(city)];
  const purchase = await driver.buy(driver.parking(30));
  for (const path of [purchase.id, `${purchase.id}/pdf`, 'nonsense/pdf'])
    expect((await fetchAs(city, stranger, `/v1/documents/receipt/${path}`)).status).toBe(404);
});

test('a parking receipt gives its own times, and after a correction what was covered too', async () => {
  const driver = await newDriver(city);
  const plate = { emirate: 'dubai', code: 'K', number: '77' };
  const { id: vehicleId } = await driver.call('POST /v1/vehicles', { body: { plate } });
  const session = await driver.park(60);
  const params = { kind: 'receipt', id: (await driver.buy(extension(session, 30))).id };
  const before = await driver.call('GET /v1/documents/:kind/:id', { params });
  await driver.call('POST /v1/parking/sessions/:id/correct', {
    params: session,
    body: { vehicleId },
  });

  const { wording, revision } = await driver.call('GET /v1/documents/:kind/:id', { params });
  expect(revision).not.toBe(before.revision);
  expect(wording.en.facts).toEqual(
    expect.arrayContaining([
      ...before.wording.en.facts,
      { label: 'Vehicle, as corrected', value: 'Dubai K 77', plate },
    ]),
  );
  const times = `${dubaiTime(session.endsAt)} – ${dubaiTime(addMinutes(session.endsAt, 30))}`;
  expect(await readPdf(city, driver, params)).toEqual({
    pageCount: 1,
    text: expect.stringMatching(`Dubai D 12345.*${times}.*Dubai K 77`),
  });
});

test('when an extension is refunded, the next one’s receipt moves up with the session', async () => {
  const driver = await newDriver(city);
  const session = await driver.park(60);
  const [first, second] = [
    await driver.buy(extension(session, 60)),
    await driver.buy(extension(session, 30)),
  ];
  await runAdmin(city, 'refund', first.receiptRef);
  const { text } = await readPdf(city, driver, { kind: 'receipt', id: second.id });
  expect(text).toContain(
    `${dubaiTime(session.endsAt)} – ${dubaiTime((await driver.session(session.id)).endsAt)}`,
  );
});
