import { intents } from './intents.ts';
import { roadEvents } from './road-events.ts';
import { subjects } from './subjects.ts';
import { troubles } from './troubles.ts';

/**
 * What people call our services, for the assistant and for Services' search. Each concept has its
 * words and phrases, separated by commas or line ends. List a word's plain form: case, diacritics,
 * and the usual prefixes and suffixes are dealt with for you.
 */
export const SERVICE_WORDS = { ...subjects, ...roadEvents, ...troubles, ...intents };
export type ServiceConcept = keyof typeof SERVICE_WORDS;
