import { isArabic } from '@city/domain';
import { formsOf, phrasesIn, soundOf } from '@city/domain/vocabulary';
import { distance } from 'fastest-levenshtein';
import { NUMBER_WORDS, VOCABULARY, type Concept } from '../vocabulary/index.ts';

export interface Meaning {
  concepts: Concept[];
  value?: number;
}

const keysIn = (entry: string) => phrasesIn(entry).map((words) => words.join(' '));

/** By phrase, with its words joined by spaces. */
export const meanings = new Map<string, Meaning>();
for (const [concept, entry] of Object.entries(VOCABULARY)) {
  for (const phrase of keysIn(entry))
    meanings.set(phrase, {
      concepts: [...(meanings.get(phrase)?.concepts ?? []), concept as Concept],
    });
}
for (const [value, entry] of Object.entries(NUMBER_WORDS)) {
  for (const phrase of keysIn(entry))
    meanings.set(phrase, { concepts: [], ...meanings.get(phrase), value: Number(value) });
}

const phrases = [...meanings.keys()]
  .map((phrase) => phrase.split(' '))
  .sort((a, b) => b.length - a.length);
export const phrasesByFirstWord = Map.groupBy(
  phrases.filter((words) => words.length > 1),
  ([first]) => first,
);

const MIN_TYPO_LETTERS = 5;
const TWO_TYPOS_LETTERS = 8;

const knownWords = new Set(phrases.flat());
/** A guess is never allowed to make a request someone else's, or to invent a number or an emergency. */
const guessable = new Set(
  [...knownWords].filter((word) => {
    const { concepts = [], value } = meanings.get(word) ?? {};
    return value === undefined && !concepts.includes('foreign') && !concepts.includes('emergency');
  }),
);
const byFirstLetter = Map.groupBy(guessable, (word) => word[0]);
const bySound = Map.groupBy([...guessable].filter(isArabic), soundOf);

const KEY_ROWS = 'qwertyuiop asdfghjkl zxcvbnm ضصثقفغعهخحج شسيبلاتنمكط ظذدزرو';

/** The word with two letters swapped, a doubled one dropped, or a key's neighbour pressed. */
function slipsOf(word: string): string[] {
  return Array.from(word.slice(1)).flatMap((letter, at) => {
    const [head, last, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 2)];
    const key = KEY_ROWS.indexOf(letter);
    const neighbours = key < 0 ? [] : [KEY_ROWS[key - 1], KEY_ROWS[key + 1]];
    const others = letter === last ? ['', ...neighbours] : neighbours;
    return [
      head + letter + last + tail,
      ...others.map((other) => head + last + (other ?? letter) + tail),
    ];
  });
}

function respell(word: string): string[] {
  if (word.length < MIN_TYPO_LETTERS - 1) return [];

  const close = (byFirstLetter.get(word[0]) ?? [])
    .filter((known) => Math.abs(known.length - word.length) <= 2)
    .map((known) => ({ known, typos: distance(word, known) }))
    .filter(({ known, typos }) => {
      // One changed letter in a short word is usually another word: "print" and "point".
      const letters = known.length - Number(known.length === word.length);
      return letters >= MIN_TYPO_LETTERS && typos <= (letters >= TWO_TYPOS_LETTERS ? 2 : 1);
    })
    .sort((a, b) => a.typos - b.typos);
  return [
    ...slipsOf(word).filter((slip) => guessable.has(slip)),
    ...close.map(({ known }) => known),
  ].slice(0, 1);
}

function transliterate(word: string): string[] {
  const sound = soundOf(word);
  const sounds = [
    sound,
    sound.replace(/T$/, ''),
    sound.replace(/^(BL|[LBN])/, ''),
    sound.replace(/^L|T$/g, ''),
  ];
  return sounds.flatMap((each) => (each.length >= 3 ? (bySound.get(each) ?? []) : []));
}

export const isListed = (word: string) => formsOf(word).some((form) => knownWords.has(form));

/** The listed words that a typed one may stand for, the likeliest first. */
export function readingsOf(word: string, isArabicInLatin: boolean): string[] {
  // "Parking" is no form of the "park" in "theme park", nor "fined" of the "fine" in "was fine".
  const forms = /(ed|ing)$/.test(word) && meanings.has(word) ? [word] : formsOf(word);
  const known = forms.filter((form) => knownWords.has(form));
  if (known.length > 0 || /^z?\d{2,}/.test(word)) return known;
  const plain = word.replace(/^(?:[وب]?ال|لل)/, '');
  const bySpelling = [...new Set([word, plain, word.replace(/s$/, '')])].flatMap(respell);
  return isArabicInLatin && !isArabic(word) ? [...bySpelling, ...transliterate(word)] : bySpelling;
}
