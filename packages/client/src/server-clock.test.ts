import { beforeEach, expect, test, vi } from 'vitest';
import { expectServerTime, isServerTimeKnown, serverNow } from './server-clock.ts';

const NOON = Date.parse('2030-01-07T12:00:00Z');
const at = (seconds: number) => new Date(NOON + seconds * 1000).toISOString();

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  expectServerTime()(at(0));
  return () => vi.useRealTimers();
});

test('a slow reply, stamped as its request arrived, does not set the clock back', () => {
  const noteReply = expectServerTime();
  vi.advanceTimersByTime(15_000);
  noteReply(at(0));
  expect(serverNow().toISOString()).toBe(at(15));
});

test('after a sleep the time is a guess, and a reply to a request from before it proves nothing', () => {
  const noteOldReply = expectServerTime();
  vi.setSystemTime(3_600_000);
  noteOldReply(at(0));
  expect([isServerTimeKnown(), serverNow().toISOString()]).toEqual([false, at(3600)]);

  expectServerTime()(at(5));
  expect([isServerTimeKnown(), serverNow().toISOString()]).toEqual([true, at(5)]);
});
