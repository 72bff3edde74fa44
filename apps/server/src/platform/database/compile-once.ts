import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './connection.ts';

class Placeholder {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

/**
 * For hot queries, where building the SQL costs more than running it. `build` runs once, with
 * placeholders for parameters: it may pass them to the query, but not read or branch on them.
 */
export function compileOnce<Params extends Record<string, unknown>, Row>(
  build: (db: Database, params: Params) => Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;

  return async (db: Database, params: Params): Promise<Row[]> => {
    compiled ??= build(
      db,
      new Proxy({} as Params, { get: (_, name: string) => new Placeholder(name) }),
    ).compile();
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
