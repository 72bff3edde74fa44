import { normaliseDigits } from './typed-input.ts';

export const CURRENCY = 'AED';
const FILS_PER_DIRHAM = 100;

/** Undefined when the amount is finer than one fils. */
export function dirhamsToFils(dirhams: number): number | undefined {
  const fils = Math.round(dirhams * FILS_PER_DIRHAM);
  return Math.abs(fils - dirhams * FILS_PER_DIRHAM) < 1e-4 ? fils : undefined;
}

export function filsToDecimal(fils: number): string {
  return (fils / FILS_PER_DIRHAM).toFixed(2);
}

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Dirhams as people type them, in fils. Undefined when that is not an amount. */
export function readDirhams(typed: string): number | undefined {
  const text = normaliseDigits(typed)
    .trim()
    .replace(/[,٬](?=\d{3}(\D|$))/g, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(text) ? dirhamsToFils(Number(text)) : undefined;
}
