export const PERSONAS = ['driver', 'rider', 'permit'] as const;
export type Persona = (typeof PERSONAS)[number];

/** Only a verified resident's or citizen's UAE PASS account carries an Emirates ID. */
export const ACCOUNT_LEVELS = ['verified', 'basic', 'visitor'] as const;
export type AccountLevel = (typeof ACCOUNT_LEVELS)[number];

export function formatEmiratesId(digits: string): string {
  return digits.replace(/^(\d{3})(\d{4})(\d{7})(\d)$/, '$1-$2-$3-$4');
}
