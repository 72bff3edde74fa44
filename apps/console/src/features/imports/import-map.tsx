import { areasOf, palettes, useLocale, useTexts } from '@city/client';
import type { ImportReview } from '@city/contract';
import { boundsOfPoints, toPoint } from '@city/domain';
import { useMemo } from 'react';
import { CityMap } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Where the new and changed places will lie. Records of other kinds have no map. */
export function ImportMap({ added, changed }: Pick<ImportReview, 'added' | 'changed'>) {
  const t = useTexts(texts);
  const locale = useLocale();
  const drawing = useMemo(() => {
    const places = [...changed, ...added];
    const zones = places.flatMap(({ id, polygon }) => (polygon ? { id, polygon } : []));
    const pins = places.flatMap(({ id, name, point }) =>
      point ? { id, point, label: name[locale] } : [],
    );
    const points = [
      ...pins.map(({ point }) => point),
      ...zones.flatMap(({ polygon }) => polygon.coordinates.flat(2).map(toPoint)),
    ];
    const areas = areasOf(zones, () => palettes.light.sign);
    return points.length > 0 && { pins, areas, camera: boundsOfPoints(points) };
  }, [added, changed, locale]);
  return drawing && <CityMap label={t.map} {...drawing} />;
}
