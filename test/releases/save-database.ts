import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { readAnswers, runTool } from '../support/copies.ts';
import { regularUser } from '../support/regular.ts';
import { startCity } from '../support/start-city.ts';

const folder = `test/fixtures/releases/${process.env.RELEASE}`;
if (!process.env.RELEASE) throw new Error('Set RELEASE to the version, such as 1.0.0');

const city = await startCity();
try {
  const user = await regularUser(city);
  // Outside her permit's zone.
  await user.buy({ ...user.parking(120, 'Z112'), product: 'meteredParking' });
  const { requests } = await user.call('GET /v1/help/requests');
  const paths = [
    'profile',
    'vehicles',
    'parking/sessions',
    `purchases/${user.payment.id}`,
    'saved-cards',
    'accounts',
    'rewards',
    'history',
    'documents',
    `permits/${user.permit.id}`,
    `reports/${user.report.id}`,
    `files/${user.photo.id}`,
    `files/${user.permit.documents[0].id}`,
    'vehicle-tests',
    `help/requests/${requests[0].id}`,
    `help/records/${user.payment.id}`,
    'notifications',
    'notifications/channels',
    'assistant/messages',
  ].map((path) => `/v1/${path}`);
  const { DATABASE_URL, FILES_DIR, ENCRYPTION_SECRET } = city.settings;
  const expected = {
    savedAt: city.clock.now(),
    encryptionSecret: ENCRYPTION_SECRET,
    refreshToken: user.tokens.refreshToken,
    answers: await readAnswers(city.apiUrl, user.tokens.accessToken, paths),
  };
  const dump = await runTool('pg_dump', '--inserts', '--no-owner', '--no-acl', DATABASE_URL);

  await rm(`${folder}/files`, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await cp(FILES_DIR, `${folder}/files`, { recursive: true });
  await writeFile(`${folder}/expected.json`, `${JSON.stringify(expected)}\n`);
  // Without psql's own commands, and a setting that PostgreSQL 15 lacks, any client can load it.
  await writeFile(
    `${folder}/database.sql`,
    dump.replace(/^(--.*|\\(un)?restrict .*|SET transaction_timeout.*|)\n/gm, ''),
  );
} finally {
  await city.stop();
}
