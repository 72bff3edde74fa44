import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';

export interface Delivery {
  id: number;
  notificationId: string;
  address: string;
  wording: { title: string; body: string };
  link: string;
  expiresAt: Date;
}

/** Resolves to the deliveries that are worth another try. */
type Send = (tx: Database, deliveries: Delivery[]) => Promise<Delivery[]>;

/** Asked at sending too, since the user may have signed out or changed address while it waited. */
const isStillTheirs = sql<boolean>`case channel
  when 'push' then exists (select from registered_phones where token = address and user_id = users.id)
  else exists (select from notification_channels where email = address and user_id = users.id) end`;

function selectDue(tx: Database, channel: 'push' | 'email', batchSize: number, now: Date) {
  return tx
    .selectFrom('deliveries')
    .innerJoin('notifications', 'notifications.id', 'notification_id')
    .innerJoin('users', 'users.id', 'user_id')
    .select([
      'deliveries.id',
      'notification_id as notificationId',
      'address',
      'link',
      'expires_at as expiresAt',
    ])
    .select([
      sql<Delivery['wording']>`text -> locale`.as('wording'),
      isStillTheirs.as('isStillTheirs'),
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
  { db, clock }: Context,
  channel: 'push' | 'email',
  batchSize: number,
  send: Send,
): Promise<void> {
  const sendBatch = async (tx: Database): Promise<number> => {
    const { rows } =
      await sql`select where pg_try_advisory_xact_lock(hashtextextended(${`outbox ${channel}`}, 0))`.execute(
        tx,
      );
    const now = clock.now();
    const due = rows.length > 0 ? await selectDue(tx, channel, batchSize, now) : [];
    if (due.length === 0) return 0;

    const failed = new Set(
      await send(
        tx,
        due.filter((delivery) => delivery.isStillTheirs && delivery.expiresAt > now),
      ),
    );
    const among = (deliveries: Delivery[]) =>
      sql<boolean>`id = any(${deliveries.map(({ id }) => id)})`;
    await tx
      .deleteFrom('deliveries')
      .where(among(due.filter((delivery) => !failed.has(delivery))))
      .execute();
    await tx
      .updateTable('deliveries')
      .set({
        failures: sql`failures + 1`,
        due_at: sql`${now}::timestamptz + interval '5 seconds' * 2 ^ least(failures, 9)`,
      })
      .where(among([...failed]))
      .execute();
    return due.length;
  };

  while ((await db.transaction().execute(sendBatch)) === batchSize);
}
