import { addMinutes, addMs, DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { PUSH_LIMITS, type PushOutcome } from '../../integrations/notifier/index.ts';
import type { Database } from '../../platform/database/connection.ts';
import { forgetPhones } from './channels.ts';
import type { NotificationsContext } from './context.ts';

/** Expo advises waiting this long for a receipt, and erases it after a day. */
export const RECEIPT_MINUTES = 15;

/** For tickets and receipts alike: logs failures, forgets dead tokens, and gives what to send again. */
export async function handlePushOutcomes<Push extends { token: string; outcome: PushOutcome }>(
  { log }: NotificationsContext,
  tx: Database,
  pushes: Push[],
): Promise<Push[]> {
  const { deadToken = [], tryAgain = [] } = Object.groupBy(pushes, ({ outcome }) => outcome.result);
  const reasons = pushes.flatMap(({ outcome }) =>
    outcome.result === 'accepted' ? [] : outcome.reason,
  );
  if (reasons.length > 0)
    log.warn({ count: reasons.length, reasons: [...new Set(reasons)] }, 'pushes failed');
  if (deadToken.length > 0)
    await forgetPhones(
      tx,
      deadToken.map(({ token }) => token),
    );
  return tryAgain;
}

export async function readPushReceipts(context: NotificationsContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  await db
    .deleteFrom('push_tickets')
    .where('check_at', '<=', now)
    .where('sent_at', '<', addMs(now, -DAY_MS))
    .execute();
  while (
    (await db.transaction().execute((tx) => readBatch(context, tx, now))) ===
    PUSH_LIMITS.receiptsPerCall
  );
}

async function readBatch(context: NotificationsContext, tx: Database, now: Date): Promise<number> {
  const tickets = await tx
    .selectFrom('push_tickets')
    .selectAll()
    .where('check_at', '<=', now)
    .limit(PUSH_LIMITS.receiptsPerCall)
    .forUpdate()
    .skipLocked()
    .execute();
  if (tickets.length === 0) return 0;

  const ids = tickets.map(({ id }) => id);
  const receipts = await context.notifier.readPushReceipts(ids);
  const answered = tickets.flatMap((ticket) => {
    const outcome = receipts.get(ticket.id);
    return outcome ? { ...ticket, outcome } : [];
  });
  const toResend = (await handlePushOutcomes(context, tx, answered)).map(({ id }) => id);

  await sql`
    with answered as (delete from push_tickets where id = any(${[...receipts.keys()]}) returning *)
    insert into deliveries (notification_id, channel, address, due_at)
    select notification_id, 'push', token, ${now} from answered where id = any(${toResend})
  `.execute(tx);
  await tx
    .updateTable('push_tickets')
    .set({ check_at: addMinutes(now, RECEIPT_MINUTES) })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  return tickets.length;
}
