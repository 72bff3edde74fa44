import { isArabic } from '@city/domain';
import { CLAUSE_END, splitWords } from '@city/domain/vocabulary';
import type { Concept } from '../vocabulary/index.ts';
import { isListed, meanings, phrasesByFirstWord, readingsOf, type Meaning } from './lexicon.ts';

/** A word or phrase of the message, with what it means. */
export interface Term extends Meaning {
  text: string;
  zoneCode?: string;
  /** Read as a typo, or as Arabic in Latin letters. */
  isGuess?: boolean;
}

export const means = (term: Term | undefined, ...concepts: Concept[]) =>
  concepts.some((concept) => term?.concepts.includes(concept));

// prettier-ignore
export const VERBS: Concept[] = [
  'extend', 'end', 'start', 'renew', 'recharge', 'link', 'remove', 'cancel', 'book', 'apply', 'report', 'add',
];

export const isUnknown = ({ concepts, value, zoneCode, text }: Term) =>
  concepts.length === 0 && value === undefined && !zoneCode && text.length > 1;

/** Among words that we do not know, a guess is likely to be one more of them. */
export function countUnknown(terms: Term[]): number {
  const unknown = terms.filter(isUnknown).length;
  return unknown > 1 ? unknown + terms.filter(({ isGuess }) => isGuess).length : unknown;
}

const ENGLISH =
  /\b(i|where|when|why|who|with|the|is|are|my|to|for|of|how|what|can|do|you|in|on|me|it|and)\b/;
const PAST_ENDING = /(ed|ت|ته|تها)$/;
const ZONE_LETTERS: Record<string, string> = { ايه: 'a', اي: 'a', بي: 'b', سي: 'c', دي: 'd' };

/** `332c`, `z214`, or either in two parts. Gives the code and how many words it took. */
function zoneCodeAt(words: string[], at: number): [code: string, length: number] | undefined {
  const [word = '', next = ''] = words.slice(at, at + 2);
  if (/^(\d{3}[a-z]{1,2}|z\d{3})$/.test(word)) return [word, 1];
  const joined = word + (ZONE_LETTERS[next] ?? next);
  return /^(\d{3}[a-gj-lwx]p?|z\d{3})$/.test(joined) && /^(z|\d{3})$/.test(word)
    ? [joined, 2]
    : undefined;
}

function wordTerm(text: string, readings: string[]): Term {
  if (text === CLAUSE_END) return { text, concepts: ['but'] };
  if (/^[\d.]+$/.test(text)) return { text, concepts: [], value: Number(text) };
  const reading = readings.find((word) => meanings.has(word)) ?? '';
  const { concepts = [], value } = meanings.get(reading) ?? {};
  const isPossessive = isArabic(reading) && /[^ل]ي$/.test(text) && !reading.endsWith('ي');
  const term = { text, value, concepts: [...concepts], isGuess: reading !== '' && !isListed(text) };
  if (isPossessive) term.concepts.push('my');
  if (means(term, ...VERBS) && PAST_ENDING.test(text) && !PAST_ENDING.test(reading))
    term.concepts.push('done');
  return term;
}

export function termsOf(message: string): Term[] {
  const words = splitWords(message);
  const isArabicInLatin = !ENGLISH.test(words.join(' '));
  const readings = words.map((word) =>
    readingsOf(word, isArabicInLatin || /[a-z][2357][a-z]/.test(word)),
  );

  const terms: Term[] = [];
  for (let at = 0; at < words.length;) {
    const own = readings[at] ?? [];
    const [phrase] = own
      .flatMap((reading) => phrasesByFirstWord.get(reading) ?? [])
      .filter((candidate) =>
        candidate.every((word, offset) => readings[at + offset]?.includes(word)),
      )
      .sort((a, b) => b.length - a.length);
    const [zoneCode, length = phrase?.length ?? 1] = zoneCodeAt(words, at) ?? [];
    const parts = words
      .slice(at, at + length)
      .map((word, offset) => wordTerm(word, readings[at + offset] ?? []));
    const text = parts.map((part) => part.text).join(' ');

    if (zoneCode) terms.push({ text, concepts: [], zoneCode: zoneCode.toUpperCase() });
    else if (phrase) {
      const { concepts = [], value } = meanings.get(phrase.join(' ')) ?? {};
      const inherited = (['my', 'done'] as const).filter(
        (concept) => !concepts.includes('filler') && parts.some((part) => means(part, concept)),
      );
      terms.push({ text, value, concepts: [...concepts, ...inherited] });
    } else terms.push(...parts);
    at += length;
  }
  return terms;
}
