import type { DocumentSummary } from '@city/contract';
import Share from 'lucide-react-native/icons/share';
import { FailureNotice, NotLoaded, useUnreadableCopy } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Notice, Skeleton } from '../../ui/index.ts';
import { useShareDocumentMutation, useStoredFile } from './queries.ts';
import { placeOf } from './stored-files.ts';
import { texts } from './texts.ts';

export function StoredPdf({ document }: { document: DocumentSummary }) {
  const t = useTexts(texts);
  const { PdfView } = useDevice();
  const file = useStoredFile(document);
  const { isUnreadable, onError } = useUnreadableCopy(placeOf(document), file.refetch);
  const uri = file.currentData;

  if (!uri || file.isFetching || file.error)
    return <NotLoaded error={file.error} onRetry={file.refetch} />;
  if (isUnreadable) return <Notice tone="bad" text={t.notShown} />;
  return <PdfView uri={uri} placeholder={<Skeleton />} onError={onError} />;
}

export function SharePdf({ document }: { document: DocumentSummary }) {
  const t = useTexts(texts);
  // Fetched ahead, since a browser shares only straight after a tap.
  useStoredFile(document);
  const [share, { error, isLoading }] = useShareDocumentMutation();
  return (
    <>
      <FailureNotice error={error} />
      <Button icon={Share} label={t.share} isBusy={isLoading} onPress={() => share(document)} />
    </>
  );
}
