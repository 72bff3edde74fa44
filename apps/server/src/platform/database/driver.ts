import { hash } from 'node:crypto';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import type pg from 'pg';

/** With `isUnread`, nobody needs its result. A `name` saves working that out each time. */
export type Statement<Row = unknown> = CompiledQuery<Row> & { isUnread?: boolean; name?: string };

export const nameStatement = (text: string) => hash('sha1', text);

const BEGIN = CompiledQuery.raw('begin');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/**
 * Does two things that Kysely's own does not. It names each statement, so that PostgreSQL plans it
 * once. And in a transaction, it sends the unread ones in the round trip of the next that is read.
 */
class Connection implements DatabaseConnection {
  readonly #client: pg.PoolClient;
  /** Defined for as long as a transaction is open. */
  #unsent: Statement[] | undefined;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  async #send(last: Statement): Promise<pg.QueryResult> {
    const { stream } = this.#client.connection;
    stream.cork();
    const results = [...(this.#unsent?.splice(0) ?? []), last].map(
      ({ sql: text, parameters, name }) =>
        this.#client.query(
          parameters.length > 0
            ? { name: name ?? nameStatement(text), text, values: [...parameters] }
            : text,
        ),
    );
    stream.uncork();
    return (await Promise.all(results)).at(-1) as pg.QueryResult;
  }

  async executeQuery<Row>(statement: Statement): Promise<QueryResult<Row>> {
    if (statement.isUnread && this.#unsent) {
      this.#unsent.push(statement);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.#send(statement);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot hold a cursor open');
  }

  begin(): void {
    this.#unsent = [BEGIN];
  }

  async commit(): Promise<void> {
    const { command } = await this.#send(COMMIT);
    // This is PostgreSQL's only sign that an error was caught, and the work carried on regardless.
    if (command !== 'COMMIT') throw new Error('The transaction had failed, and was rolled back');
    this.#unsent = undefined;
  }

  async rollBack(): Promise<void> {
    this.#unsent = [];
    try {
      await this.#send(ROLLBACK);
      this.#unsent = undefined;
    } catch {
      // The error that led here says more, and `release` discards the connection.
    }
  }

  release(): void {
    const mayBeInTransaction = this.#unsent !== undefined;
    this.#client.release(mayBeInTransaction);
  }
}

export const createDriver = (pool: pg.Pool): Driver => ({
  init: async () => {},
  acquireConnection: async () => new Connection(await pool.connect()),
  async beginTransaction(connection: Connection, { isolationLevel, accessMode }) {
    if (isolationLevel || accessMode) throw new Error('Use `set transaction` for another mode');
    connection.begin();
  },
  commitTransaction: (connection: Connection) => connection.commit(),
  rollbackTransaction: (connection: Connection) => connection.rollBack(),
  releaseConnection: async (connection: Connection) => connection.release(),
  destroy: () => pool.end(),
});
