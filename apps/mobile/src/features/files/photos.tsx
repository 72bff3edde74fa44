import { toQueryResult } from '@city/client';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { api, NotLoaded, type Services } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Icon, IconButton, metrics, Row, Sheet, Touchable, useColors } from '../../ui/index.ts';
import { texts } from './texts.ts';

const TILE_SIZE = 104;
const DOWNLOADS = 'photos';

interface Source {
  id: string;
  /** Where it is kept on the device, if it has not been uploaded. */
  folder?: string;
}

export const photoPlace = ({ id, folder = DOWNLOADS }: Source) => ({ folder, name: `${id}.jpg` });

async function findPhoto(source: Source, { client, device }: Services, signal: AbortSignal) {
  const place = photoPlace(source);
  const kept = await device.files.open(place);
  if (kept || source.folder) return kept?.uri;
  const params = { id: source.id };
  await device.files.write(place, await client.download('GET /v1/files/:id', { params }, signal));
  return (await device.files.open(place))?.uri;
}

const { usePhotoUriQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    photoUri: build.query({
      queryFn: (source: Source, { extra, signal }) =>
        toQueryResult(findPhoto(source, extra as Services, signal)),
    }),
  }),
});

interface Props extends Pick<Source, 'folder'> {
  ids: string[];
  onRemove?: (id: string) => void;
}

/** Tiles that each open their photo large. */
export function Photos({ ids, ...rest }: Props) {
  const t = useTexts(texts);
  if (ids.length === 0) return null;
  return (
    <Row gap={8} wrap>
      {ids.map((id, index) => (
        <Photo key={id} id={id} name={t.photo(index + 1)} {...rest} />
      ))}
    </Row>
  );
}

function Photo({ id, folder, name, onRemove }: Source & Omit<Props, 'ids'> & { name: string }) {
  const t = useTexts(texts);
  const backgroundColor = useColors().primaryTint;
  const [isOpen, setIsOpen] = useState(false);
  const { data: uri, error, refetch } = usePhotoUriQuery({ id, folder });
  const source = typeof uri === 'string' && { uri };
  return (
    <View>
      <Touchable
        aria-label={name}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, { backgroundColor }]}
      >
        <Icon of={ImageIcon} color="primary" />
        {source && <Image aria-hidden source={source} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {onRemove && (
        <View style={styles.corner}>
          <IconButton floating icon={X} label={t.remove(name)} onPress={() => onRemove(id)} />
        </View>
      )}
      {isOpen && (
        <Sheet tall title={name} onClose={() => setIsOpen(false)}>
          {source ? (
            <Image aria-label={name} source={source} resizeMode="contain" style={{ flex: 1 }} />
          ) : (
            <NotLoaded error={uri === null ? { code: 'fileMissing' } : error} onRetry={refetch} />
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: metrics.controlRadius,
  },
  corner: { position: 'absolute', top: -4, end: -4 },
});
