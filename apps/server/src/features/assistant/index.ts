export type { ChatAssistant } from './chat-assistant.ts';
export { assistantFeature } from './feature.ts';
export { createRuleAssistant } from './rule-assistant.ts';
