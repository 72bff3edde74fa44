import type { Localised } from '../basics/language.ts';
import { DECLARED } from '../services/index.ts';

export const DOCUMENT_KINDS = [...DECLARED.documentKinds, 'receipt' as const];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const STANDING_TONES = ['good', 'warning', 'bad'] as const;

/** Whether a document holds, or a payment was made. */
export interface Standing {
  name: Localised;
  tone: (typeof STANDING_TONES)[number];
}

export type Fact = [label: string, value: string];
