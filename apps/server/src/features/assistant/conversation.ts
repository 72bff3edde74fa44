import type { ChatMessage, InputOf } from '@city/contract';
import { addMinutes, isChatMessage, MAX_CHAT_MESSAGE_LENGTH, normaliseLine } from '@city/domain';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { maskNationalIds } from '../profile/index.ts';
import type { ChatAssistant } from './chat-assistant.ts';

const TURNS_SHOWN = 50;
/** After this long, "100" no longer continues the last subject. */
const CONVERSATION_MINUTES = 30;

export type AssistantContext = Context & { assistant: ChatAssistant };

const selectLatest = (db: Database, userId: string, count: number) =>
  db
    .selectFrom('chat_turns')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('position', 'desc')
    .limit(sql.lit(count));

function messagesOf({
  id,
  message,
  reply_id,
  reply,
  created_at,
}: Selectable<Tables['chat_turns']>): ChatMessage[] {
  const at = created_at.toISOString();
  return [
    { id, role: 'user', text: message, action: null, choices: [], at },
    {
      id: reply_id,
      role: 'bot',
      text: reply.text,
      action: reply.action ?? null,
      choices: reply.choices ?? [],
      at,
    },
  ];
}

export async function answer(
  { db, clock, assistant }: AssistantContext,
  userId: string,
  { id, text, locale }: InputOf<'POST /v1/assistant/messages'>['body'],
) {
  if (!isChatMessage(text))
    throw new Refusal('invalidRequest', {
      detail: `body/text must have 1 to ${MAX_CHAT_MESSAGE_LENGTH} characters`,
    });
  const [now, message] = [clock.now(), maskNationalIds(normaliseLine(text))];
  const previous = (await selectLatest(db, userId, 1).execute()).find(
    (turn) => addMinutes(turn.created_at, CONVERSATION_MINUTES) > now,
  );
  const reply = await assistant.reply({ userId, message, locale, previous });

  const turn = await db
    .insertInto('chat_turns')
    .values({ user_id: userId, id, message, reply, created_at: now })
    // An update that changes nothing, so that a repeated message gets its first reply.
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return messagesOf(turn);
}

export async function readThread(db: Database, userId: string): Promise<ChatMessage[]> {
  return (await selectLatest(db, userId, TURNS_SHOWN).execute()).reverse().flatMap(messagesOf);
}
