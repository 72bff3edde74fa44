import type { Channels } from '@city/contract';
import { addMs, DAY_MS } from '@city/domain';
import { sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { found } from '../../platform/refusal.ts';

const selectChannels = (
  db: Database,
  { userId, signInId, now }: { userId: string; signInId: string; now: Date },
) =>
  db
    .selectFrom('users')
    .leftJoin('notification_channels', 'user_id', 'id')
    .select([
      'email',
      sql<string | null>`(select address from email_confirmations
          where user_id = ${userId} and expires_at > ${now})`.as('pendingEmail'),
      sql<string | null>`(select address from email_confirmations
        where user_id = ${userId} and expires_at between ${addMs(now, -DAY_MS)} and ${now})`.as(
        'expiredEmail',
      ),
      sql<boolean>`wants_push is not false`.as('wantsPush'),
      sql<boolean>`wants_email is not false`.as('wantsEmail'),
      sql<boolean>`exists (select from push_tokens where sign_in_id = ${signInId} and is_reachable)`.as(
        'hasPushToken',
      ),
    ])
    .where('id', '=', userId);

export async function readChannels(
  db: Database,
  userId: string,
  signInId: string,
  now: Date,
): Promise<Channels> {
  return found(await selectChannels(db, { userId, signInId, now }).executeTakeFirst());
}

export async function saveChannels(
  db: Database,
  userId: string,
  changes: Updateable<Tables['notification_channels']>,
): Promise<void> {
  const row = { ...changes, user_id: userId };
  await db
    .insertInto('notification_channels')
    .values(row)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(row))
    .execute();
}

/** A token moves to whoever signed in on that phone last, and a sign-in keeps only its latest token. */
export function registerPhone(
  db: Database,
  userId: string,
  signInId: string,
  token: string,
): Promise<void> {
  return inUserTransaction(db, userId, async (tx) => {
    await tx
      .deleteFrom('push_tokens')
      .where('sign_in_id', '=', signInId)
      .where('token', '<>', token)
      .execute();
    await tx
      .insertInto('push_tokens')
      .values({ token, sign_in_id: signInId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sign_in_id: signInId }))
      .execute();
  });
}

export async function forgetPhones(db: Database, deadTokens: string[]): Promise<void> {
  await db
    .deleteFrom('push_tokens')
    .where('token', '=', sql<string>`any(${deadTokens})`)
    .execute();
}

/** An unreachable phone sets its own reminders. It is still sent to, so that a receipt can clear it. */
export async function markPhones(
  db: Database,
  tokens: string[],
  { isReachable }: { isReachable: boolean },
): Promise<void> {
  await db
    .updateTable('push_tokens')
    .set({ is_reachable: isReachable })
    .where('token', '=', sql<string>`any(${tokens})`)
    .where('is_reachable', '<>', isReachable)
    .execute();
}
