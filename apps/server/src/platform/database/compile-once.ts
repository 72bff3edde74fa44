import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './connection.ts';

class Placeholder {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

/**
 * For hot queries, where building the SQL costs more than running it. `build` runs once for each
 * set of parameter names, with placeholders for values: it may pass them on, but not read them.
 */
export function compileOnce<Params extends Record<string, unknown>, Row>(
  build: (db: Database, params: Params) => Compilable<Row>,
) {
  const byNames = new Map<string, CompiledQuery<Row>>();

  function compileFor(db: Database, names: string[]) {
    const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)]));
    const compiled = build(db, placeholders as Params).compile();
    byNames.set(names.join(), compiled);
    return compiled;
  }

  return async (db: Database, params: Params): Promise<Row[]> => {
    const names = Object.keys(params);
    const compiled = byNames.get(names.join()) ?? compileFor(db, names);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
