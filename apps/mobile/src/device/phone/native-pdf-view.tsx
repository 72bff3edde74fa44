import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdf-view.ts';

const FIT_WIDTH = 0;

export function NativePdfView({ uri, placeholder, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={() => placeholder}
      progressContainerStyle={{ alignItems: 'stretch', justifyContent: 'flex-start' }}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
