import { lazy, Suspense } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../pdf-view.ts';

const PdfPages = lazy(() => import('@city/client/pdf-pages'));

export function LazyPdfView({ uri, onError }: PdfViewProps) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: 8 }}>
      <Suspense>
        <PdfPages url={uri} onError={onError} style={{ width: '100%', borderRadius: 12 }} />
      </Suspense>
    </ScrollView>
  );
}
