import { hash } from 'node:crypto';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';

/** A `name` saves working that out each time. */
export type Statement<Row = unknown> = CompiledQuery<Row> & { name?: string };

export const nameStatement = (text: string) => hash('sha1', text);

/** A statement with a `*` was prepared before its table gained a column. */
export const isStalePlan = (error: unknown) =>
  error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';

/** Part of every statement's name, so that raising it has them all prepared afresh. */
let generation = 0;

/**
 * Does two things that Kysely's own does not. It names each statement, so that PostgreSQL plans it
 * once. And a transaction's statements that are begun together, `begin` among them, share a round trip.
 */
class Connection implements DatabaseConnection {
  readonly #client: pg.PoolClient;
  #transaction: 'none' | 'beginning' | 'open' = 'none';
  #firstFailure: unknown;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  async #send(query: string | pg.QueryConfig): Promise<pg.QueryResult> {
    if (this.#transaction === 'none') return this.#client.query(query);

    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    if (this.#transaction === 'open') return this.#client.query(query);
    this.#transaction = 'open';
    return (await Promise.all([this.#client.query('begin'), this.#client.query(query)]))[1];
  }

  async executeQuery<Row>(statement: Statement): Promise<QueryResult<Row>> {
    const { sql: text, parameters, name } = statement;
    try {
      const { rows, rowCount } = await this.#send(
        parameters.length > 0
          ? { name: `${name ?? nameStatement(text)}${generation}`, text, values: [...parameters] }
          : text,
      );
      return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    } catch (error) {
      if (isStalePlan(error)) generation++;
      // The statements behind a failed one fail too, but can only say that the transaction is aborted.
      if (this.#transaction !== 'none') throw (this.#firstFailure ??= error);
      if (isStalePlan(error)) return this.executeQuery(statement);
      throw error;
    }
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot hold a cursor open');
  }

  begin(): void {
    this.#transaction = 'beginning';
  }

  async commit(): Promise<void> {
    const { command } = await this.#send('commit');
    // This is PostgreSQL's only sign that an error was caught, and the work carried on regardless.
    if (command !== 'COMMIT') throw new Error('The transaction had failed, and was rolled back');
    this.#transaction = 'none';
  }

  async rollBack(): Promise<void> {
    try {
      await this.#send('rollback');
      this.#transaction = 'none';
    } catch {
      // The error that led here says more, and `release` discards the connection.
    }
  }

  release(): void {
    this.#client.release(this.#transaction !== 'none');
  }
}

export const createDriver = (pool: pg.Pool, connect: () => Promise<pg.PoolClient>): Driver => ({
  init: async () => {},
  acquireConnection: async () => new Connection(await connect()),
  async beginTransaction(connection: Connection, { isolationLevel, accessMode }) {
    if (isolationLevel || accessMode) throw new Error('Use `set transaction` for another mode');
    connection.begin();
  },
  commitTransaction: (connection: Connection) => connection.commit(),
  rollbackTransaction: (connection: Connection) => connection.rollBack(),
  releaseConnection: async (connection: Connection) => connection.release(),
  destroy: () => pool.end(),
});
