import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withClient } from '../dev/database.ts';
import { serverEnvironment } from '../dev/server/environment.ts';
import { createMovableClock } from '../dev/stand-ins/movable-clock.ts';
import { createMemoryStore } from '../dev/stand-ins/store.ts';
import { startStandIns } from '../dev/stand-ins/start.ts';
import { throwawayDatabase } from '../test/support/databases.ts';
import { freePort } from '../test/support/free-port.ts';
import { newDriver, writeTemporaryFile, zoneFeature, zoneFile } from '../test/support/index.ts';
import { bundleServer } from './bundle-server.ts';
import { finishRelease } from './release.ts';

const run = promisify(execFile);
const SCRIPT = '_expo/static/js/entry-0123.js';

/** The real server, with one small file in place of the web app, whose export takes minutes. */
async function installRelease(folder: string) {
  await bundleServer(join(folder, 'server'));
  await mkdir(dirname(join(folder, 'web', SCRIPT)), { recursive: true });
  await writeFile(join(folder, 'web', SCRIPT), 'start();');
  await writeFile(join(folder, 'web/index.html'), '<title>City Transport</title>');
  await finishRelease(folder);
  await run('npm', ['ci', '--omit=dev', '--prefer-offline', '--no-audit'], { cwd: folder });
}

test(
  'the release runs outside the checkout, takes a payment, and drains on SIGTERM',
  { timeout: 300_000 },
  async () => {
    const zones = await writeTemporaryFile(zoneFile(zoneFeature()));
    const cwd = dirname(zones);
    await installRelease(cwd);

    const { url, drop } = await throwawayDatabase();
    const apiUrl = `http://127.0.0.1:${await freePort()}`;
    const store = createMemoryStore();
    const place = {
      apiUrl,
      consoleUrl: 'http://console.example',
      listenHost: '127.0.0.1',
      clock: createMovableClock(store),
    };
    const standIns = await startStandIns({ ...place, store, hostname: '127.0.0.1', port: 0 });
    onTestFinished(() => standIns.stop().then(drop));
    const env = {
      ...serverEnvironment({ ...place, databaseUrl: url, appOrigins: [] }),
      ...standIns.environment,
      WEB_APP_DIR: 'web',
    };

    await expect(
      run(process.execPath, ['server/main.js', 'api'], { cwd, env: {} }),
    ).rejects.toThrow(/DATABASE_URL is not set[^]*TOKEN_SECRET is not set/);
    await run(process.execPath, ['server/admin.js', 'import-zones', zones], { cwd, env });
    const server = spawn(`${cwd}/server/main.js`, ['api', 'worker'], {
      cwd,
      env: { ...env, PATH: process.env.PATH },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    const [log, exit] = [text(server.stdout), once(server, 'exit')];
    await vi.waitFor(() => fetch(`${apiUrl}/ready`), { timeout: 60_000 });

    const driver = await newDriver({ ...place, standIns });
    const session = await driver.park(90, '900A');
    expect(session).toMatchObject({ status: 'active', feeFils: 600 });

    const script = await fetch(`${apiUrl}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } });
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
    const page = await fetch(`${apiUrl}/parking`, { headers: { accept: 'text/html' } });
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });

    // The request is held at a table lock until the server has stopped taking new ones.
    await withClient(url, async (client) => {
      await client.query('begin; lock table vehicles');
      const underWay = driver.call('GET /v1/vehicles');
      const isWaiting = `select from pg_stat_get_activity(null) where wait_event_type = 'Lock' and query like '%"isDefault"%'`;
      await vi.waitUntil(
        async () =>
          (await client.query(`select pg_stat_clear_snapshot(); ${isWaiting}`))[1].rowCount,
        { timeout: 20_000 },
      );
      server.kill('SIGTERM');
      await vi.waitUntil(
        () =>
          fetch(`${apiUrl}/health`).then(
            ({ ok }) => !ok,
            () => true,
          ),
        { timeout: 20_000 },
      );
      await client.query('commit');
      expect(await underWay).toHaveLength(1);
    });
    expect(await exit).toEqual([0, null]);

    expect(await log).toContain(`"reqId":"${page.headers.get('request-id')}"`);
    for (const secret of [
      driver.tokens.accessToken,
      driver.profile.nationalId,
      'Noor',
      'code=',
      session.id,
    ])
      expect(await log).not.toContain(secret);
  },
);
