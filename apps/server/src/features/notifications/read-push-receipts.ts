import { addMinutes, addMs, DAY_MS } from '@city/domain';
import { sql } from 'kysely';
import { PUSH_LIMITS, type PushOutcome } from '../../integrations/notifier/index.ts';
import { claimBatch } from '../../platform/jobs/sweeps.ts';
import { forgetPhones, markPhones } from './channels.ts';
import type { NotificationsContext } from './context.ts';

/** Expo advises waiting this long for a receipt, and erases it after a day. */
export const RECEIPT_MINUTES = 15;

const tokensOf = (pushes: { token: string }[]) => pushes.map(({ token }) => token);

/** For tickets and receipts alike: logs failures, notes tokens that fail, and gives what to send again. */
export async function handlePushOutcomes<Push extends { token: string; outcome: PushOutcome }>(
  { db, log }: NotificationsContext,
  pushes: Push[],
): Promise<Push[]> {
  const {
    deadToken = [],
    unreachable = [],
    tryAgain = [],
  } = Object.groupBy(pushes, ({ outcome }) => outcome.result);
  const reasons = pushes.flatMap(({ outcome }) =>
    outcome.result === 'accepted' ? [] : outcome.reason,
  );
  if (reasons.length > 0)
    log.warn({ count: reasons.length, reasons: [...new Set(reasons)] }, 'pushes failed');
  if (deadToken.length > 0) await forgetPhones(db, tokensOf(deadToken));
  if (unreachable.length > 0) await markPhones(db, tokensOf(unreachable), { isReachable: false });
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
  while ((await readBatch(context, now)) === PUSH_LIMITS.receiptsPerCall);
}

async function readBatch(context: NotificationsContext, now: Date): Promise<number> {
  const { db } = context;
  const due = db.selectFrom('push_tickets').select('id').where('check_at', '<=', now);
  const tickets = await db
    .updateTable('push_tickets')
    .set({ check_at: addMinutes(now, RECEIPT_MINUTES) })
    .where('id', '=', claimBatch(due, PUSH_LIMITS.receiptsPerCall))
    .returning(['id', 'token'])
    .execute();
  if (tickets.length === 0) return 0;

  const ids = tickets.map(({ id }) => id);
  const receipts = await context.notifier.readPushReceipts(ids);
  const answered = tickets.flatMap((ticket) => {
    const outcome = receipts.get(ticket.id);
    return outcome ? { ...ticket, outcome } : [];
  });
  const arrived = answered.filter(({ outcome }) => outcome.result === 'accepted');
  await markPhones(db, tokensOf(arrived), { isReachable: true });
  const toResend = (await handlePushOutcomes(context, answered)).map(({ id }) => id);

  await sql`
    with answered as (delete from push_tickets where id = any(${[...receipts.keys()]}) returning *)
    insert into deliveries (notification_id, channel, address, due_at)
    select notification_id, 'push', token, ${now} from answered where id = any(${toResend})
  `.execute(db);
  return tickets.length;
}
