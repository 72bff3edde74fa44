import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { routes } from './routes.ts';
import { createRuleAssistant } from './rule-assistant.ts';

export type { ChatAssistant } from './chat-assistant.ts';
export type { Answers, Asking } from './parts.ts';
export type { Period } from './vocabulary/periods.ts';

export const assistant = defineFeature({
  routes: [(context) => routes({ ...context, assistant: createRuleAssistant(context) })],
  personalData: {
    chat_turns: { rows: ownRows, retention: { from: 'created_at', days: 'CHAT_RETENTION_DAYS' } },
  },
});
