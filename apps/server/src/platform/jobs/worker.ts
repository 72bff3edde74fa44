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
const CONCURRENT_JOBS = 4;
/** Each of the two runners keeps a connection, on which it hears of new jobs. */
export const LISTENING_CONNECTIONS = 2;

/** Or a schedule that waits on a silent service would soon take the others' workers. */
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
  const scheduled = schedules.map(oneRunAtATime);
  const optionsFor = (handlers: JobHandler<Needs>[]): RunnerOptions => ({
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
  });

  const everything = optionsFor([...scheduled, ...jobs]);
  const runnerIds = new Map<JobHandler<Needs>[], string>();

  /** The runner stops itself when a cut connection keeps it from recording a job's end. */
  async function runUntilStopped(
    handlers: JobHandler<Needs>[],
    concurrency: number,
    signal: AbortSignal,
  ): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => runnerIds.set(handlers, workerPool.id));
    const runner = await run({
      ...optionsFor(handlers),
      events,
      concurrency,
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
      await runOnce(everything);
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
        // A worker for each schedule, and one to pass over the turns of those that are running.
        repeat(
          () => runUntilStopped(scheduled, scheduled.length + 1, stopping.signal),
          'the schedule runner stopped',
        ),
        repeat(
          () => runUntilStopped(jobs, CONCURRENT_JOBS, stopping.signal),
          'the job runner stopped',
        ),
        repeat(
          () => sendHeartbeat(context.db, [...runnerIds.values()]),
          'the heartbeat failed',
          HEARTBEAT_MS,
        ),
      ];
      return async () => {
        stopping.abort();
        await Promise.all(loops);
      };
    },
  };
}
