import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { onRequestAsyncHookHandler } from 'fastify';

export const MODES = { up: 'Working', slow: 'Slow', down: 'Down', silent: 'Never answers' };
export type Mode = keyof typeof MODES;

/** A slow service takes one to two seconds over each call. */
export const dawdle = () => sleep(1000 + Math.random() * 1000);

/** Lets any stand-in fail in the ways in which real services do. */
export function createAvailability() {
  const modes = new Map<string, Mode>();
  const of = (path: string) => modes.get(path) ?? 'up';

  return {
    of,
    set: (path: string, mode: Mode) => void modes.set(path, mode),
    reset: () => modes.clear(),
    gate:
      (path: string): onRequestAsyncHookHandler =>
      async (_request, reply) => {
        const mode = of(path);
        if (mode === 'slow') await dawdle();
        if (mode === 'up' || mode === 'slow') return;
        if (mode === 'silent') await once(reply.raw, 'close');
        await reply.code(503).send({ message: 'Switched off on the stand-ins’ page' });
      },
  };
}

export type Availability = ReturnType<typeof createAvailability>;
