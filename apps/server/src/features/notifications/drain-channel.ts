import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { withLease } from '../../platform/database/leases.ts';

export interface Delivery {
  id: number;
  notificationId: string;
  address: string;
  wording: { title: string; body: string };
  link: string;
  expiresAt: Date;
}

/** Resolves to the deliveries that are worth another try. */
type Send = (deliveries: Delivery[]) => Promise<Delivery[]>;

/** Asked at sending too: the user may have signed out, changed address or switched off while it waited. */
const isStillWanted = sql<boolean>`case channel
  when 'push' then wants_push is not false
    and exists (select from registered_phones where token = address and user_id = users.id)
  else wants_email and email = address end`;

function selectDue(db: Database, channel: 'push' | 'email', batchSize: number, now: Date) {
  return db
    .selectFrom('deliveries')
    .innerJoin('notifications', 'notifications.id', 'notification_id')
    .innerJoin('users', 'users.id', 'user_id')
    .leftJoin('notification_channels', 'notification_channels.user_id', 'users.id')
    .select([
      'deliveries.id',
      'notification_id as notificationId',
      'address',
      'link',
      'expires_at as expiresAt',
    ])
    .select([
      sql<Delivery['wording']>`text -> locale`.as('wording'),
      isStillWanted.as('isStillWanted'),
    ])
    .where('channel', '=', channel)
    .where('due_at', '<=', now)
    .orderBy('due_at')
    .limit(sql.lit(batchSize))
    .execute();
}

/**
 * Sends all that is due on a channel. One worker at a time does so, which lets it keep to the
 * service's rate. A worker that dies in a batch leaves that batch to be sent again.
 */
export async function drainChannel(
  context: Context,
  channel: 'push' | 'email',
  batchSize: number,
  send: Send,
): Promise<void> {
  const { db, clock } = context;
  const sendBatch = async (): Promise<number> => {
    const now = clock.now();
    const due = await selectDue(db, channel, batchSize, now);
    const failed = new Set(
      await send(due.filter((delivery) => delivery.isStillWanted && delivery.expiresAt > now)),
    );
    const among = (deliveries: Delivery[]) =>
      sql<boolean>`id = any(${deliveries.map(({ id }) => id)})`;
    await db
      .deleteFrom('deliveries')
      .where(among(due.filter((delivery) => !failed.has(delivery))))
      .execute();
    await db
      .updateTable('deliveries')
      .set({
        failures: sql`failures + 1`,
        due_at: sql`${now}::timestamptz + interval '5 seconds' * 2 ^ least(failures, 9)`,
      })
      .where(among([...failed]))
      .execute();
    return due.length;
  };

  if ((await selectDue(db, channel, 1, clock.now())).length === 0) return;
  while ((await withLease(context, `send ${channel}`, sendBatch)) === batchSize);
}
