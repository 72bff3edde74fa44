import { dubaiDate, QUICK_ACCESS_SIZE, startOfDubaiDay, type ServiceKey } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Owner } from '../../platform/database/owners.ts';

type Use = { userId: string; service: ServiceKey; now: Date };

const addUse = compileOnce(
  (db, { userId, service, now, unlessUsedSince }: Params<Use & { unlessUsedSince: Date | null }>) =>
    db
      .insertInto('service_usage')
      .values({ user_id: userId, service, last_used_at: now })
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'service'])
          .doUpdateSet({ count: sql`service_usage.count + 1`, last_used_at: now })
          .where(sql<boolean>`(service_usage.last_used_at >= ${unlessUsedSince}) is not true`),
      ),
);

/** Counts a completed action, in the transaction that completes it. Payments does so for every product. */
export async function countUse(tx: Database, use: Use): Promise<void> {
  await addUse(tx, { ...use, unlessUsedSince: null });
}

export async function countVisit(db: Database, visit: Use): Promise<void> {
  const midnight = startOfDubaiDay(dubaiDate(visit.now));
  await addUse(db, { ...visit, unlessUsedSince: midnight });
}

export const mostUsedServices = ({ userId }: Owner) => sql<ServiceKey[]>`array(
  select service from service_usage where user_id = ${userId}
  order by count desc, last_used_at desc, service limit ${sql.lit(QUICK_ACCESS_SIZE)})`;
