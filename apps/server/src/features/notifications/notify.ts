import { randomUUID } from 'node:crypto';
import {
  addMs,
  DAY_MS,
  dubaiDate,
  HOUR_MS,
  startOfDubaiDay,
  type NotificationText,
} from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inBatches } from '../../platform/jobs/sweeps.ts';

const USUAL_LIFE_MS = 3 * DAY_MS;
const WAKING_HOUR = 8;

export const morningOf = (now: Date) =>
  addMs(startOfDubaiDay(dubaiDate(now)), WAKING_HOUR * HOUR_MS);

interface Message {
  userId: string;
  now: Date;
  text: NotificationText;
  /** The screen that it opens. */
  link: string;
  /** When it stops being worth sending. */
  expiresAt?: Date;
  /** Push and mail wait for this. The inbox does not. */
  notBefore?: Date;
}

/**
 * Puts one message or many in their users' inboxes, and queues them for each channel. It commits
 * with the action behind it and calls nobody, so a failed send can never fail that action.
 */
export async function notify(tx: Database, messages: Message | Message[]): Promise<void> {
  const rows = [messages].flat().map(({ userId, now, text, link, expiresAt, notBefore }) => ({
    id: randomUUID(),
    user_id: userId,
    text,
    link,
    created_at: now,
    expires_at: expiresAt ?? addMs(now, USUAL_LIFE_MS),
    due_at: notBefore && notBefore > now ? notBefore : now,
  }));
  if (rows.length === 0) return;

  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)}::json) as message (
        id uuid, user_id uuid, text jsonb, link text,
        created_at timestamptz, expires_at timestamptz, due_at timestamptz)),
    added as (
      insert into notifications (id, user_id, text, link, created_at, expires_at)
      select id, user_id, text, link, created_at, expires_at from given)
    insert into deliveries (notification_id, channel, address, due_at)
    select id, 'push', token, due_at from given
      join registered_phones using (user_id) left join notification_channels using (user_id)
      where wants_push is not false
    union all
    select id, 'email', email, due_at from given join notification_channels using (user_id)
      where wants_email and email is not null
  `.execute(tx);
}

/** Stops what is still waiting for its hour about one screen, when later news has made it untrue. */
export async function dropWaitingNews(
  tx: Database,
  { userId, link, now }: Pick<Message, 'userId' | 'link' | 'now'>,
): Promise<void> {
  await tx
    .deleteFrom('deliveries')
    .using('notifications')
    .whereRef('notifications.id', '=', 'notification_id')
    .where((eb) => eb.and({ user_id: userId, link, failures: 0 }))
    .where('due_at', '>', now)
    .execute();
}

/** For reminders that a date brings. `claim` marks and gives one batch. */
export async function remindFromMorning(
  { db, clock }: Context,
  claim: (tx: Database, today: string) => Promise<Omit<Message, 'now'>[]>,
): Promise<void> {
  const now = clock.now();
  if (now < morningOf(now)) return;
  await inBatches(db, async (tx) => {
    const reminders = (await claim(tx, dubaiDate(now))).map((one) => ({ ...one, now }));
    await notify(tx, reminders);
    return reminders.length;
  });
}
