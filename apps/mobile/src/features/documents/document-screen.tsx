import type { DocumentKey } from '@city/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ListIcon from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { IconButton, Screen } from '../../ui/index.ts';
import { SavedEntry, useSavedEntry } from '../history/index.ts';
import { DocumentPage } from './document-page.tsx';
import { useDocumentQuery, useDocumentsQuery } from './queries.ts';
import { SharePdf, StoredPdf } from './stored-pdf.tsx';
import { texts } from './texts.ts';

/** From the list where it is there, since that is saved even if the document was never opened. */
function useDocument({ kind, id }: DocumentKey) {
  const list = useDocumentsQuery();
  const listed = list.data?.documents.find((one) => one.kind === kind && one.id === id);
  const single = useDocumentQuery(listed ? skipToken : { params: { kind, id } });
  return listed ? { ...list, currentData: listed } : single;
}

export function DocumentScreen() {
  const t = useTexts(texts);
  const locale = useLocale();
  const key = useLocalSearchParams<DocumentKey>();
  const query = useDocument(key);
  const entry = useSavedEntry(key.id);
  const fallback = key.kind === 'receipt' && entry && <SavedEntry entry={entry} />;

  const [wantsPdf, setWantsPdf] = useState(false);
  const document = query.currentData;
  const wording = wantsPdf ? undefined : document?.wording?.[locale];

  return (
    <Screen
      title={document?.title[locale] ?? t.document}
      fixed={document && !wording}
      actions={
        document?.wording && (
          <IconButton
            icon={wantsPdf ? ListIcon : FileText}
            label={wantsPdf ? t.showText : t.showPdf}
            onPress={() => setWantsPdf(!wantsPdf)}
          />
        )
      }
      footer={document && <SharePdf document={document} />}
    >
      <Loaded query={query} fallback={fallback}>
        {(loaded) =>
          wording ? (
            <DocumentPage document={loaded} wording={wording} />
          ) : (
            <StoredPdf key={loaded.revision} document={loaded} />
          )
        }
      </Loaded>
    </Screen>
  );
}
