import { recordOf } from '@city/domain';
import { sql, type Compilable, type Expression, type RawBuilder } from 'kysely';
import type { Database } from './connection.ts';
import { nameStatement, type Statement } from './driver.ts';

/** SQL that stands for a value. As a symbol too, it is a type error in a template string. */
type Param<Value> = RawBuilder<Value> & symbol;

export type Params<Values> = { [Name in keyof Values]: Param<Exclude<Values[Name], undefined>> };

type ValuesOf<Given> = {
  [Name in keyof Given]: NonNullable<Given[Name]> extends Expression<infer Value> ? Value : never;
};

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * Only for a busy path with a goal to meet, where building the SQL costs more than running it.
 * `build` runs once for each set of parameters that are given.
 */
export function compileOnce<Given extends Record<string, Param<unknown> | undefined>, Row>(
  build: (db: Database, params: Given) => Compilable<Row>,
) {
  const byNames = new Map<string, Statement<Row>>();

  function compile(db: Database, names: string[]) {
    const compiled = build(
      db,
      recordOf(names, (name) => sql.val(new Placeholder(name))) as Given,
    ).compile();
    const statement = { ...compiled, name: nameStatement(compiled.sql) };
    byNames.set(names.join(), statement);
    return statement;
  }

  return async (db: Database, values: ValuesOf<Given>): Promise<Row[]> => {
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const statement = byNames.get(names.join()) ?? compile(db, names);
    const parameters = statement.parameters.map((each) =>
      each instanceof Placeholder ? values[each.name] : each,
    );
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
