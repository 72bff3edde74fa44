import { Piscina } from 'piscina';

/** For work that would hold up other requests. The thread starts when needed, and ends when idle. */
export const createThreadPool = <Task, Result>(moduleUrl: string, idleMs: number) =>
  new Piscina<Task, Result>({
    filename: moduleUrl,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleMs,
    // By default, a task that finds the thread busy goes to the back of the queue, and may starve.
    stricterFIFO: true,
    // Otherwise the thread's event loop never turns, and a native library's buffers are never freed.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  })
    // A library can still throw after its task. That ends the thread, and must not end the process.
    .on('error', (error: Error) => process.emitWarning(error));
