import type { MapProps } from '@city/client';
import { boundsAround, type Point } from '@city/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/index.ts';
import { MapCard } from '../../ui/index.ts';
import { PlaceInWords } from './landmarks.tsx';
import { texts } from './texts.ts';

export const streetView = (point: Point) => boundsAround(point, 0.004);

type Props = Pick<MapProps, 'camera' | 'onPressPoint'> & { point: Point | undefined };

export function PinMap({ point, ...map }: Props) {
  const pins = point ? [{ id: 'report', point, label: '' }] : [];
  return <MapCard {...map} label={useTexts(texts).map} pins={pins} selectedPinId="report" />;
}

/** It takes no touches, so that a finger on it scrolls the screen. */
export function PlacePreview({ point: { latitude, longitude } }: { point: Point }) {
  const view = useMemo(() => {
    const point = { latitude, longitude };
    return { point, camera: streetView(point) };
  }, [latitude, longitude]);
  return (
    <>
      <View style={{ height: 160, pointerEvents: 'none' }}>
        <PinMap {...view} />
      </View>
      <PlaceInWords point={view.point} />
    </>
  );
}
