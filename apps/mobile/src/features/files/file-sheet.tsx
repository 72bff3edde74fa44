import { useState } from 'react';
import { Image } from 'react-native';
import { NotLoaded } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Sheet } from '../../ui/deferred.ts';
import { Notice, Skeleton } from '../../ui/index.ts';
import { useFileUriQuery, type Source } from './local-copies.ts';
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
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { data: uri, error, refetch } = useFileUriQuery(source);

  if (!uri)
    return <NotLoaded error={uri === null ? { code: 'fileMissing' } : error} onRetry={refetch} />;
  if (isUnreadable) return <Notice tone="bad" text={t.notShown} />;
  if (source.isPdf)
    return <PdfView uri={uri} placeholder={<Skeleton />} onError={() => setIsUnreadable(true)} />;
  return <Image aria-label={name} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />;
}
