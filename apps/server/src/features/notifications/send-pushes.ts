import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes, msBetween, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import { PUSH_LIMITS } from '../../integrations/notifier/index.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import type { NotificationsContext } from './context.ts';
import { drainChannel, type Delivery } from './drain-channel.ts';
import { handlePushOutcomes, RECEIPT_MINUTES } from './read-push-receipts.ts';

const { messagesPerCall, messagesPerSecond } = PUSH_LIMITS;
const BATCH_SIZE = 10 * messagesPerSecond;

export function sendPushes(context: NotificationsContext): Promise<void> {
  return drainChannel(context, 'push', BATCH_SIZE, async (deliveries) => {
    // Calls start at the allowed pace, without waiting for earlier ones to answer.
    const calls = [];
    for (let start = 0; start < deliveries.length; start += messagesPerCall) {
      const chunk = deliveries.slice(start, start + messagesPerCall);
      calls.push(sendChunk(context, chunk));
      await sleep((chunk.length * SECOND_MS) / messagesPerSecond);
    }
    const sent = (await Promise.all(calls)).flat();

    const now = context.clock.now();
    const tickets = sent.map(({ delivery, token, outcome }) => ({
      id: outcome.result === 'accepted' ? outcome.ticketId : undefined,
      notification_id: delivery.notificationId,
      token,
      sent_at: now,
      check_at: addMinutes(now, RECEIPT_MINUTES),
    }));
    await sql`
      insert into push_tickets
      select * from json_populate_recordset(null::push_tickets, ${JSON.stringify(tickets)}::json) as ticket
      where id is not null and exists (select from notifications where id = ticket.notification_id)
    `.execute(context.db);
    return (await handlePushOutcomes(context, sent)).map(({ delivery }) => delivery);
  });
}

async function sendChunk({ clock, log, notifier }: NotificationsContext, chunk: Delivery[]) {
  const pushes = chunk.map(({ address, wording, link, expiresAt }) => ({
    token: address,
    ...wording,
    link,
    ttlSeconds: Math.max(1, Math.ceil(msBetween(clock.now(), expiresAt) / SECOND_MS)),
  }));
  const outcomes = await unlessOutage(log, notifier.sendPushes(pushes));
  return chunk.map((delivery, index) => ({
    delivery,
    token: delivery.address,
    outcome: outcomes?.[index] ?? { result: 'tryAgain' as const, reason: 'no answer' },
  }));
}
