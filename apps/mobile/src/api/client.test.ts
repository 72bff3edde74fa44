import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTestDevice } from '../../../../test/screens/test-device.tsx';
import { createClient } from './client.ts';
import { createConnection } from './connection.ts';

test('five requests refused at once share one refresh, which is repeated when its reply is lost', async () => {
  const fresh = { accessToken: 'fresh', refreshToken: 'second' };
  let refreshes = 0;
  const server = createServer(({ url, headers, socket }, response) => {
    const reply = (status: number, body: object) =>
      response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body));
    if (url === '/v1/auth/refresh') return ++refreshes === 1 ? socket.destroy() : reply(200, fresh);
    return headers.authorization === 'Bearer fresh'
      ? reply(200, [])
      : reply(401, { code: 'signInRequired' });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const onSignInLost = jest.fn();
  const device = { ...createTestDevice(), apiUrl: `http://127.0.0.1:${server.address().port}` };
  const client = createClient(
    device,
    createConnection(device, () => {}),
    onSignInLost,
  );
  await client.saveTokens({ accessToken: 'expired', refreshToken: 'first' });
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => client.call('GET /v1/vehicles', {})),
  );
  server.close();

  expect(answers).toEqual([[], [], [], [], []]);
  expect(refreshes).toBe(2);
  expect(await client.readTokens()).toEqual(fresh);
  expect(onSignInLost).not.toHaveBeenCalled();
});
