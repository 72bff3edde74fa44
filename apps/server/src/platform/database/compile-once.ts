import type { Compilable, Expression } from 'kysely';
import type { Database } from './connection.ts';
import { nameStatement, type Statement } from './driver.ts';

class Placeholder {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

type Build<Params, Row> = (db: Database, params: Params) => Compilable<Row>;

/** A builder that is shared may take SQL for a parameter, but a compiled statement cannot. */
type Values<Params> = { [Name in keyof Params]: Exclude<Params[Name], Expression<unknown>> };

function createCompiler<Params extends Record<string, unknown>, Row>(
  build: Build<Params, Row>,
  { isUnread = false } = {},
) {
  const byNames = new Map<string, Statement<Row>>();

  function compileFor(db: Database, names: string[]) {
    const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)]));
    const compiled = build(db, placeholders as Params).compile();
    const statement = { ...compiled, name: nameStatement(compiled.sql) };
    byNames.set(names.join(), statement);
    return statement;
  }

  return (db: Database, params: Values<Params>): Statement<Row> => {
    const names = Object.keys(params);
    const { sql, name, query, queryId, parameters } =
      byNames.get(names.join()) ?? compileFor(db, names);
    const values = parameters.map((value) =>
      value instanceof Placeholder ? params[value.name] : value,
    );
    return { sql, name, query, queryId, parameters: values, isUnread };
  };
}

/**
 * For hot queries, where building the SQL costs more than running it. `build` runs once for each
 * set of parameter names, with placeholders for values: it may pass them on, but not read them.
 */
export function compileOnce<Params extends Record<string, unknown>, Row>(
  build: Build<Params, Row>,
) {
  const compile = createCompiler(build);
  return async (db: Database, params: Values<Params>): Promise<Row[]> =>
    (await db.executeQuery<Row>(compile(db, params))).rows;
}

/**
 * The same, for a statement whose result is not needed. In a transaction it costs no round trip:
 * it runs just ahead of the next query or the commit, which is where any error of its shows.
 */
export function compileUnread<Params extends Record<string, unknown>>(
  build: Build<Params, unknown>,
) {
  const compile = createCompiler(build, { isUnread: true });
  return async (db: Database, params: Values<Params>): Promise<void> => {
    await db.executeQuery(compile(db, params));
  };
}
