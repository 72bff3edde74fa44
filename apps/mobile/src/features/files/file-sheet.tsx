import { Image } from 'react-native';
import { NotLoaded, useUnreadableCopy } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Notice, Sheet, Skeleton } from '../../ui/index.ts';
import { pdfPlace, useFileUriQuery, type Source } from './local-copies.ts';
import { texts } from './texts.ts';

interface Props {
  source: Source;
  name: string;
}

export function FileSheet({ onClose, ...file }: Props & { onClose: () => void }) {
  return (
    <Sheet tall title={file.name} onClose={onClose}>
      <FileView {...file} />
    </Sheet>
  );
}

function FileView({ source, name }: Props) {
  const t = useTexts(texts);
  const { PdfView } = useDevice();
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = useFileUriQuery(source, { refetchOnFocus: false });
  const { isUnreadable, onError } = useUnreadableCopy(pdfPlace(source), refetch);

  if (!uri || isFetching || error)
    return <NotLoaded error={uri === null ? { code: 'fileMissing' } : error} onRetry={refetch} />;
  if (isUnreadable) return <Notice tone="bad" text={t.notShown} />;
  if (source.isPdf) return <PdfView uri={uri} placeholder={<Skeleton />} onError={onError} />;
  // A photo that is not uploaded yet is no copy.
  return (
    <Image
      onError={source.folder ? undefined : onError}
      aria-label={name}
      source={{ uri }}
      resizeMode="contain"
      style={{ flex: 1 }}
    />
  );
}
