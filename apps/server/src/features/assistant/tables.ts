import type { Generated } from 'kysely';
import type { Reply } from './chat-assistant.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    chat_turns: {
      user_id: string;
      id: string;
      position: Generated<number>;
      message: string;
      reply_id: Generated<string>;
      reply: Reply;
      created_at: Date;
    };
  }
}
