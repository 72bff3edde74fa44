import Papa from 'papaparse';
import { expect, test } from 'vitest';
import {
  chargesFor,
  cityForFile,
  linkToll,
  newDriver,
  runAdmin,
} from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';

const DAY = 24 * 60;
const city = await cityForFile();
await city.pass(0);

const statementOf = async (month: string) =>
  (await signInAsStaff(city, 'finance')).call('GET /v1/staff/statements/:month', {
    params: { month },
  });
const overviewFor = async (employee: string) =>
  (await signInAsStaff(city, employee)).call('GET /v1/staff/overview');

async function exported(path: string) {
  const { headers } = await signInAsStaff(city, 'finance');
  const response = await fetch(`${city.apiUrl}/v1/staff/statements/${path}`, { headers });
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

test('a month adds up every way, and neither a later refund nor a deleted account changes it', async () => {
  const driver = await newDriver(city);
  await driver.buy(driver.parking(30), 'decline');
  const { receiptRef } = await driver.buy([driver.parking(90), await linkToll(driver)]);
  const refund = (amount) => runAdmin(city, 'refund', receiptRef, '--line=1', '--amount', amount);
  await refund('3.50');
  await city.pass(DAY);
  const running = await statementOf('2030-01');
  await city.pass(25 * DAY);

  const january = await statementOf('2030-01');
  const parking = { grossFils: 600, refundsFils: 350, netFils: 250, vatFils: 12 };
  expect(january).toMatchObject({
    isClosed: true,
    total: { grossFils: 5600, refundsFils: 350, netFils: 5250, vatFils: 12 },
    byService: [
      { kind: 'toll', netFils: 5000 },
      { kind: 'parking', ...parking },
    ],
    byZone: [
      { zoneId: null, netFils: 5000 },
      { zoneId: 'Z214', ...parking },
    ],
    byDay: [
      { day: '2030-01-07', netFils: 5600, bankFils: 5600 },
      { day: '2030-01-08', netFils: -350, bankFils: -350 },
    ],
    reconciled: { days: 2, bankFils: 5250, netFils: 5250 },
    vatReturn: { amountFils: 238, vatFils: 12 },
  });
  expect(running).toMatchObject({ isClosed: false, total: january.total, byZone: january.byZone });
  expect(await runAdmin(city, 'statement', '2030-01')).toMatch(/Total +56.00 +3.50 +52.50 +0.12/);
  await expect(runAdmin(city, 'statement', 'January')).rejects.toThrow('YYYY-MM');
  expect(await exported('2030-01/invoices')).toMatchObject([
    { Invoice: receiptRef },
    { Invoice: receiptRef },
  ]);
  expect(await exported('2030-01/credit-notes')).toMatchObject([
    { Invoice: receiptRef, 'Amount (AED)': '3.50', 'VAT included (AED)': '0.17' },
  ]);

  await refund('1');
  await city.pass(1);
  await driver.call('POST /v1/privacy/deletion', { body: { userId: driver.profile.id } });
  expect(await statementOf('2030-01')).toEqual(january);
  expect((await statementOf('2030-02')).total).toEqual({
    grossFils: 0,
    refundsFils: 100,
    netFils: -100,
    vatFils: -5,
  });
});

test('the bank’s total shows what it took beyond the invoices', async () => {
  const driver = await newDriver(city);
  const [charge] = chargesFor(city, await driver.buy(driver.parking(60)));
  await city.standIns.acquirer.orders.save({
    ...charge,
    amount: { currencyCode: 'AED', value: 500 },
  });
  await city.pass(DAY);
  expect((await statementOf('2030-02')).reconciled).toMatchObject({ netFils: 300, bankFils: 400 });
});

test('the overview gives each role its own share of how things stand', async () => {
  const applicant = await newApplicant(city);
  await applicant.park(60);
  city.standIns.availability.set('permit-office', 'down');
  await (await newOfficer(city)).approve(await applicant.apply('resident'));
  await (await newApplicant(city)).apply('resident');
  const now = city.clock.now().toISOString();
  await city.pass(0);

  const overview = await overviewFor('supervisor');
  expect(overview).toMatchObject({
    takings: { today: { grossFils: 60_400 }, days: { length: 28 } },
    parkedNow: { sessions: 1, busiestZones: [{ id: 'Z214' }] },
    queues: [
      { kind: 'permit', waiting: 1, oldestAt: now },
      { kind: 'dispute', waiting: 0 },
      { kind: 'report', waiting: 0 },
      { kind: 'request', waiting: 0 },
    ],
  });
  expect(overview.outsideServices.filter(({ failingSince }) => failingSince)).toMatchObject([
    { service: 'permitOffice', failingSince: now, waiting: 2 },
  ]);
  expect(Object.keys(await overviewFor('inspector'))).toEqual(['parkedNow']);
  expect(await overviewFor('officer')).not.toHaveProperty('takings');
});
