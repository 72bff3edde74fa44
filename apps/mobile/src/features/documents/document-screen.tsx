import type { DocumentKey, DocumentSummary } from '@city/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { FailureNotice, Loaded, NotLoaded, useUnreadableCopy } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Button, Column, metrics, Notice, Screen, Skeleton } from '../../ui/index.ts';
import { SavedEntry, useSavedEntry } from '../history/index.ts';
import { useDocumentFileQuery, useDocumentQuery, useDocumentsQuery } from './queries.ts';
import { placeOf } from './stored-files.ts';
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

  return (
    <Screen title={query.currentData?.title[locale] ?? t.document} fixed>
      <Loaded query={query} fallback={fallback}>
        {(document) => (
          <StoredPdf key={document.revision} document={document} fallback={fallback} />
        )}
      </Loaded>
    </Screen>
  );
}

function StoredPdf({ document, fallback }: { document: DocumentSummary; fallback: ReactNode }) {
  const t = useTexts(texts);
  const { PdfView, files } = useDevice();
  const file = useDocumentFileQuery(document, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });
  const { isUnreadable, onError } = useUnreadableCopy(placeOf(document), file.refetch);
  const [shareError, setShareError] = useState<unknown>();

  const uri = file.currentData;
  if (file.error && fallback) return fallback;
  if (!uri || file.isFetching || file.error)
    return <NotLoaded error={file.error} onRetry={file.refetch} />;

  const share = () => {
    setShareError(undefined);
    return files.share(placeOf(document), 'application/pdf').catch(setShareError);
  };
  return (
    <Column grow style={{ paddingBottom: metrics.margin }}>
      <Column grow>
        {isUnreadable ? (
          <Notice tone="bad" text={t.notShown} />
        ) : (
          <PdfView uri={uri} placeholder={<Skeleton />} onError={onError} />
        )}
      </Column>
      <FailureNotice error={shareError} />
      <Button icon={Share} label={t.share} onPress={share} />
    </Column>
  );
}
