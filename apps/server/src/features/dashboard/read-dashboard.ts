import type { Dashboard } from '@city/contract';
import { keysOf, recordOf } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import { found } from '../../platform/refusal.ts';
import type { DashboardParts } from './parts.ts';

/** Each feature lends its own query, and together they make one round trip. */
export function createDashboardReader({ db, clock, home }: Context & DashboardParts) {
  const names = keysOf(home);
  const selectFields = compileOnce((from, owner: Params<{ userId: string; now: Date }>) =>
    from.selectNoFrom(names.map((name) => home[name].select(from, owner).as(name))),
  );

  return async (userId: string): Promise<Dashboard> => {
    const now = clock.now();
    const row = found((await selectFields(db, { userId, now }))[0]);
    return recordOf(
      names,
      (name) => home[name].present?.(row[name] as never, now) ?? row[name],
    ) as Dashboard;
  };
}

export type DashboardReader = ReturnType<typeof createDashboardReader>;
