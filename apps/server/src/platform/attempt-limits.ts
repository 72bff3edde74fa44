import { addMinutes, HOUR_MS, MINUTE_MS, msBetween } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import type { Schedule } from './jobs/job.ts';
import { Refusal } from './refusal.ts';

declare module './database/connection.ts' {
  interface Tables {
    attempts: { key: string; count: number; resets_at: Date };
  }
}

interface AttemptLimit {
  key: string;
  maxAttempts: number;
  /** Runs from the first attempt. */
  windowMinutes: number;
}

/**
 * Counts an attempt against every limit, or refuses and counts none. Call it before the attempt,
 * so that guesses sent together cannot all pass. It resolves to a way to give the attempt back.
 */
export async function spendAttempt({ db, clock }: Context, limits: AttemptLimit[]) {
  const now = clock.now();
  const isFresh = sql`attempts.resets_at <= ${now} or attempts.count = 0`;
  await db.transaction().execute(async (tx) => {
    for (const { key, maxAttempts, windowMinutes } of limits) {
      const { count, resets_at } = await tx
        .insertInto('attempts')
        .values({ key, count: 1, resets_at: addMinutes(now, windowMinutes) })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${isFresh} then 1 else attempts.count + 1 end`,
            resets_at: sql`case when ${isFresh} then excluded.resets_at else attempts.resets_at end`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      if (count > maxAttempts) {
        const waitMinutes = Math.ceil(msBetween(now, resets_at) / MINUTE_MS);
        throw new Refusal('tooManyAttempts', { waitMinutes });
      }
    }
  });

  return async function giveBack(): Promise<void> {
    for (const { key } of limits) {
      await db
        .updateTable('attempts')
        .set({ count: sql`greatest(count - 1, 0)` })
        .where('key', '=', key)
        .execute();
    }
  };
}

export const purgeAttempts: Schedule = {
  name: 'purge-attempts',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db.deleteFrom('attempts').where('resets_at', '<=', clock.now()).execute();
  },
};
