import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runOnce, type JobHelpers, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context, Feature } from '../feature.ts';
import type { Schedule } from './job.ts';
import { enqueueDueSchedules } from './scheduler.ts';

const TICK_MS = 500;
const CONCURRENT_JOBS = 8;

/** Or a schedule that waits on a silent service would soon fill every slot, and hold up reminders. */
function oneRunAtATime(schedule: Schedule): Schedule {
  let isRunning = false;
  return {
    ...schedule,
    async run(payload, signal) {
      if (isRunning) return;
      isRunning = true;
      try {
        await schedule.run(payload, signal);
      } finally {
        isRunning = false;
      }
    },
  };
}

export function createWorker(context: Context, pool: Pool, features: Feature[]) {
  const { log } = context;
  const schedules = features.flatMap((feature) => feature.schedules ?? []).map(oneRunAtATime);
  const handlers = [...schedules, ...features.flatMap((feature) => feature.jobs ?? [])];
  const options: RunnerOptions = {
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      handlers.map((handler) => [
        handler.name,
        (payload: unknown, { abortSignal }: JobHelpers) =>
          handler.run(payload as never, abortSignal),
      ]),
    ),
    logger: new Logger(
      () => (level: string, message) =>
        level === 'error' ? log.error(message) : log.debug(message),
    ),
  };

  return {
    /** Does all that is due at this moment, then returns. */
    async runDue(): Promise<void> {
      await enqueueDueSchedules(context, schedules);
      await runOnce(options);
    },

    /** Keeps working until the function that it resolves to is called. */
    async keepRunning(): Promise<() => Promise<void>> {
      const runner = await run({ ...options, concurrency: CONCURRENT_JOBS });
      const stopping = new AbortController();
      const ticking = (async () => {
        while (!stopping.signal.aborted) {
          await enqueueDueSchedules(context, schedules).catch((err: unknown) =>
            log.error({ err }, 'scheduling failed'),
          );
          await sleep(TICK_MS);
        }
      })();
      return async () => {
        stopping.abort();
        await Promise.all([ticking, runner.stop()]);
      };
    },
  };
}
