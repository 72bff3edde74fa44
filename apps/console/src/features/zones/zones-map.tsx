import { areasOf, palettes, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { boundsAround, boundsOf, centreOf, CITY_BOUNDS } from '@city/domain';
import { useMemo } from 'react';
import { CityMap } from '../../ui/index.ts';
import { texts } from './texts.ts';

const DISTRICT_DEGREES = 0.015;

function cameraFor(zones: Zone[], selected: Zone | undefined) {
  if (selected) return boundsAround(centreOf(boundsOf(selected.polygon)), DISTRICT_DEGREES);
  const coordinates = zones.flatMap(({ polygon }) => polygon.coordinates);
  return zones.length > 0 ? boundsOf({ type: 'MultiPolygon', coordinates }) : CITY_BOUNDS;
}

interface Props {
  zones: Zone[];
  selected: Zone | undefined;
  onPress: (id: string | undefined) => void;
}

export function ZonesMap({ zones, selected, onPress }: Props) {
  const t = useTexts(texts);
  const areas = useMemo(() => areasOf(zones, () => palettes.light.sign), [zones]);
  const camera = useMemo(() => cameraFor(zones, selected), [zones, selected]);
  return (
    <CityMap
      label={t.map}
      areas={areas}
      camera={camera}
      selectedAreaId={selected?.id}
      onPressArea={onPress}
    />
  );
}
