import { AsyncLocalStorage } from 'node:async_hooks';
import {
  DefaultQueryExecutor,
  Kysely,
  Transaction,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import pg from 'pg';
import { noteAction, refuseIfAbandoned } from '../waiting-caller.ts';
import { isStalePlan } from './driver.ts';

const transactions = new AsyncLocalStorage<{ isOpen: boolean }>();

export const isInTransaction = () => transactions.getStore()?.isOpen === true;

/** The job queue deletes finished jobs in batches, in an order that the scheduler cannot follow. */
const isDeadlock = (error: unknown) => error instanceof pg.DatabaseError && error.code === '40P01';

type Work<Tables, T> = (tx: Transaction<Tables>) => Promise<T>;

/**
 * Knows when a transaction is open, and runs one again that lost to a new column or a deadlock.
 * Its statements run in the order begun, as in Kysely's own, but each is sent without waiting for the last.
 */
export class WatchedKysely<Tables> extends Kysely<Tables> {
  readonly #dialect: Dialect;
  readonly #driver: Driver;

  constructor(dialect: Dialect, transactionDriver: Driver) {
    super({ dialect });
    this.#dialect = dialect;
    this.#driver = transactionDriver;
  }

  override transaction() {
    const builder = super.transaction();
    builder.execute = <T>(work: Work<Tables, T>) =>
      this.#attempt(work).catch((error: unknown) => {
        if (!isStalePlan(error) && !isDeadlock(error)) throw error;
        return this.#attempt(work);
      });
    return builder;
  }

  async #attempt<T>(work: Work<Tables, T>): Promise<T> {
    const driver = this.#driver;
    const connection = await driver.acquireConnection();
    try {
      await driver.beginTransaction(connection, {});
      const result = await this.#runWatched(connection, work);
      await driver.commitTransaction(connection);
      return result;
    } catch (error) {
      await driver.rollbackTransaction(connection);
      throw error;
    } finally {
      await driver.releaseConnection(connection);
    }
  }

  async #runWatched<T>(connection: DatabaseConnection, work: Work<Tables, T>): Promise<T> {
    const [dialect, driver] = [this.#dialect, this.#driver];
    const transaction = { isOpen: true };
    const executor = new DefaultQueryExecutor(
      dialect.createQueryCompiler(),
      dialect.createAdapter(),
      {
        provideConnection: (consume) =>
          transaction.isOpen
            ? consume(connection)
            : Promise.reject(new Error('The transaction has ended')),
      },
    );
    try {
      const tx = new Transaction<Tables>({ config: { dialect }, dialect, driver, executor });
      const result = await transactions.run(transaction, work, tx);
      refuseIfAbandoned();
      noteAction();
      return result;
    } finally {
      transaction.isOpen = false;
    }
  }
}
