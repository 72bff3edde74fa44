/** The view fills its parent, and scrolls by itself. */
export interface PdfViewProps {
  /** Of a file on this device. */
  uri: string;
  onError: () => void;
}
