import { formats } from '../basics/formats.ts';
import type { Locale, Localised } from '../basics/language.ts';
import { plateName, type Plate } from '../basics/plates.ts';
import { DECLARED } from '../services/index.ts';

export const DOCUMENT_KINDS = [...DECLARED.documentKinds, ...(['receipt', 'creditNote'] as const)];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const STANDING_TONES = ['good', 'warning', 'bad'] as const;

/** Whether a document holds, or a payment was made. */
export interface Standing {
  name: Localised;
  tone: (typeof STANDING_TONES)[number];
}

/** A screen draws the plate or the zone's sign in place of the words. */
export type Fact = [
  label: string,
  value: string,
  sign?: { plate: Plate } | { zoneId: string } | { startsGroup: true },
];

export const plateFact = (label: string, plate: Plate, locale: Locale): Fact => [
  label,
  plateName(plate, locale),
  { plate },
];

export const zoneFact = (label: string, zoneId: string, locale: Locale): Fact => [
  label,
  formats[locale].code(zoneId),
  { zoneId },
];
