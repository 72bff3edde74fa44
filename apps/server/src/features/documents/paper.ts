import type { DocumentSummary } from '@city/contract';
import type { Locale } from '@city/domain';

export type Fact = [label: string, value: string];

/** One language's half of the page. */
export interface Side {
  /** What a reader looks for first, set large. */
  headline: Fact;
  facts: Fact[];
  notes: string[];
}

/** A document, with all that its PDF says. */
export interface Paper {
  summary: DocumentSummary;
  side: (locale: Locale) => Side;
  qrCode?: string;
}
