import type { Action, Locale } from '@city/domain';

export interface Reply {
  text: string;
  action?: Action;
  choices?: Action[];
  /** The message was not understood, or was not ours. */
  isMiss?: true;
}

export interface Question {
  userId: string;
  message: string;
  locale: Locale;
  /** The turn before, while the conversation is still going. */
  previous?: { message: string; reply: Reply };
}

/** It only reads, and offers screens. It never pays or changes anything. */
export interface ChatAssistant {
  reply(question: Question): Promise<Reply>;
}
