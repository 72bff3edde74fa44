import type { Dashboard } from '@city/contract';
import { keysOf, recordOf } from '@city/domain';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { askTogether } from '../../platform/database/ask-together.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { DashboardParts } from './parts.ts';

/** Each feature lends its own query, and together they make one round trip. */
export function createDashboardReader({ db, clock, home }: Context & DashboardParts) {
  const names = keysOf(home);
  const selectHomes = compileOnce((from, { askedJson }: Params<{ askedJson: string }>) => {
    const asked = sql<{ place: number }>`rows from (
      jsonb_to_recordset(${askedJson}) as ("userId" uuid, now timestamptz)) with ordinality`;
    const owner = { userId: sql<string>`asked.who`, now: sql<Date>`asked.moment` };
    const fields = names.map((name) => home[name].select(from, owner).as(name));
    // As one column, which the driver parses faster than a column for each field.
    return from
      .selectFrom(asked.as<'asked'>(sql`asked (who, moment, place)`))
      .select(jsonObjectFrom(from.selectNoFrom(fields)).$notNull().as('fields'))
      .orderBy('place');
  });
  const read = askTogether((asked: { userId: string; now: Date }[]) =>
    selectHomes(db, { askedJson: JSON.stringify(asked) }),
  );

  return async (userId: string): Promise<Dashboard> => {
    const now = clock.now();
    const { fields } = await read({ userId, now });
    return recordOf(
      names,
      (name) => home[name].present?.(fields[name] as never, now) ?? fields[name],
    ) as Dashboard;
  };
}

export type DashboardReader = ReturnType<typeof createDashboardReader>;
