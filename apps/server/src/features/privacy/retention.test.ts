import { randomUUID } from 'node:crypto';
import { glob } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { cityForFile } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import { newReporter, newReportOfficer } from '../../../../../test/support/reports.ts';

const city = await cityForFile({
  settings: {
    CHAT_RETENTION_DAYS: '2',
    PLATE_CHECK_RETENTION_DAYS: '5',
    CASE_FILE_RETENTION_DAYS: '20',
  },
});
const passDays = (days: number) => city.pass(days * 24 * 60);

test('chat and plate checks each go after their own period', async () => {
  const { call, vehicle } = await newApplicant(city);
  const say = (text: string) =>
    call('POST /v1/assistant/messages', { body: { id: randomUUID(), text, locale: 'en' } });
  const checks = () => city.db.selectFrom('plate_checks').select('id').execute();
  const check = {
    checker_id: randomUUID(),
    plate: vehicle.plate,
    zone_id: 'Z214',
    checked_at: city.clock.now(),
    covers: '[]',
  };
  await city.db
    .insertInto('plate_checks')
    .values(Array.from({ length: 501 }, () => check))
    .execute();
  await say('earlier');
  await passDays(2);
  await say('later');

  await passDays(1);
  expect(await call('GET /v1/assistant/messages')).toMatchObject([{ text: 'later' }, {}]);
  expect(await checks()).toHaveLength(501);
  await passDays(3);
  expect(await checks()).toEqual([]);
});

test('a closed case loses its files, unless its permit runs or another record uses them', async () => {
  const [reporter, holder, applicant] = [
    await newReporter(city),
    await newApplicant(city),
    await newApplicant(city),
  ];
  const closed = await reporter.report({ photoIds: [await reporter.uploadPhoto()] });
  const open = await reporter.report({ photoIds: [await reporter.uploadPhoto()] });
  await (await newReportOfficer(city)).close(closed);
  const [running, rejected] = [await holder.apply('resident'), await applicant.apply('resident')];
  const officer = await newOfficer(city);
  await officer.approve(running);
  await officer.reject(rejected);
  const secondTry = await applicant.copy(rejected);

  await passDays(19);
  expect((await reporter.read(closed)).photos).toHaveLength(1);
  await passDays(2);
  expect(await reporter.read(closed)).toMatchObject({ status: 'resolved', photos: [] });
  expect((await applicant.read(rejected)).documents).toEqual([]);
  expect((await reporter.read(open)).photos).toHaveLength(1);
  expect((await holder.read(running)).documents).toHaveLength(1);
  expect((await applicant.read(secondTry)).documents).toHaveLength(1);
  expect(await Array.fromAsync(glob(`${city.settings.FILES_DIR}/*/*`))).toHaveLength(3);
});
