import { isArabic } from '../basics/language.ts';

const list = (words: string) => ['', ...words.split(' ')];

const CONJUNCTIONS = list('و ف');
/** Articles and prepositions, then the marks of person and tense in formal and spoken Arabic. */
const PREFIXES = list('ال بال لل عال هال فال ب ل ا ي ت ن با بت بي بن ح ه حا ها حت هت هي سا لا');
const SUFFIXES = list('ي ه ها ك كم نا هم ني لي لنا لها وا و ون ين ت ات اتي يه ولي هولي هالي');
const MIN_STEM_LETTERS = 3;

function arabicStems(word: string): string[] {
  const starts = CONJUNCTIONS.flatMap((first) => PREFIXES.map((second) => first + second)).filter(
    (start) => word.startsWith(start),
  );
  const ends = SUFFIXES.filter((end) => word.endsWith(end));
  return starts.flatMap((start) =>
    ends.flatMap((end) => {
      const stem = word.slice(start.length, word.length - end.length);
      // A suffix opens the closed ta (رخصتي), and the plural replaces it (بوابات).
      const closed = end.startsWith('ات') ? `${stem}ه` : stem.replace(/ت$/, end ? 'ه' : 'ت');
      const isSafelyShort = ['', 'ا', 'و', 'ال'].includes(start) && ['', 'لي'].includes(end);
      return [stem, closed].filter(
        (form) => form.length >= MIN_STEM_LETTERS - Number(isSafelyShort),
      );
    }),
  );
}

function englishStems(word: string): string[] {
  const [, stem = '', ending] = /^([a-z]{3,}?)(s|es|ed|ing)$/.exec(word) ?? [];
  if (!ending) return [];
  return ending === 's' ? [stem] : [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1')];
}

/** The word, then what it might be without its prefixes and suffixes, the least cut first. */
export function formsOf(word: string): string[] {
  const stems = isArabic(word) ? arabicStems(word) : englishStems(word);
  return [...new Set([word, ...stems.sort((a, b) => b.length - a.length)])];
}

/** Each sound, then the ways it is written in Latin and in Arabic letters. Pairs of letters come first. */
const SOUNDS = [
  'X kh 5 خ',
  'C sh ch ش',
  'G gh غ',
  'T th t 6 ت ث ط',
  'D dh d د ض',
  'K k q 8 2 c ك ق',
  'J j g ج',
  'S s 9 س ص',
  'Z z ز ذ ظ',
  'H h 7 ح ه',
  'A 3 ع',
  'B b p ب',
  'F f v ف',
  'L l ل',
  'M m م',
  'N n ن',
  'R r ر',
].flatMap((line) => {
  const [sound = '', ...spellings] = line.split(' ');
  return spellings.map((spelling) => [spelling, sound] as const);
});
const SOUND_OF = new Map(SOUNDS);

/** A word's consonants, by which Arabic in Latin letters finds its Arabic: `rokhsa` and `رخصه` are both RXS. */
export function soundOf(word: string): string {
  const letters = word.replace(/(?:[ae]h|ه)$/, '').match(/[kscgtd]h|./g) ?? [];
  return letters
    .map((letter) => SOUND_OF.get(letter) ?? '')
    .join('')
    .replace(/(.)\1+/g, '$1');
}
