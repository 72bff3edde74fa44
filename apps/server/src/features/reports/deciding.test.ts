import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPicture, uploadFile } from '../../../../../test/support/files.ts';
import { cityForFile, raceAtUserLock } from '../../../../../test/support/index.ts';
import { registerPhone } from '../../../../../test/support/phones.ts';
import {
  KARAMA,
  metresNorth,
  newReporter,
  newReportOfficer,
} from '../../../../../test/support/reports.ts';
import { auditTrail } from '../../../../../test/support/staff.ts';

const city = await cityForFile();
const officer = await newReportOfficer(city);
const colleague = await newReportOfficer(city, 'second-officer');

async function newReport(answers = {}) {
  const reporter = await newReporter(city);
  return { ...(await reporter.report(answers)), reporter };
}
const statusOf = async (report) => (await report.reporter.read(report)).status;

test('each change tells the reporter, and "not fixed" reopens a report once', async () => {
  const reporter = await newReporter(city);
  const pushes = await registerPhone(city, reporter);
  const report = await reporter.report();
  const refused = { code: 'reportNotReopenable' };
  await expect(reporter.reopen(report)).rejects.toMatchObject(refused);
  await colleague.take(report);
  await officer.take(report);
  await expect(officer.close(report, { note: ' ' })).rejects.toMatchObject({
    code: 'reasonRequired',
  });
  await officer.close(report);
  await reporter.reopen(report);
  expect((await officer.open(report)).case).toMatchObject({
    status: 'received',
    closedAt: null,
    assignee: null,
  });
  await officer.close(report, { note: 'Resurfaced' });
  await expect(reporter.reopen(report)).rejects.toMatchObject(refused);

  await city.pass(1);
  expect(
    pushes()
      .map(({ title }) => title)
      .sort((a, b) => a.localeCompare(b)),
  ).toEqual([
    'Report received',
    'Report reopened',
    'Report resolved',
    'Report resolved',
    'We are working on your report',
  ]);
  expect(pushes().map(({ body }) => body)).toContain(`Pothole, ${report.reference}: Resurfaced`);
  expect(await reporter.list()).toMatchObject([{ lastNote: { en: 'Resurfaced' } }]);
});

test('a rejected report cannot be reopened', async () => {
  const report = await newReport();
  await officer.close(report, { status: 'rejected' });
  await expect(report.reporter.reopen(report)).rejects.toMatchObject({ status: 409 });
});

test('the officer sees a HEIC named a.jpg, and a turned photo upright', async () => {
  const reporter = await newReporter(city);
  const heic = await uploadFile(city, reporter, await readFile('test/fixtures/red.heic'), {
    name: 'a.jpg',
  });
  const sideways = await drawPicture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const turned = await uploadFile(city, reporter, sideways);
  const { id, reference } = await reporter.report({ photoIds: [heic.id, turned.id] });
  const see = async (photo) =>
    sharp(await (await officer.download(`${id}/photos/${photo.id}`)).bytes()).metadata();

  expect(await see(heic)).toMatchObject({ format: 'jpeg' });
  expect(await see(turned)).toMatchObject({ width: 300, height: 400 });
  expect((await officer.download(`${id}/photos/${await reporter.uploadPhoto()}`)).status).toBe(404);
  expect((await auditTrail(city, reference)).map(({ action }) => action)).toEqual([
    'documentOpened',
    'documentOpened',
  ]);
});

test('one decision closes the chosen reports of a category within 100 m, or none', async () => {
  const at = (metres, category = 'signal') =>
    newReport({ category, point: metresNorth(KARAMA, metres) });
  const [report, edge, near, far] = [await at(0), await at(99), await at(-20), await at(101)];
  const [closed, otherKind] = [await at(5), await at(5, 'sign')];
  await officer.close(closed);
  const { nearby } = await officer.open(report);
  expect(nearby.map(({ id }) => id)).toEqual([near.id, edge.id]);

  await colleague.take(edge);
  for (const chosen of [nearby, [{ ...far, version: 1 }], [{ ...otherKind, version: 1 }]])
    await expect(officer.close(report, { nearby: chosen })).rejects.toMatchObject({
      code: 'caseChanged',
    });
  expect([await statusOf(report), await statusOf(near)]).toEqual(['received', 'received']);

  await officer.close(report, { nearby: (await officer.open(report)).nearby });
  expect(await Promise.all([report, near, edge, far].map(statusOf))).toEqual([
    'resolved',
    'resolved',
    'resolved',
    'received',
  ]);
  expect(await auditTrail(city, near.reference)).toMatchObject([{ action: 'reportResolved' }]);
});

test('of two officers who close one pair from opposite ends, the second gets a conflict', async () => {
  const pair = [
    await newReport({ category: 'flooding' }),
    await newReport({ category: 'flooding' }),
  ];
  const [a, b] = pair.map((report) => ({ ...report, version: 1 }));
  const outcomes = await raceAtUserLock(city, a.reporter.profile.id, [
    () => officer.close(a, { nearby: [b] }),
    () => colleague.close(b, { nearby: [a] }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['caseChanged']);
});

test('the map shows the open reports of the filtered queue, and follows it', async () => {
  const [open, closed] = [
    await newReport({ category: 'lighting' }),
    await newReport({ category: 'lighting' }),
  ];
  await officer.close(closed);
  const query = { view: 'all', category: 'lighting' };
  const map = () => officer.call('GET /v1/staff/reports/map', { query });
  const pinOf = ({ id }) => ({ id, category: 'lighting', point: KARAMA });
  expect([await map(), await map()]).toEqual([[pinOf(open)], [pinOf(open)]]);

  const next = await newReport({ category: 'lighting' });
  await officer.close(open);
  expect(await map()).toEqual([pinOf(next)]);
  await officer.close(next);
  expect(await map()).toEqual([]);
});

test('the export follows the filter, keeps users’ text as text, and is audited', async () => {
  const typed = ['=HYPERLINK("a")\nsecond line', '@A1', 'رصيف "مكسور", هنا'];
  for (const description of typed) await newReport({ category: 'footpath', description });
  const response = await officer.download('export?view=waiting&category=footpath&locale=en');
  const { data } = Papa.parse(await response.text(), { header: true, skipEmptyLines: true });

  expect(data.map((row) => row.Description)).toEqual([`'${typed[0]}`, `'${typed[1]}`, typed[2]]);
  expect(data[0]).toMatchObject({ Category: 'Footpath', Status: 'Received', Latitude: '25.245' });
  expect(await auditTrail(city, 'reports.csv')).toMatchObject([{ action: 'reportsExported' }]);
});

test('"not fixed" closes 14 days after the resolution', async () => {
  const [early, late] = [await newReport(), await newReport()];
  await officer.close(early);
  await officer.close(late);
  await city.clock.advance(14 * 24 * 60 - 1);
  expect((await early.reporter.reopen(early)).status).toBe('received');
  await city.clock.advance(1);
  await expect(late.reporter.reopen(late)).rejects.toMatchObject({ code: 'reportNotReopenable' });
});
