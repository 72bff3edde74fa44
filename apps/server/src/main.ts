#!/usr/bin/env -S MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=65536 node --max-semi-space-size=16 --heap-growing-percent=50
// Left to themselves on a large machine, V8 and glibc hold on to twice the memory that we need.
import { SECOND_MS } from '@city/domain';
import { connectServices } from './integrations/index.ts';
import { systemClock } from './platform/clock.ts';
import { OperatorError, runProgram } from './platform/operator-error.ts';
import { readSettings } from './platform/settings.ts';
import { ROLES, start } from './start.ts';

/** For the work that is left once the connections have been cut. */
const LAST_CALL_SECONDS = 5;

await runProgram(async () => {
  const asked = process.argv.slice(2);
  const roles = ROLES.filter((role) => asked.includes(role));
  if (roles.length === 0 || roles.length < asked.length)
    throw new OperatorError('Say what to run: api, worker, or both.');

  const settings = readSettings(process.env);
  const server = await start({
    settings,
    clock: systemClock,
    services: connectServices(settings),
    roles,
  });
  function stop() {
    const deadlineMs = (settings.SHUTDOWN_SECONDS + LAST_CALL_SECONDS) * SECOND_MS;
    setTimeout(() => process.exit(1), deadlineMs).unref();
    void server.stop();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
});
