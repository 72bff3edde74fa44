import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { MAX_FILE_BYTES } from '@city/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withClient } from '../../../../../dev/database.ts';
import { serveCopy } from '../../../../../test/support/copies.ts';
import { fetchFile, SAMPLE_PDF, uploadFile } from '../../../../../test/support/files.ts';
import { cityForFile, newDriver, RETURN_URL, signIn } from '../../../../../test/support/index.ts';

const city = await cityForFile();

const reader = await signIn(city);
const largeFile = await uploadFile(city, reader, Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES));

const headersOf = async (user) => ({
  authorization: `Bearer ${await user.accessToken()}`,
  'content-type': 'application/json',
});

/** Sends the text, and reads nothing. */
function sendRaw({ apiUrl }, text: string) {
  const socket = connect(Number(new URL(apiUrl).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  socket.write(text);
  return socket;
}

async function leaveUnread(server) {
  const { authorization } = await headersOf(reader);
  return sendRaw(
    server,
    `GET /v1/files/${largeFile.id} HTTP/1.1\r\nhost: city\r\nauthorization: ${authorization}\r\n\r\n`,
  );
}

/** Runs `meanwhile` while a purchase is stuck behind its driver's lock. */
async function withStuckPurchase(
  { apiUrl },
  driver,
  meanwhile: (giveUp: () => void) => Promise<void>,
) {
  const patience = new AbortController();
  const body = JSON.stringify({
    order: driver.parking(30),
    amountFils: 200,
    idempotencyKey: randomUUID(),
    returnUrl: RETURN_URL,
  });
  const request = {
    method: 'POST',
    headers: await headersOf(driver),
    body,
    signal: patience.signal,
  };
  const { answer } = await withClient(city.settings.DATABASE_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [driver.profile.id]);
    const purchase = fetch(`${apiUrl}/v1/purchases`, request).catch(() => undefined);
    const blocked =
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await vi.waitUntil(async () => (await client.query(blocked)).rowCount, 15_000);
    await meanwhile(() => patience.abort());
    return { answer: purchase };
  });
  return answer;
}

test('a purchase whose caller has gone is not begun', async () => {
  const driver = await newDriver(city);
  const ordersBefore = city.standIns.acquirer.orders.all().length;
  await withStuckPurchase(city, driver, async (giveUp) => {
    giveUp();
    await driver.call('GET /v1/profile');
  });
  expect(await driver.park(30)).toMatchObject({ status: 'active' });
  expect(city.standIns.acquirer.orders.all()).toHaveLength(ordersBefore + 1);
});

test('as a queue grows, exports are refused first, then Home, then settling, until it clears', async () => {
  await using server = await serveCopy(city, { DATABASE_POOL_SIZE: 1, MAX_QUEUE_MS: 60_000 });
  // With no credentials, one that is let in gets 401, and does not join the queue.
  const ask = async (path: string) => {
    const { status, headers } = await fetch(server.apiUrl + path);
    return headers.has('retry-after') ? `${status}, retry` : status;
  };
  const paths = ['/v1/privacy/export', '/v1/dashboard', `/v1/purchases/${randomUUID()}`, '/health'];
  const askAfter = async (seconds: number) => {
    const laterMs = performance.now() + seconds * 1000;
    using _later = vi.spyOn(performance, 'now').mockReturnValue(laterMs);
    return await Promise.all(paths.map(ask));
  };

  const purchase = await withStuckPurchase(server, await newDriver(city), async () => {
    void Promise.all([ask('/ready'), ask('/ready')]);
    await ask('/health');
    await ask('/health');
    expect(await askAfter(31)).toEqual(['503, retry', 401, 401, 200]);
    expect(await askAfter(61)).toEqual(['503, retry', '503, retry', 401, 200]);
    expect(await askAfter(301)).toEqual(['503, retry', '503, retry', '503, retry', 200]);
  });
  expect(purchase.status).toBe(200);
  expect(await askAfter(0)).toEqual([401, 401, 401, 200]);
});

test('a user who leaves downloads unread waits for them, and nobody else does', async () => {
  const sockets = await Array.fromAsync({ length: 6 }, () => leaveUnread(city));
  const answered = () => sockets.filter(({ bytesRead }) => bytesRead > 0);
  await vi.waitUntil(() => answered().length >= 2, 15_000);

  const other = await signIn(city);
  const { id } = await uploadFile(city, other, SAMPLE_PDF);
  expect((await fetchFile(city, other, id)).status).toBe(200);
  expect(answered()).toHaveLength(2);
  answered()[0].destroy();
  await vi.waitFor(() => expect(answered()).toHaveLength(3), 15_000);
});

test('a request that is half sent is cut off', async () => {
  await using server = await serveCopy(city, { IDLE_TIMEOUT_SECONDS: 0.2 });
  const start = 'POST /v1/auth/refresh HTTP/1.1\r\nhost: city\r\n';
  for (const text of [
    start,
    `${start}content-type: application/json\r\ncontent-length: 9\r\n\r\n{`,
  ]) {
    const socket = sendRaw(server, text);
    await once(socket, 'close');
    expect(socket.bytesRead).toBe(0);
  }
});

test('a download that is left unread does not keep the server from stopping', async () => {
  const server = await serveCopy(city, { SHUTDOWN_SECONDS: 0.2 });
  await once(await leaveUnread(server), 'readable');
  await server[Symbol.asyncDispose]();
  await expect(fetch(`${server.apiUrl}/health`)).rejects.toThrow('fetch failed');
});
