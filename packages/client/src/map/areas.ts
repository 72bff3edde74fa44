import type { Zone } from '@city/contract';
import { boundsOf, spanOf } from '@city/domain';
import type { MapArea } from './map.ts';

/** Largest first, so that a car park inside a district can still be chosen. */
export const areasOf = (
  zones: Pick<Zone, 'id' | 'polygon'>[],
  colorOf: (zoneId: string) => string,
): MapArea[] =>
  zones
    .map(({ id, polygon }) => ({
      id,
      outline: polygon,
      bounds: boundsOf(polygon),
      color: colorOf(id),
    }))
    .sort((a, b) => spanOf(b.bounds) - spanOf(a.bounds));
