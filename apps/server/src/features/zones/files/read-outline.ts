import { isDeepStrictEqual } from 'node:util';
import type { Coordinate, Outline } from '@city/domain';
import { mean } from 'd3-array';
import { Type } from 'typebox';
import { Compile } from 'typebox/compile';
import { ReadError } from '../../../platform/imports/fields.ts';
import {
  checkInEmirate,
  partsOf,
  readCoordinate,
  roundDegrees,
} from '../../../platform/imports/geometry.ts';

const Rings = Type.Array(Type.Array(Type.Array(Type.Number(), { minItems: 2 })), { minItems: 1 });

const Polygons = Compile(Type.Array(Rings, { minItems: 1 }));

export function readOutline(geometry: unknown): Outline {
  const polygons = partsOf(geometry, 'Polygon');
  if (!Polygons.Check(polygons)) {
    throw new ReadError({
      en: 'must be a Polygon or MultiPolygon of [longitude, latitude] numbers',
      ar: 'يجب أن يكون Polygon أو MultiPolygon بأرقام خط الطول ثم خط العرض',
    });
  }
  return { type: 'MultiPolygon', coordinates: polygons.map(readPolygon) };
}

/** A district on the coast takes in some sea, so only its middle has to lie in the emirate. */
function readPolygon(positions: number[][][]): Coordinate[][] {
  const rings = positions.map(readRing);
  const middle = (axis: 0 | 1) => roundDegrees(mean(rings.flat(), (corner) => corner[axis]) ?? 0);
  checkInEmirate([middle(0), middle(1)]);
  return rings;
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
