import { isDeepStrictEqual } from 'node:util';
import type { Coordinate, Outline } from '@city/domain';
import { Type } from 'typebox';
import { Compile } from 'typebox/compile';
import { ReadError } from '../../../platform/imports/fields.ts';
import { readCoordinate } from '../../../platform/imports/geojson.ts';

const Rings = Type.Array(Type.Array(Type.Array(Type.Number(), { minItems: 2 })), { minItems: 1 });

const geometrySchema = Compile(
  Type.Union([
    Type.Object({ type: Type.Literal('Polygon'), coordinates: Rings }),
    Type.Object({
      type: Type.Literal('MultiPolygon'),
      coordinates: Type.Array(Rings, { minItems: 1 }),
    }),
  ]),
);

export function readOutline(geometry: unknown): Outline {
  if (!geometrySchema.Check(geometry)) {
    throw new ReadError({
      en: 'must be a Polygon or MultiPolygon of [longitude, latitude] numbers',
      ar: 'يجب أن يكون Polygon أو MultiPolygon بأرقام خط الطول ثم خط العرض',
    });
  }
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(readRing)) };
}

function readRing(positions: number[][]): Coordinate[] {
  const ring = positions.map(readCoordinate);
  if (ring.length < 4)
    throw new ReadError({
      en: 'has a ring of fewer than four positions',
      ar: 'فيه حدّ بأقل من أربع نقاط',
    });
  if (!isDeepStrictEqual(ring[0], ring.at(-1)))
    throw new ReadError({
      en: 'has a ring that does not end where it starts',
      ar: 'فيه حدّ لا ينتهي حيث يبدأ',
    });
  return ring;
}
