import { addMs, MINUTE_MS, recordOf, SECOND_MS, type OutsideService } from '@city/domain';
import { sql, type Generated, type RawBuilder } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';
import type { OwnedKey } from '../database/owners.ts';
import type { Gauge } from '../metrics.ts';
import { Outage } from '../outside-service.ts';
import { defineJob, type Schedule } from './job.ts';
import { claimBatch, nextCheckByAge } from './sweeps.ts';

declare module '../database/connection.ts' {
  interface Tables {
    outbox: {
      kind: string;
      id: string;
      user_id: string;
      revision: Generated<number>;
      queued_at: Date;
      next_try_at: Date;
    };
  }
}

const SWEEP_MS = 2 * SECOND_MS;
const LONGEST_PAUSE_MS = 10 * MINUTE_MS;
/** Longer than any try can take. It is also how long a dead worker's try holds up the next. */
const LEASE_MS = MINUTE_MS;
const CALLS_AT_ONCE = 8;

export type DeliverySchedule<Needs = never> = Schedule<Needs> & { service: OutsideService };

/** Resolves to whether nothing more is owed. It must bear being repeated. */
type Deliver<Needs> = (context: Needs, key: OwnedKey) => Promise<boolean>;

/**
 * What we owe one outside system, by the id of a user's record. Each is tried at once, and then
 * after a twentieth of its age, until it is settled. Nothing is ever given up.
 */
export function defineOutbox(
  kind: string,
  service: OutsideService,
  { shortestPauseMs = 5 * SECOND_MS } = {},
) {
  const update = (db: Database) => db.updateTable('outbox').where('kind', '=', kind);

  async function lease({ db, clock, signal }: Context & { signal: AbortSignal }) {
    if (signal.aborted) return undefined;
    const now = clock.now();
    const due = db
      .selectFrom('outbox')
      .select('id')
      .where('kind', '=', kind)
      .where('next_try_at', '<=', now)
      .orderBy('next_try_at');
    return update(db)
      .set({ next_try_at: addMs(now, LEASE_MS) })
      .where('id', '=', claimBatch(due, 1))
      .returning(['id', 'user_id as userId', 'revision'])
      .executeTakeFirst();
  }

  async function drain<Needs extends Context>(
    context: Needs & { signal: AbortSignal },
    deliver: Deliver<Needs>,
    lanes: number,
  ): Promise<void> {
    const { db, clock, log } = context;
    let row = await lease(context);
    // Each lane that finds work opens the next, so an empty outbox costs one query.
    const others = row && lanes > 1 ? drain(context, deliver, lanes - 1) : Promise.resolve();

    const work = async () => {
      for (; row; row = await lease(context)) {
        const { id, userId, revision } = row;
        const isSettled = await deliver(context, { id, userId }).catch((err: unknown) =>
          log[err instanceof Outage ? 'warn' : 'error'](
            { err, kind, id },
            'a delivery must be tried again',
          ),
        );
        // One that was queued again meanwhile stays due.
        const isUnchanged = sql<boolean>`id = ${id} and revision = ${revision}`;
        const nextTry = nextCheckByAge('queued_at', clock.now(), shortestPauseMs, LONGEST_PAUSE_MS);
        if (isSettled)
          await db.deleteFrom('outbox').where('kind', '=', kind).where(isUnchanged).execute();
        else await update(db).set({ next_try_at: nextTry }).where(isUnchanged).execute();
      }
    };
    await Promise.all([work(), others]);
  }

  return {
    /** Commits or rolls back with `tx`. */
    async enqueue(tx: Database, { id, userId }: OwnedKey, now: Date): Promise<void> {
      await tx
        .insertInto('outbox')
        .values({ kind, id, user_id: userId, queued_at: now, next_try_at: now })
        .onConflict((conflict) =>
          conflict
            .columns(['kind', 'id'])
            .doUpdateSet({ revision: sql`outbox.revision + 1`, next_try_at: now }),
        )
        .execute();
      await defineJob(kind).enqueue(tx, null, {});
    },
    selectWaiting: (db: Database) => db.selectFrom('outbox').select('id').where('kind', '=', kind),
    deliverBy: <Needs extends Context>(deliver: Deliver<Needs>): DeliverySchedule<Needs> => ({
      service,
      name: kind,
      everyMs: SWEEP_MS,
      run: (context) => drain(context, deliver, CALLS_AT_ONCE),
    }),
  };
}

export function outboxGauges(deliveries: { name: string }[]): Gauge[] {
  const readByKind =
    (figure: (now: Date) => RawBuilder<number>) =>
    async ({ db, clock }: Context) => {
      const rows = await db
        .selectFrom('outbox')
        .select(['kind', figure(clock.now()).as('figure')])
        .groupBy('kind')
        .execute();
      return recordOf(
        deliveries.map(({ name }) => name),
        (name) => rows.find(({ kind }) => kind === name)?.figure ?? 0,
      );
    };
  return [
    {
      name: 'deliveries_waiting',
      help: 'Deliveries that an outside system has not settled',
      read: readByKind(() => sql`count(*)`),
    },
    {
      name: 'deliveries_oldest_seconds',
      help: 'How long the oldest of them has waited',
      read: readByKind((now) => sql`date_part('epoch', ${now} - min(queued_at))`),
    },
  ];
}
