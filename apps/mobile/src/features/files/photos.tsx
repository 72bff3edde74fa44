import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/index.ts';
import { Icon, IconButton, metrics, Row, Touchable, useColors } from '../../ui/index.ts';
import { FileSheet } from './file-sheet.tsx';
import { useFileUriQuery, type Source } from './local-copies.ts';
import { texts } from './texts.ts';

/** On a narrow phone the tiles shrink, to stay in one row. */
const TILE_SIZE = 112;

interface Props extends Pick<Source, 'folder'> {
  ids: string[];
  onRemove?: (id: string) => void;
}

/** Tiles that each open their photo large. */
export function Photos({ ids, ...rest }: Props) {
  const t = useTexts(texts);
  if (ids.length === 0) return null;
  return (
    <Row gap={8}>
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
  const { data: uri } = useFileUriQuery({ id, folder });
  const source = typeof uri === 'string' && { uri };
  return (
    <View style={styles.frame}>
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
      {isOpen && <FileSheet source={{ id, folder }} name={name} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: TILE_SIZE, flexShrink: 1 },
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: metrics.controlRadius,
  },
  corner: { position: 'absolute', top: -4, end: -4 },
});
