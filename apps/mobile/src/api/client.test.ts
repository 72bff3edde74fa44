import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTestDevice } from '../../../../test/screens/test-device.tsx';
import { createClient } from './client.ts';
import { createConnection } from './connection.ts';

const [PAST, FUTURE] = ['2000-01-01T00:00:00.000Z', '2100-01-01T00:00:00.000Z'];
const fresh = { accessToken: 'fresh', accessExpiresAt: FUTURE, refreshToken: 'second' };

async function startWithOldToken(accessExpiresAt: string, onRefresh = (_socket) => {}) {
  const paths: string[] = [];
  const server = createServer(({ url, headers, socket }, response) => {
    const reply = (status: number, body: unknown) =>
      response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body));
    paths.push(url);
    if (url === '/v1/auth/refresh') {
      onRefresh(socket);
      reply(200, { ...fresh, dashboard: 'carried' });
    } else if (headers.authorization === 'Bearer fresh') reply(200, ['answered']);
    else reply(401, { code: 'signInRequired' });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const onSignInLost = jest.fn();
  const device = { ...createTestDevice(), apiUrl: `http://127.0.0.1:${server.address().port}` };
  const connection = createConnection(device, () => {});
  const client = createClient(device, connection, onSignInLost);
  await client.saveTokens({ accessToken: 'old', accessExpiresAt, refreshToken: 'first' });
  return { client, paths, onSignInLost };
}

test('five requests refused at once share one refresh, which is repeated when its reply is lost', async () => {
  const onRefresh = jest.fn().mockImplementationOnce((socket) => socket.destroy());
  const { client, onSignInLost } = await startWithOldToken(FUTURE, onRefresh);
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => client.call('GET /v1/vehicles', {})),
  );

  expect(answers.flat()).toEqual(Array(5).fill('answered'));
  expect(onRefresh).toHaveBeenCalledTimes(2);
  expect(await client.readTokens()).toEqual(fresh);
  expect(onSignInLost).not.toHaveBeenCalled();
});

test('an expired token is never sent, and Home comes with the refresh', async () => {
  const { client, paths } = await startWithOldToken(PAST);
  const answers = await Promise.all([
    client.call('GET /v1/profile', {}),
    client.call('GET /v1/dashboard', {}),
  ]);

  expect(answers).toEqual([['answered'], 'carried']);
  expect(paths).toEqual(['/v1/auth/refresh', '/v1/profile']);
});

test('Home is read anew when it is asked for after the refresh has left', async () => {
  let late: Promise<unknown> | undefined;
  const { client } = await startWithOldToken(PAST, () => {
    late = client.call('GET /v1/dashboard', {});
  });
  await client.call('GET /v1/profile', {});

  expect(await late).toEqual(['answered']);
});
