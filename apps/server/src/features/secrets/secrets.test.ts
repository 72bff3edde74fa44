import { cp, mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withClient } from '../../../../../dev/database.ts';
import { readAnswers, readTables, serveCopy } from '../../../../../test/support/copies.ts';
import { throwawayDatabase } from '../../../../../test/support/databases.ts';
import { cityForFile, createApiClient } from '../../../../../test/support/index.ts';
import { createEncryption } from '../../platform/encryption.ts';
import { runAdminCommand } from '../../run-admin-command.ts';

const RELEASE = 'test/fixtures/releases/1.0.0';
const NEW_SECRET = 'n'.repeat(32);
const { savedAt, encryptionSecret, refreshToken, answers } = JSON.parse(
  await readFile(`${RELEASE}/expected.json`, 'utf8'),
);

const city = await cityForFile();
const clock = { now: () => new Date(savedAt) };

async function copyRelease() {
  const [database, folder] = [
    await throwawayDatabase(),
    await mkdtempDisposable(join(tmpdir(), 'city-')),
  ];
  onTestFinished(database.drop);
  onTestFinished(() => folder.remove());
  const dump = await readFile(`${RELEASE}/database.sql`, 'utf8');
  await withClient(database.url, (client) => client.query(dump));
  const FILES_DIR = join(folder.path, 'files');
  await cp(`${RELEASE}/files`, FILES_DIR, { recursive: true });
  return {
    url: database.url,
    FILES_DIR,
    serve: (ENCRYPTION_SECRET: string) =>
      serveCopy({ ...city, clock }, { DATABASE_URL: database.url, FILES_DIR, ENCRYPTION_SECRET }),
    rotate: (changes = {}, print = () => {}) =>
      runAdminCommand(database.url, clock, ['rotate-secret'], {
        environment: {
          FILES_DIR,
          ENCRYPTION_SECRET: encryptionSecret,
          NEW_ENCRYPTION_SECRET: NEW_SECRET,
          ...changes,
        },
        print,
      }),
  };
}

test('a wrong secret stops the start, and a rotation refuses a running server or the wrong folder', async () => {
  const { serve, rotate, FILES_DIR } = await copyRelease();
  await expect(serve(NEW_SECRET)).rejects.toThrow('ENCRYPTION_SECRET is not');
  await vi.waitFor(
    () => expect(rotate({ FILES_DIR: `${FILES_DIR}-typo` })).rejects.toThrow('not in this store'),
    15_000,
  );

  await using _server = await serve(encryptionSecret);
  await expect(serve(NEW_SECRET)).rejects.toThrow('ENCRYPTION_SECRET is not');
  await expect(rotate()).rejects.toThrow('Stop every API');
});

test('a rotation that was cut off resumes, and all that 1.0.0 stored then opens under the new secret', async () => {
  const { serve, rotate, url } = await copyRelease();
  const cutOff = (line: string) => {
    if (line.startsWith('files')) throw new Error('Cut off');
  };
  await expect(rotate({}, cutOff)).rejects.toThrow('Cut off');
  await withClient(url, (client) =>
    client.query(`update encryption_secret set progress = progress - 'files'`),
  );
  await expect(serve(encryptionSecret)).rejects.toThrow('half rotated');
  await expect(rotate({ NEW_ENCRYPTION_SECRET: 'x'.repeat(32) })).rejects.toThrow('Finish the');

  const print = vi.fn();
  await rotate({}, print);
  expect(print.mock.calls.join('\n')).toMatch(/^users: done\nfiles: [\d.]+%\nfiles: done\n/);
  await expect(serve(encryptionSecret)).rejects.toThrow('ENCRYPTION_SECRET is not');

  await using server = await serve(NEW_SECRET);
  const { accessToken } = await createApiClient(server.apiUrl)('POST /v1/auth/refresh', {
    body: { refreshToken },
  });
  const paths = Object.keys(answers).filter((path) => /^\/v1\/(profile|files)/.test(path));
  expect(paths.length).toBeGreaterThan(1);
  const read = await readAnswers(server.apiUrl, accessToken, paths);
  for (const path of paths) expect([read[path]]).toMatchObject([answers[path]]);

  const encryption = createEncryption(NEW_SECRET);
  const [{ encrypted_card, user_id, fingerprint }] = (await readTables(url)).saved_cards;
  const card = JSON.parse(encryption.decrypt(Buffer.from(encrypted_card.slice(2), 'hex'), user_id));
  expect(fingerprint).toBe(encryption.fingerprint(user_id + card.cardToken));
});
