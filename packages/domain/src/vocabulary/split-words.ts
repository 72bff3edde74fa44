import { foldArabic, normaliseDigits } from '../basics/typed-input.ts';

const UNITS = 'hours?|hrs?|minutes?|mins?|aed|dhs?|dirhams?|[ap]m|km';
/** Other letters stay with their digits, as in the zone `332c` and the word `sa3a`. */
const GLUED_UNIT = new RegExp(
  `(?<=\\d)(?=(?:${UNITS})(?![a-z]))|(?<=\\b(?:aed|dhs|nol|salik|zone))(?=\\d)`,
  'g',
);

export const CLAUSE_END = ',';

/** Lower-case words in one spelling, with a comma wherever a clause ends. */
export function splitWords(text: string): string[] {
  const plain = foldArabic(normaliseDigits(text).toLowerCase())
    .replace(/['’`]/g, '')
    .replace(/(\p{L})\1{2,}/gu, '$1')
    .replace(
      /\b(\d{1,2}) ?(?:h|hrs?) ?(\d\d)(?! ?(?:aed|dh|dirham|[ap]m)) ?(?:m|mins?)?\b/g,
      '$1 h $2 min',
    )
    .replace(/\b(\d):([03]0) ?(?:h|hrs?|hours?)\b/g, '$1 h $2 min')
    .replace(/\b(\d{1,2})h\b/g, '$1 h')
    .replace(/\b([14]5|[369]0|1[258]0|2[14]0)m\b/g, '$1 min')
    .replace(/\b(\d{1,2}):\d\d\b/g, '$1 oclock')
    .replace(/1[/⁄]2/g, ' half ')
    .replace(/(?<=\d),(?=5\b)/g, '.')
    .replace(/[$€£] ?(\d+)|(\d+) ?[$€£]/g, '$1$2 dollars')
    .replace(/(?<=\d) ?[-/] ?(?=\d)/g, ' or ')
    .replace(/(?<=\d)(?:[x×*]| [x×*] )(?=\d)/g, ' times ')
    .replace(/(?<=\d) ?\+ ?(?=\d)/g, ' plus ')
    .replace(/(?<=\d) ?[%٪]/g, ' percent ')
    .replace(/ -(?=\d)/g, ' minus ')
    .replace(/(?:[تث]لا?[تث]ه? ?|3 )ت?ا?ربا?ع (?:ال)?ساعه/g, '45 دقيقه')
    // In speech, "a third" and "three" are written alike.
    .replace(/[تث]ل[تث] ساعه/g, '20 دقيقه')
    .replace(/(ساعه|ساعتين) و ?[تث]ل[تث]/g, '$1 و 20 دقيقه')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(GLUED_UNIT, ' ');
  const words = plain.match(/\d+\.\d+|[a-z\d]+|[\u0621-\u064A\u0671-\u06D3]+|[,.;!?،؛؟\n]/g) ?? [];
  return words.map((word) => (/[\p{L}\d]/u.test(word) ? word : CLAUSE_END));
}

/** The words of each phrase in an entry of the vocabulary. */
export const phrasesIn = (entry: string) => entry.split(/[,\n]/).map(splitWords);
