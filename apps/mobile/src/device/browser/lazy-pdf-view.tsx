import { ScrollView } from 'react-native';
import { onDemand } from '../on-demand.ts';
import type { PdfViewProps } from '../pdf-view.ts';

const { useCode: usePdfPages } = onDemand(() => import('@city/client/pdf-pages'));

export function LazyPdfView({ uri, ...states }: PdfViewProps) {
  const { code } = usePdfPages();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ gap: 8 }}>
      {code ? (
        <code.default url={uri} {...states} style={{ width: '100%', borderRadius: 12 }} />
      ) : (
        states.placeholder
      )}
    </ScrollView>
  );
}
