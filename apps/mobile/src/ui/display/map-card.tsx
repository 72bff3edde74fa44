import type { MapProps } from '@city/client';
import { useDevice } from '../../device/index.ts';
import { Card } from '../layout/card.tsx';
import { useColors, useIsDark } from '../theme.ts';

const INSETS = { top: 0, bottom: 0 };

/** A map that takes the room that is left. */
export function MapCard(props: Omit<MapProps, 'insets' | 'colors' | 'isDark'>) {
  const { Map } = useDevice();
  const { map, line } = useColors();
  return (
    <Card style={{ flex: 1, overflow: 'hidden', borderWidth: 1, borderColor: line }}>
      <Map {...props} insets={INSETS} colors={map} isDark={useIsDark()} />
    </Card>
  );
}
