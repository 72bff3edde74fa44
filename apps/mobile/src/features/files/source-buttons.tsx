import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { View } from 'react-native';
import { useDevice, type FileSource, type PickedFile } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Notice, Row } from '../../ui/index.ts';
import { texts } from './texts.ts';

const ICONS = { camera: Camera, gallery: Images, files: Folder };

interface Props {
  sources: FileSource[];
  /** How many more files the form takes. */
  room: number;
  onPick: (files: PickedFile[]) => unknown;
}

export function SourceButtons({ sources, room, onPick }: Props) {
  const t = useTexts(texts);
  const { pickers } = useDevice();
  const [trouble, setTrouble] = useState<keyof typeof t.troubles>();

  const pick = async (source: FileSource) => {
    const files = await pickers.pick(source, room).catch(() => 'unavailable' as const);
    if (typeof files === 'string') return setTrouble(files);
    setTrouble(files.length > room ? 'tooMany' : undefined);
    onPick(files.slice(0, room));
  };

  return (
    <>
      {trouble && <Notice tone="warning" text={t.troubles[trouble]} />}
      {room > 0 && (
        <Row gap={8} wrap>
          {sources.map((source) => (
            <View key={source} style={{ flexGrow: 1 }}>
              <Button
                kind="secondary"
                icon={ICONS[source]}
                label={t.sources[source]}
                onPress={() => pick(source)}
              />
            </View>
          ))}
        </Row>
      )}
    </>
  );
}
