import { once } from 'node:events';
import type { onRequestAsyncHookHandler } from 'fastify';

export const MODES = { up: 'Working', down: 'Down', silent: 'Never answers' };
export type Mode = keyof typeof MODES;

/** Lets any stand-in fail in the two ways in which real services do. */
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
        if (of(path) === 'up') return;
        if (of(path) === 'silent') await once(reply.raw, 'close');
        await reply.code(503).send({ message: 'Switched off on the stand-ins’ page' });
      },
  };
}

export type Availability = ReturnType<typeof createAvailability>;
