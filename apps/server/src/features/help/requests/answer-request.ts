import { formats, linkTo } from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { OwnedKey } from '../../../platform/database/owners.ts';
import { decideCase, recordStep, type Decision } from '../../cases/index.ts';
import { notify } from '../../notifications/index.ts';
import { readRequest } from './read-requests.ts';
import { readMessage } from './write-request.ts';

const news = (reference: string) => ({
  en: { title: 'We have replied to your request', body: `Open ${reference} to read the reply.` },
  ar: { title: 'رددنا على طلبك', body: `افتح الطلب ${formats.ar.code(reference)} لقراءة الرد.` },
});

export const takeRequest = (context: Context, decision: Decision) =>
  decideCase(context, 'request', decision, async (tx, { id, now }) => {
    await recordStep(tx, id, { status: 'inProgress', now, staffId: decision.staffId });
    return { action: 'caseTaken' };
  });

interface Message {
  /** Lets the console find its reply in the conversation. */
  messageId?: string;
  text: string;
}

async function addReply(
  tx: Database,
  { id, userId, now }: OwnedKey & { now: Date },
  staffId: string,
  { messageId, text }: Message,
) {
  const { reference, messages } = await readRequest(tx, { userId, id });
  const last = messages.at(-1);
  // An agent who never heard that it arrived sends it again.
  if (last?.isFromStaff && last.text === text) return;
  if (messages.some((message) => message.id === messageId)) return;
  await tx
    .insertInto('help_messages')
    .values({ id: messageId, request_id: id, staff_id: staffId, text, at: now })
    .execute();
  await notify(tx, {
    userId,
    now,
    text: news(reference),
    link: linkTo('/help/requests/:id', { id }),
  });
}

export const replyToRequest = (
  context: Context,
  { messageId, text, isFinal, ...decision }: Decision & Message & { isFinal: boolean },
) =>
  decideCase(context, 'request', decision, async (tx, { id, userId, now }) => {
    const { staffId } = decision;
    await addReply(tx, { id, userId, now }, staffId, { messageId, text: readMessage(text) });
    await recordStep(tx, id, {
      now,
      staffId,
      ...(isFinal ? { status: 'answered', queue: 'leave' } : { status: 'inProgress' }),
    });
    return { action: 'requestAnswered' };
  });
