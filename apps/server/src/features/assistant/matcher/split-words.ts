import { foldArabic, normaliseDigits } from '@city/domain';

const UNITS = 'hours?|hrs?|minutes?|mins?|aed|dhs?|dirhams?';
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
    .replace(/1[/⁄]2/g, ' half ')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(GLUED_UNIT, ' ');
  const words = plain.match(/\d+\.\d+|[a-z\d]+|[\u0621-\u064A\u0671-\u06D3]+|[,.;!?،؛؟\n]/g) ?? [];
  return words.map((word) => (/[\p{L}\d]/u.test(word) ? word : CLAUSE_END));
}
