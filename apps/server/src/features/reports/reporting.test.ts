import { randomUUID } from 'node:crypto';
import { addMinutes, MAX_REPORTS_A_DAY } from '@city/domain';
import { expect, test } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../../../../test/support/files.ts';
import { cityForFile, raceAtUserLock } from '../../../../../test/support/index.ts';
import { newApplicant } from '../../../../../test/support/permits.ts';
import { newReporter, SHARJAH } from '../../../../../test/support/reports.ts';

const DAY_MINUTES = 24 * 60;
const city = await cityForFile();
const inMinutes = (minutes: number) => addMinutes(city.clock.now(), minutes).toISOString();

test('a report sent twice at once, and again later, has one reference and its photos once', async () => {
  const reporter = await newReporter(city);
  const [id, photoIds] = [
    randomUUID(),
    [await reporter.uploadPhoto(), await reporter.uploadPhoto()],
  ];
  const send = () => reporter.report({ photoIds }, id);
  const [first, second] = await raceAtUserLock(city, reporter.profile.id, [send, send]);
  await reporter.uploadPhoto(photoIds[0]);
  const third = await send();

  expect([first.value, second.value]).toEqual([third, third]);
  expect(third.reference).toMatch(/^RP(-[2-9C-X]{4}){2}$/);
  expect(third.photos.map((photo) => photo.id)).toEqual(photoIds);
  expect(await reporter.list()).toMatchObject([{ id, status: 'received' }]);
});

test('a queued report keeps its time, and can upload again photos that were swept', async () => {
  const reporter = await newReporter(city);
  const queued = { madeAt: inMinutes(0), photoIds: [await reporter.uploadPhoto()] };
  await city.pass(2 * DAY_MINUTES);
  await expect(reporter.report(queued)).rejects.toMatchObject({ code: 'fileMissing' });

  await reporter.uploadPhoto(queued.photoIds[0]);
  expect(await reporter.report(queued)).toMatchObject({
    madeAt: queued.madeAt,
    timeline: [{ at: inMinutes(0) }],
  });
});

test.each([180, -20 * 365 * DAY_MINUTES])(
  'a phone whose clock is off by %i minutes still reports how long ago it saw a violation',
  async (error) => {
    const { report } = await newReporter(city);
    expect(
      await report({
        category: 'redLight',
        madeAt: inMinutes(error),
        seenAt: inMinutes(error - 30),
      }),
    ).toMatchObject({ madeAt: inMinutes(0), seenAt: inMinutes(-30) });
  },
);

test('typed text and plates are stored clean, and only a violation has a plate', async () => {
  const { report } = await newReporter(city);
  const plate = { emirate: 'dubai', code: ' d', number: '١٢٣٤٥' };
  expect(
    await report({ category: 'phoneUse', plate, description: ' White  van\r\n<b>حفرة</b> ' }),
  ).toMatchObject({ plate: { code: 'D', number: '12345' }, description: 'White van\n<b>حفرة</b>' });
  expect(await report({ plate, description: '🚗'.repeat(500) })).toMatchObject({
    plate: null,
    seenAt: null,
  });
});

test('a report that breaks a rule is refused with the cause, and leaves nothing', async () => {
  const [reporter, stranger] = [await newReporter(city), await newReporter(city)];
  for (const [answers, code] of [
    [{ point: SHARJAH }, 'outsideCity'],
    [{ description: 'x'.repeat(501) }, 'descriptionTooLong'],
    [{ category: 'otherIssue', description: ' \n' }, 'descriptionRequired'],
    [{ category: 'redLight', plate: { emirate: 'dubai', code: '7', number: '1' } }, 'invalidPlate'],
    [{ category: 'redLight', seenAt: inMinutes(-8 * DAY_MINUTES) }, 'seenTooLongAgo'],
    [{ photoIds: [(await uploadFile(city, reporter, SAMPLE_PDF)).id] }, 'notAPhoto'],
    [{ photoIds: [await stranger.uploadPhoto()] }, 'fileMissing'],
    [{ photoIds: Array.from({ length: 4 }, () => randomUUID()) }, 'invalidRequest'],
  ])
    await expect(reporter.report(answers)).rejects.toMatchObject({ code });
  expect(await reporter.list()).toEqual([]);
});

test('a stranger can neither read, resend nor reopen a report', async () => {
  const report = await (await newReporter(city)).report();
  const stranger = await newReporter(city);
  for (const attempt of [stranger.read, stranger.reopen, ({ id }) => stranger.report({}, id)])
    await expect(attempt(report)).rejects.toMatchObject({ status: 404 });
});

test('a report and a permit cannot take each other’s id, and with it the files', async () => {
  const [reporter, applicant] = [await newReporter(city), await newApplicant(city)];
  const report = await reporter.report({ photoIds: [await reporter.uploadPhoto()] });
  const draft = await applicant.draft('resident', { documentIds: [] });
  await expect(reporter.report({}, draft.id)).rejects.toMatchObject({ status: 404 });
  await expect(applicant.draft('resident', {}, report.id)).rejects.toMatchObject({ status: 404 });
  expect(await reporter.read(report)).toEqual(report);
});

test('a day has a limit, and the list comes in pages, newest first', async () => {
  const reporter = await newReporter(city);
  const ids = [];
  for (let day = 0; day < 2; day++) {
    for (let count = 0; count < MAX_REPORTS_A_DAY; count++)
      ids.unshift((await reporter.report()).id);
    await expect(reporter.report()).rejects.toMatchObject({ code: 'tooManyReports' });
    await reporter.report({}, ids[0]);
    await city.pass(DAY_MINUTES);
  }
  const first = await reporter.call('GET /v1/reports');
  const second = await reporter.call('GET /v1/reports', { query: { cursor: first.nextCursor } });
  expect([...first.reports, ...second.reports].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});
