import { setImmediate as nextTurn } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUSY } from './refusal.ts';
import { createSemaphore } from './semaphore.ts';

test('all are served in order, and never beyond the capacity', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 10 })), async (weights) => {
      const semaphore = createSemaphore(10, 60_000);
      const served = [];
      let held = 0;
      await Promise.all(
        weights.map(async (weight) => {
          using _turn = await semaphore.acquire(weight);
          served.push(weight);
          expect((held += weight)).toBeLessThanOrEqual(10);
          await nextTurn();
          held -= weight;
        }),
      );
      expect([served, semaphore.isIdle()]).toEqual([weights, true]);
    }),
  );
});

test('one that waits too long is refused, and those behind it move up', async () => {
  const semaphore = createSemaphore(3, 20);
  using _first = await semaphore.acquire(2);
  const [large, small] = [semaphore.acquire(99), semaphore.acquire(1)];
  await expect(large).rejects.toBe(BUSY);
  await small;
});
