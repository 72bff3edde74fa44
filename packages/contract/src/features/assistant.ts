import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Exact, Id, Locale, Moment, Text } from '../shapes.ts';

/** Left open, since a newer server may offer what an older app does not know. The app checks it. */
const OpenScreen = Type.Object({
  name: Type.String(),
  params: Type.Record(Type.String(), Type.Union([Type.String(), Type.Number()])),
});

const ChatMessage = Type.Object({
  id: Id,
  role: Type.Enum(['user', 'bot']),
  text: Type.String(),
  action: Type.Union([Type.Null(), OpenScreen]),
  /** The likely services, when the assistant is unsure and so has no action. */
  choices: Type.Array(OpenScreen),
  at: Moment,
});
export type ChatMessage = Static<typeof ChatMessage>;

export const assistantEndpoints = defineEndpoints({
  'GET /v1/assistant/messages': {
    audience: 'user',
    summary: 'Read the last 100 messages of the thread, oldest first',
    response: Type.Array(ChatMessage),
  },
  'POST /v1/assistant/messages': {
    audience: 'user',
    summary: 'Send a message, and get it back with its reply; the same id is answered once',
    body: Exact({ id: Id, text: Text(2000), locale: Locale }),
    response: Type.Array(ChatMessage),
  },
});
