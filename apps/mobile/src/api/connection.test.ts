import { asFailure } from '@city/client';
import { createConnection } from './connection.ts';

const never = () => new Promise(() => {});

function deadConnection() {
  const reaches = jest.fn(never);
  const onChange = jest.fn();
  return { reaches, onChange, ...createConnection({ apiUrl: '', network: { reaches } }, onChange) };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a connection that carries nothing is offline in five seconds, and its return resends only reads', async () => {
  const { reaches, onChange, carry, check } = deadConnection();
  const write = jest.fn(never);
  const answer = carry(jest.fn(async () => 'fresh').mockImplementationOnce(never), true);
  void carry(write, false);
  await jest.advanceTimersByTimeAsync(5000);
  expect(onChange.mock.calls).toEqual([[true]]);

  reaches.mockResolvedValue(true);
  await check();
  expect(await answer).toBe('fresh');
  expect(write).toHaveBeenCalledTimes(1);
  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('a slow request to a server that answers others is not offline', async () => {
  const { reaches, onChange, carry } = deadConnection();
  reaches.mockResolvedValue(true);
  void carry(never, false);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(onChange).not.toHaveBeenCalled();
});

test('offline, nothing is sent until the server is reached again', async () => {
  const { reaches, carry, check } = deadConnection();
  const send = jest.fn(async () => 'paid');
  reaches.mockResolvedValue(false);
  await check();
  expect(await carry(send, false).catch(asFailure)).toMatchObject({ code: 'offline' });
  expect(send).not.toHaveBeenCalled();

  reaches.mockResolvedValue(true);
  expect(await carry(send, false)).toBe('paid');
});
