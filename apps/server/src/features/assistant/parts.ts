import type { Action, ActionName, Format, Locale, Localised } from '@city/domain';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { Understanding } from './matcher/understand.ts';

export interface Asking extends Context, Omit<Understanding, 'actions'> {
  registry: Registry;
  userId: string;
  locale: Locale;
  format: Format;
  params: Action['params'];
}

/** What is said above an action's button: always the same words, or lines about this user. */
export type Answers = Record<
  ActionName,
  Localised | ((asking: Asking) => string[] | Promise<string[]>)
>;

export interface AssistantParts {
  answers: Answers;
}
