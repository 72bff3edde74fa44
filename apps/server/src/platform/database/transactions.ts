import { AsyncLocalStorage } from 'node:async_hooks';
import { Kysely, type Transaction } from 'kysely';
import pg from 'pg';
import { noteAction, refuseIfAbandoned } from '../waiting-caller.ts';
import { isStalePlan } from './driver.ts';

const transactions = new AsyncLocalStorage<{ isOpen: boolean }>();

export const isInTransaction = () => transactions.getStore()?.isOpen === true;

async function runWatched<T>(work: () => Promise<T>): Promise<T> {
  const transaction = { isOpen: true };
  try {
    const result = await transactions.run(transaction, work);
    refuseIfAbandoned();
    noteAction();
    return result;
  } finally {
    transaction.isOpen = false;
  }
}

/** The job queue deletes finished jobs in batches, in an order that our enqueues cannot follow. */
const isDeadlock = (error: unknown) => error instanceof pg.DatabaseError && error.code === '40P01';

/** Knows when a transaction is open, and runs one again that lost to a new column or a deadlock. */
export class WatchedKysely<Tables> extends Kysely<Tables> {
  override transaction() {
    const builder = super.transaction();
    const execute = builder.execute.bind(builder);
    builder.execute = <T>(work: (tx: Transaction<Tables>) => Promise<T>) => {
      const attempt = () => execute((tx) => runWatched(() => work(tx)));
      return attempt().catch((error: unknown) => {
        if (!isStalePlan(error) && !isDeadlock(error)) throw error;
        return attempt();
      });
    };
    return builder;
  }
}
