import type { Routes } from '../../platform/http/routes.ts';
import { answer, readThread, type AssistantContext } from './conversation.ts';

export const routes = (context: AssistantContext): Partial<Routes> => ({
  'GET /v1/assistant/messages': ({ userId }) => readThread(context.db, userId),
  'POST /v1/assistant/messages': ({ userId, body }) => answer(context, userId, body),
});
