import { foreign } from './foreign.ts';
import { grammar } from './grammar.ts';
import { intents } from './intents.ts';
import { roadEvents } from './road-events.ts';
import { subjects } from './subjects.ts';

export { NUMBER_WORDS } from './numbers.ts';

/**
 * Each concept's words and phrases, separated by commas or line ends. List a word's plain form:
 * case, diacritics, usual prefixes and suffixes, and small typos are dealt with for you. The longest
 * phrase wins, and one listed under several concepts means them all.
 */
export const VOCABULARY = { ...subjects, ...roadEvents, ...intents, ...grammar, foreign };
export type Concept = keyof typeof VOCABULARY;
