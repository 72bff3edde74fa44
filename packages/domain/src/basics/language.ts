import { ar, en } from 'make-plural/cardinals';

export const LOCALES = ['en', 'ar'] as const;
export type Locale = (typeof LOCALES)[number];
export type Localised<T = string> = Record<Locale, T>;

export const localise = <T>(inLanguage: (locale: Locale) => T): Localised<T> => ({
  en: inLanguage('en'),
  ar: inLanguage('ar'),
});

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Localised = { en: 'English', ar: 'العربية' };

/** English sets the shape, so a missing or mistyped Arabic text fails the type check. */
export function defineTexts<T>(texts: { en: T; ar: NoInfer<T> }): Localised<T> {
  return texts;
}

const pluralBy =
  <Form extends string>(formOf: (count: number) => Form) =>
  (forms: Record<Form, string>) =>
  (count: number) =>
    forms[formOf(count)].replace('#', count.toLocaleString('en'));

/** `#` stands for the count. The rules come from a library because Hermes lacks Intl.PluralRules. */
export const englishPlural = pluralBy(en);
export const arabicPlural = pluralBy(ar);

/** Leaves only closed isolates, such as the two below make. Any other mark reaches past its own text. */
export const withoutStrayMarks = (text: string) =>
  text
    .replace(/[\u061C\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/([\u2066\u2068][^\u2066-\u2069]*\u2069)|[\u2066-\u2069]/g, '$1');

/** Keeps a plate, number or time in its own order inside an Arabic sentence. */
export const leftToRight = (text: string) => `\u2066${withoutStrayMarks(text)}\u2069`;

export const isArabic = (text: string) => /[\u0621-\u064A]/.test(text);

/** Lets each line that someone typed take its direction from its own letters. */
export const ownDirection = (text: string) =>
  withoutStrayMarks(text).replace(/.+/g, '\u2068$&\u2069');
