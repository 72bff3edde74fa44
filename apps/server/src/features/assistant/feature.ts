import type { Feature } from '../../platform/feature.ts';
import { answer, readThread, type AssistantContext } from './conversation.ts';

export function assistantFeature(context: AssistantContext): Feature {
  return {
    routes: {
      'GET /v1/assistant/messages': ({ userId }) => readThread(context.db, userId),
      'POST /v1/assistant/messages': ({ userId, body }) => answer(context, userId, body),
    },
  };
}
