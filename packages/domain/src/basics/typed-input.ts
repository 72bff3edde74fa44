import type { Localised } from './language.ts';

/** Turns Arabic-Indic and Persian digits, and the Arabic decimal mark, into their ASCII forms. */
export function normaliseDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066B/g, '.')
  );
}

/** Spaces, dashes, and the invisible direction marks that come along with pasted text. */
const SEPARATORS = /[\s\u061C\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212-]/g;

/** For plates, zone codes and card numbers: ` 318-a ` and `٣١٨A` are both `318A`. */
export function normaliseCode(text: string): string {
  return normaliseDigits(text).replace(SEPARATORS, '').toUpperCase();
}

/** One line of free text, without control characters or padding. */
export function normaliseLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export const searchKey = (text: string) => foldArabic(normaliseCode(text)).replace(/['’.]/g, '');

/** Gives a test that every typed word is somewhere in some texts, in either language. */
export function searchFor(typed: string) {
  const words = typed.split(/\s+/).map(searchKey).filter(Boolean);
  return (...texts: Localised[]) =>
    words.every((word) => texts.some(({ en, ar }) => searchKey(`${en}|${ar}`).includes(word)));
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
