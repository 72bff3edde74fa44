// An entrance of its own, so that the app loads these words with Services and not before Home.
export { SERVICE_WORDS } from './service-words.ts';
export { searchServices } from './search-services.ts';
export { CLAUSE_END, phrasesIn, splitWords } from './split-words.ts';
export { formsOf, soundOf } from './word-forms.ts';
