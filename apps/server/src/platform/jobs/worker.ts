import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  run,
  runOnce,
  type JobHelpers,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import { HEARTBEAT_MS, sendHeartbeat } from './heartbeat.ts';
import type { JobHandler, Schedule } from './job.ts';
import { enqueueDueSchedules } from './scheduler.ts';

const TICK_MS = 500;
const CONCURRENT_JOBS = 8;

/** Or a schedule that waits on a silent service would soon fill every slot, and hold up reminders. */
function oneRunAtATime<Needs>(schedule: Schedule<Needs>): Schedule<Needs> {
  let isRunning = false;
  return {
    ...schedule,
    async run(context, payload) {
      if (isRunning) return;
      isRunning = true;
      try {
        await schedule.run(context, payload);
      } finally {
        isRunning = false;
      }
    },
  };
}

export function createWorker<Needs extends Context>(
  context: Needs,
  pool: Pool,
  { jobs, schedules }: { jobs: JobHandler<Needs>[]; schedules: Schedule<Needs>[] },
) {
  const { log } = context;
  const logAs = (failure: string) => (err: unknown) => log.error({ err }, failure);
  const handlers = [...schedules.map(oneRunAtATime), ...jobs];
  const options: RunnerOptions = {
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      handlers.map((handler) => [
        handler.name,
        (payload: unknown, { abortSignal }: JobHelpers) =>
          handler.run({ ...context, signal: abortSignal }, payload as never),
      ]),
    ),
    logger: new Logger(
      () => (level: string, message) =>
        level === 'error' ? log.error(message) : log.debug(message),
    ),
  };

  let runnerId: string | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => (runnerId = workerPool.id));

  /** The runner stops itself when a cut connection keeps it from recording a job's end. */
  async function runUntilStopped(signal: AbortSignal): Promise<void> {
    const runner = await run({
      ...options,
      events,
      concurrency: CONCURRENT_JOBS,
      // Unbatched, that same failure is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    using _listener = addAbortListener(
      signal,
      () => void runner.stop().catch(logAs('stopping failed')),
    );
    await runner.promise;
  }

  return {
    /** Does all that is due at this moment, then returns. */
    async runDue(): Promise<void> {
      await enqueueDueSchedules(context, schedules);
      await runOnce(options);
    },

    /** Keeps working until the function that it returns is called. */
    keepRunning(): () => Promise<void> {
      const stopping = new AbortController();
      async function repeat(work: () => Promise<void>, failure: string, pauseMs = TICK_MS) {
        while (!stopping.signal.aborted) {
          await work().catch(logAs(failure));
          await sleep(pauseMs, undefined, { signal: stopping.signal }).catch(() => {});
        }
      }
      const loops = [
        repeat(() => enqueueDueSchedules(context, schedules), 'scheduling failed'),
        repeat(() => runUntilStopped(stopping.signal), 'the job runner stopped'),
        repeat(() => sendHeartbeat(context.db, runnerId), 'the heartbeat failed', HEARTBEAT_MS),
      ];
      return async () => {
        stopping.abort();
        await Promise.all(loops);
      };
    },
  };
}
