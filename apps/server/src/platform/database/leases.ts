import { addMs, MINUTE_MS } from '@city/domain';
import type { Context } from '../context.ts';

declare module './connection.ts' {
  interface Tables {
    leases: { name: string; expires_at: Date };
  }
}

/** Longer than any work under a lease takes. It is also how long a dead process keeps one. */
const LEASE_MS = MINUTE_MS;

/**
 * A lock that holds no connection, for work that calls an outside service. Undefined, with nothing
 * done, while another has it.
 */
export async function withLease<T>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  name: string,
  work: () => Promise<T>,
): Promise<T | undefined> {
  const now = clock.now();
  const lease = { name, expires_at: addMs(now, LEASE_MS) };
  const taken = await db
    .insertInto('leases')
    .values(lease)
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet(lease).where('leases.expires_at', '<=', now),
    )
    .returning('name')
    .executeTakeFirst();
  if (!taken) return undefined;
  try {
    return await work();
  } finally {
    await db
      .deleteFrom('leases')
      .where((eb) => eb.and(lease))
      .execute();
  }
}
