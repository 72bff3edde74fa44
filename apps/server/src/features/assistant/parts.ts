import type { Action, ActionName, Format, HelpTopic, Locale, Localised } from '@city/domain';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Understanding } from './matcher/understand.ts';
import type { Situation } from './rules/rule.ts';

export interface Asking extends Context, Omit<Understanding, 'actions'> {
  registry: Registry;
  userId: string;
  locale: Locale;
  format: Format;
  params: Action['params'];
  /** One of Help's short answers, in the reply's language. */
  helpOn: (topic: HelpTopic) => Promise<string>;
}

/**
 * What is said above an action's button: always the same words, or lines about this user. The
 * first answers what was asked.
 */
export type Answers = Record<
  ActionName,
  Localised | ((asking: Asking) => string[] | Promise<string[]>)
>;

export interface AssistantParts {
  answers: Answers;
  situations: Record<Situation, (context: Context, userId: string) => Promise<boolean>>;
}
