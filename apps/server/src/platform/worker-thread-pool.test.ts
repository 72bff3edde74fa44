import { expect, onTestFinished, test, vi } from 'vitest';
import { writeTemporaryFile } from '../../../../test/support/index.ts';
import { createThreadPool } from './worker-thread-pool.ts';

const FAILS_AFTERWARDS = `module.exports = (task) => {
  if (task === 'first') setTimeout(() => Promise.reject(new Error('too late')));
  return task;
};`;

test('a thread that fails after its task is replaced, and the process goes on', async () => {
  const warn = vi.spyOn(process, 'emitWarning').mockReturnValue();
  const pool = createThreadPool(await writeTemporaryFile(FAILS_AFTERWARDS), 60_000);
  onTestFinished(() => pool.destroy().finally(() => warn.mockRestore()));

  expect(await pool.run('first')).toBe('first');
  await expect.poll(() => warn.mock.lastCall?.[0].message, { timeout: 20_000 }).toBe('too late');
  expect(await pool.run('second')).toBe('second');
});
