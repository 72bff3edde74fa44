import { SERVICE_WORDS } from '@city/domain/vocabulary';
import { days } from './days.ts';
import { foreign } from './foreign.ts';
import { grammar } from './grammar.ts';
import { numberCues } from './numbers.ts';

export { NUMBER_WORDS } from './numbers.ts';

/**
 * The services' words, and those that only a sentence needs. Small typos are dealt with for you.
 * The longest phrase wins, and one listed under several concepts means them all.
 */
export const VOCABULARY = { ...SERVICE_WORDS, ...grammar, ...numberCues, ...days, foreign };
export type Concept = keyof typeof VOCABULARY;
