import type { ReactElement } from 'react';

/** The view fills its parent, and scrolls by itself. */
export interface PdfViewProps {
  /** Of a file on this device. */
  uri: string;
  /** Shown until the pages are. */
  placeholder: ReactElement;
  onError: () => void;
}
