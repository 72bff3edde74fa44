import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test, vi } from 'vitest';
import { SAMPLE_PDF, uploadFile } from '../../../../test/support/files.ts';
import { cityForFile, newDriver, signIn } from '../../../../test/support/index.ts';
import { connectServices } from '../integrations/index.ts';

const neverAnswer = vi.fn();
const bucket = createServer(neverAnswer).listen(0, '127.0.0.1');
await once(bucket, 'listening');
afterAll(() => void bucket.close());

const city = await cityForFile({
  settings: {
    S3_BUCKET_URL: `http://127.0.0.1:${bucket.address().port}/bucket`,
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'key',
  },
});

test('no outside service can be called inside a transaction', async () => {
  const services = connectServices({ ...city.settings, S3_BUCKET_URL: undefined });
  const calls = [
    () => services.fileStore.get('id'),
    () => services.notifier.readPushReceipts([]),
    () => services.notifier.sendMail({ to: 'a@mail.example', title: '', body: '' }),
    () => services.staffProvider.authorizeUrl({ state: '', codeVerifier: '' }, '', 'en'),
  ];
  for (const call of calls)
    await expect(city.db.transaction().execute(call)).rejects.toThrow(
      'inside a database transaction',
    );
});

test('while the bucket hangs on ten people’s uploads, only those fail', async () => {
  const people = await Array.fromAsync({ length: 10 }, () => signIn(city));
  const uploads = Promise.allSettled(people.map((user) => uploadFile(city, user, SAMPLE_PDF)));
  await vi.waitUntil(() => neverAnswer.mock.calls.length === 10, 15_000);

  expect(await (await newDriver(city)).park(30)).toMatchObject({ status: 'active' });
  bucket.closeAllConnections();
  expect((await uploads).map(({ reason }) => reason.status)).toEqual(Array(10).fill(503));
});

test('a service that is only slow is waited for', async () => {
  const user = await signIn(city);
  city.standIns.availability.set('mail', 'slow');
  await user.call('POST /v1/notifications/email', { body: { address: 'slow@mail.example' } });
  expect(city.standIns.mail.messages()).toMatchObject([{ to: 'slow@mail.example' }]);
});
