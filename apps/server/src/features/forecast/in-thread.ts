import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { Context } from '../../platform/context.ts';
import type { ThreadRequest } from './forecast-thread.ts';
import { hasEnoughHistory } from './load-history.ts';

/** The release bundle has this file beside it too, compiled. */
const THREAD = new URL(`forecast-thread${extname(import.meta.url)}`, import.meta.url).href;

/** Minutes of arithmetic must not hold up payments. The thread ends with its work, and frees its memory. */
export const inThread =
  (work: ThreadRequest['work']) =>
  async ({ db, clock, log, settings, signal }: Context & { signal: AbortSignal }) => {
    const now = clock.now();
    if (!(await hasEnoughHistory(db, now))) return;
    const thread = new Piscina<ThreadRequest, object>({
      filename: THREAD,
      minThreads: 0,
      maxThreads: 1,
    });
    try {
      const request = {
        work,
        now,
        databaseUrl: settings.DATABASE_URL,
        cityShare: settings.APP_PARKING_SHARE,
      };
      log.info(await thread.run(request, { signal }), `forecast: ${work}`);
    } finally {
      await thread.destroy();
    }
  };
