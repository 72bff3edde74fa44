import { areasOf } from '@city/client';
import type { Zone } from '@city/contract';
import { boundsAround, boundsOf, centreOf, spanOf, type Bounds, type Point } from '@city/domain';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { useColors, useIsDark } from '../../ui/index.ts';
import { occupancyColor, useComingOccupancy } from '../forecast/index.ts';
import { texts } from './texts.ts';

/** Both banks of the creek, where paid parking is densest. */
const OPENING_VIEW = boundsAround({ latitude: 25.25, longitude: 55.312 }, 0.04);
const STREET_VIEW_DEGREES = 0.008;

function viewOf(target: Zone | Point): Bounds {
  if (!('polygon' in target)) return boundsAround(target, STREET_VIEW_DEGREES);
  const bounds = boundsOf(target.polygon);
  return boundsAround(centreOf(bounds), Math.max(spanOf(bounds), STREET_VIEW_DEGREES));
}

/** The camera goes to each new zone or position, and stays where it is when a zone is closed. */
function useCamera(selected: Zone | undefined, position: Point | undefined): Bounds {
  const [last, setLast] = useState<{ camera: Bounds; zoneId?: string; position?: Point }>({
    camera: OPENING_VIEW,
  });
  if (last.zoneId !== selected?.id || last.position !== position) {
    const target = last.position === position ? selected : position;
    setLast({ camera: target ? viewOf(target) : last.camera, zoneId: selected?.id, position });
  }
  return last.camera;
}

interface Props {
  zones: Zone[];
  selected: Zone | undefined;
  position: Point | undefined;
  insets: { top: number; bottom: number };
  isHidden: boolean;
  onSelect: (zoneId?: string) => void;
}

/** It follows a tap a frame after the controls do, since it is far slower to draw. */
export function ZoneMap(props: Props) {
  const { land } = useColors().map;
  const shown = useDeferredValue<Props | null>(props, null);
  const camera = useCamera(shown?.selected, shown?.position);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        props.isHidden ? { display: 'none' } : { backgroundColor: land },
      ]}
    >
      {shown && !shown.isHidden && <Drawing {...shown} camera={camera} />}
    </View>
  );
}

function Drawing({
  zones,
  selected,
  position,
  insets,
  camera,
  onSelect,
}: Props & { camera: Bounds }) {
  const t = useTexts(texts);
  const { Map } = useDevice();
  const colors = useColors();
  const isDark = useIsDark();
  const occupancy = useComingOccupancy();

  const areas = areasOf(zones, (id) => colors[occupancyColor(occupancy.get(id))]);

  return (
    <Map
      label={t.map}
      camera={camera}
      insets={insets}
      colors={colors.map}
      isDark={isDark}
      areas={areas}
      selectedAreaId={selected?.id}
      userPosition={position}
      onPressArea={onSelect}
    />
  );
}
