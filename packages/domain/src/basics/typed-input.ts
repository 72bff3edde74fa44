import type { Localised } from './language.ts';

/** Direction marks, joiners and the like, which come along with pasted text. */
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

/** Those of them that no word needs. Persian and emoji need their joiners. */
const INVISIBLE_IN_WORDS = /[\p{Bidi_Control}\u00AD\u200B\u2060-\u2064\uFEFF]/gu;

/** Gives Arabic-Indic and Persian digits and the Arabic decimal mark as ASCII, and drops what is invisible. */
export function normaliseDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE, '')
      // Both ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066B/g, '.')
  );
}

const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** For plates, zone codes and card numbers: ` 318-a ` and `٣١٨A` are both `318A`. */
export function normaliseCode(text: string): string {
  return normaliseDigits(text).replace(SEPARATORS, '').toUpperCase();
}

/** Picks a receipt's or a case's number out of the words pasted with it. Other text stays as it is. */
export function referenceIn(text: string): string {
  return /(?<![\w-])([A-Z]-\d{7,}|[A-Z]{1,2}(-[A-Z\d]{4}){2})(?![\w-])/i.exec(text)?.[0] ?? text;
}

/** One line of free text, without control characters, direction marks or padding. */
export function normaliseLine(text: string): string {
  return text
    .replace(INVISIBLE_IN_WORDS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const searchKey = (text: string) => foldArabic(normaliseCode(text)).replace(/['’.]/g, '');

/** The words of what is typed into any search box. Each must be found, in whatever order. */
export const searchWords = (typed: string) =>
  typed
    .split(/[\s,،:#()·]+/)
    .map(searchKey)
    .filter(Boolean);

export const holdsWords = (key: string, words: string[]) =>
  words.every((word) => key.includes(word));

/** Gives a test that every typed word is somewhere in some texts, in either language. */
export function searchFor(typed: string) {
  const words = searchWords(typed);
  return (...texts: Localised[]) =>
    holdsWords(searchKey(texts.map(({ en, ar }) => `${en}|${ar}`).join('|')), words);
}

/** Folds the Arabic spellings that people do not tell apart when they type. */
export function foldArabic(text: string): string {
  return text
    .replace(/[\u064B-\u0652\u0640]/g, '')
    .replace(/ک/g, 'ك')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي');
}

/** Counts code points, as PostgreSQL does, so that form and server agree about emoji. */
export function textLength(text: string): number {
  return Array.from(text).length;
}
