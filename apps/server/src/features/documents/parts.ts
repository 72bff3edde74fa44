import type { DocumentSummary } from '@city/contract';
import type { DocumentKind, Fact, Locale, Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';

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

export interface Holder {
  userId: string;
  name: Localised;
  now: Date;
}

export interface DocumentParts {
  documents: Record<
    Exclude<DocumentKind, 'receipt' | 'creditNote'>,
    (db: Database, holder: Holder) => Promise<Paper[]>
  >;
}
