import type { ChatAssistant } from '../../apps/server/src/features/assistant/index.ts';

/** For tests of the thread that should not depend on what the matcher understands. */
export const fixedAssistant: ChatAssistant = {
  reply: async () => ({ text: 'A fixed reply.', action: { name: 'history', params: {} } }),
};
