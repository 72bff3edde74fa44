import { filsToDecimal, normaliseDigits, readDirhams } from '@city/domain';

// Numbers are typed as text, since a number field drops the digits of an Arabic keyboard.
// What cannot be read gives NaN, which no range includes.

export const wholeNumberField = {
  write: String,
  read(this: void, typed: string): number {
    const text = normaliseDigits(typed).trim();
    return /^\d+$/.test(text) ? Number(text) : NaN;
  },
};

/** Typed in dirhams, and read as fils. */
export const moneyField = {
  write: filsToDecimal,
  read: (typed: string) => readDirhams(typed) ?? NaN,
};

/** Keeps the year to four digits. */
export const DAY_FIELD = { type: 'date', max: '2999-12-31' };
