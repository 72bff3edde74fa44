import { areasOf, palettes, useLocale, useTexts } from '@city/client';
import type { ImportReview } from '@city/contract';
import { boundsAround, boundsOfPoints, centreOf, spanOf, toPoint, type Point } from '@city/domain';
import { useMemo } from 'react';
import { CityMap } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Enough of the city around a lone place to tell where it is. */
const LEAST_SPAN_DEGREES = 0.1;

function cameraOver(points: Point[]) {
  const bounds = boundsOfPoints(points);
  return boundsAround(centreOf(bounds), Math.max(spanOf(bounds), LEAST_SPAN_DEGREES) / 2);
}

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
    return points.length > 0 && { pins, areas, camera: cameraOver(points) };
  }, [added, changed, locale]);
  return drawing && <CityMap label={t.map} {...drawing} />;
}
