import { keysOf } from '@city/domain';
import { formsOf, phrasesIn } from '@city/domain/vocabulary';
import { PERIODS, type Period } from '../vocabulary/periods.ts';
import type { Term } from './terms.ts';

const phrases = keysOf(PERIODS)
  .flatMap((period) => phrasesIn(PERIODS[period]).map((words) => ({ period, words })))
  .sort((a, b) => b.words.length - a.words.length);

/** Read from the words, since a term may hold only part of a period, or more: "yesterday I". */
export function periodsIn(terms: Term[]): Period[] {
  const forms = terms.flatMap(({ text }) => text.split(' ')).map(formsOf);
  const periods = new Set<Period>();
  for (let at = 0; at < forms.length;) {
    const phrase = phrases.find(({ words }) =>
      words.every((word, offset) => forms[at + offset]?.includes(word)),
    );
    if (phrase) periods.add(phrase.period);
    at += phrase?.words.length ?? 1;
  }
  return [...periods];
}
