import type { DocumentKind, Localised } from '@city/domain';
import type { Glyph } from '../../ui/index.ts';

export interface DocumentParts {
  documents: Record<DocumentKind, { icon: Glyph; heading: Localised; noneHint: Localised }>;
}
