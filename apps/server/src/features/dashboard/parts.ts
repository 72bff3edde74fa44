import type { Dashboard } from '@city/contract';
import type { AliasableExpression, Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';

type Select<Query> = (db: Database, owner: OwnerAsOf) => Query;

interface HomeField<Value> {
  /** It becomes part of Home's one statement. */
  select: Select<AliasableExpression<unknown>>;
  present?: (selected: never, now: Date) => Value;
}

export interface DashboardParts {
  home: { [Name in keyof Dashboard]: HomeField<Dashboard[Name]> };
}

/** `asOf` derives what time changes, such as a status. */
export const homeList = <Row, Shown = Row>(
  select: Select<Expression<Row>>,
  asOf: (row: Row, now: Date) => Shown = (row) => row as unknown as Shown,
): HomeField<NoInfer<Shown>[]> => ({
  select: (db, owner) => jsonArrayFrom(select(db, owner)),
  present: (rows: Row[], now) => rows.map((row) => asOf(row, now)),
});
