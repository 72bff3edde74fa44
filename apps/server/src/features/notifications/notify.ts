import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS, type NotificationText } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

const USUAL_LIFE_MS = 3 * DAY_MS;

interface Message {
  userId: string;
  now: Date;
  text: NotificationText;
  /** The screen that it opens. */
  link: string;
  /** When it stops being worth sending. */
  expiresAt?: Date;
}

/**
 * Puts one message or many in their users' inboxes, and queues them for each channel. It commits
 * with the action behind it and calls nobody, so a failed send can never fail that action.
 */
export async function notify(tx: Database, messages: Message | Message[]): Promise<void> {
  const rows = [messages].flat().map(({ userId, now, text, link, expiresAt }) => ({
    id: randomUUID(),
    user_id: userId,
    text,
    link,
    created_at: now,
    expires_at: expiresAt ?? addMs(now, USUAL_LIFE_MS),
  }));
  if (rows.length === 0) return;

  await sql`
    with added as (
      insert into notifications (id, user_id, text, link, created_at, expires_at)
      select id, user_id, text, link, created_at, expires_at
      from json_populate_recordset(null::notifications, ${JSON.stringify(rows)}::json)
      returning id, user_id, created_at)
    insert into deliveries (notification_id, channel, address, due_at)
    select id, 'push', token, created_at from added
      join registered_phones using (user_id) left join notification_channels using (user_id)
      where wants_push is not false
    union all
    select id, 'email', email, created_at from added join notification_channels using (user_id)
      where wants_email and email is not null
  `.execute(tx);
}
