import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { msBetween } from '@city/domain';
import type { Clock } from '../../apps/server/src/platform/clock.ts';

/** A server process that can be killed outright and started again. */
export function createMachine(role: string, env: Record<string, string>, clock: Clock) {
  const offsetMs = () => msBetween(new Date(), clock.now());
  let child: ChildProcess | undefined;
  let exit: Promise<unknown[]>;

  return {
    role,
    async start() {
      child = fork(new URL('serve.ts', import.meta.url), [role, String(offsetMs())], {
        env: { ...process.env, ...env, NODE_COMPILE_CACHE: '.cache/drill' },
        execArgv: [],
      });
      exit = once(child, 'exit');
      const [first] = await Promise.race([once(child, 'message'), exit]);
      if (first !== 'ready') throw new Error(`The ${role} did not start`);
    },
    async kill() {
      if (!child) return;
      child.kill('SIGKILL');
      const [, signal] = await exit;
      if (signal !== 'SIGKILL') throw new Error(`The ${role} had already crashed`);
    },
    tellTime: () => child?.send(offsetMs()),
  };
}
