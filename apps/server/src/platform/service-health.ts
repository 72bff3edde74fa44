import { msBetween, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { outsideCalls } from './outside-service.ts';

declare module './database/connection.ts' {
  interface Tables {
    service_health: { service: string; called_at: Date; failing_since: Date | null };
  }
}

const REPEAT_MS = 30 * SECOND_MS;

/** Keeps the outcome of each service's latest call, for every process to see. Returns a way to stop. */
export function watchServiceHealth({ db, clock, log }: Context) {
  const noted = new Map<string, { wasAnswered: boolean; at: Date }>();
  let writing: Promise<unknown> = Promise.resolve();

  function note(service: string, wasAnswered: boolean) {
    const [last, at] = [noted.get(service), clock.now()];
    if (last?.wasAnswered === wasAnswered && msBetween(last.at, at) < REPEAT_MS) return;
    noted.set(service, { wasAnswered, at });

    const since = wasAnswered ? null : sql<Date>`coalesce(service_health.failing_since, ${at})`;
    const write = db
      .insertInto('service_health')
      .values({ service, called_at: at, failing_since: wasAnswered ? null : at })
      .onConflict((conflict) =>
        conflict.column('service').doUpdateSet({ called_at: at, failing_since: since }),
      );
    writing = writing
      .then(() => write.execute())
      .catch((err: unknown) => log.warn({ err }, 'a service’s health was not recorded'));
  }

  outsideCalls.on('ended', note);
  return async () => {
    outsideCalls.off('ended', note);
    await writing;
  };
}
