import { normaliseLine, textLength } from '../basics/typed-input.ts';
import { oneOf, type Check } from '../services/define-service.ts';
import { DECLARED } from '../services/index.ts';

export const MAX_CHAT_MESSAGE_LENGTH = 500;

export const isChatMessage = (typed: string) =>
  normaliseLine(typed) !== '' && textLength(typed.trim()) <= MAX_CHAT_MESSAGE_LENGTH;

/** The screens that the assistant can offer, with the check of each thing that it may fill in. */
const PARAMETERS = {
  ...DECLARED.actions,
  documents: { kind: oneOf(['licence', 'registration', 'permit', 'receipt']) },
  history: {},
  settings: {},
} satisfies Record<string, Record<string, Check>>;

export type ActionName = keyof typeof PARAMETERS;
export const ACTION_NAMES = Object.keys(PARAMETERS) as ActionName[];

/** Names each of Help's short answers, which the assistant gives too. */
export type HelpTopic = (typeof DECLARED.helpTopics)[number];

export interface Action {
  name: ActionName;
  /** `amount` is in whole dirhams. */
  params: {
    zone?: string;
    minutes?: number;
    amount?: number;
    type?: string;
    kind?: string;
    category?: string;
  };
}

/** Whether this release knows the action, and its parameters would pass if they were typed. */
export function isAction(action: { name: string; params: object }): action is Action {
  if (!ACTION_NAMES.includes(action.name as ActionName)) return false;
  const checks = new Map<string, Check>(Object.entries(PARAMETERS[action.name as ActionName]));
  return Object.entries(action.params).every(([key, value]) => checks.get(key)?.(value));
}
