import {
  isInEmirate,
  isNearCity,
  leftToRight,
  toPoint,
  type Coordinate,
  type Localised,
} from '@city/domain';
import { ReadError } from './fields.ts';

interface Geometry {
  type?: unknown;
  coordinates?: unknown;
  geometries?: unknown;
}

/** As deep as a MultiPolygon's numbers lie. */
const MAX_DEPTH = 4;

/** Converters that start from a table write coordinates as text. */
function asNumbers(value: unknown, depth = 0): unknown {
  if (Array.isArray(value) && depth < MAX_DEPTH)
    return value.map((one) => asNumbers(one, depth + 1));
  return typeof value === 'string' ? Number(value) : value;
}

/**
 * The coordinates of each point or polygon, whether it stands alone, in a multiple or in a
 * collection. A part of another kind is undefined.
 */
export function partsOf(geometry: unknown, kind: 'Point' | 'Polygon'): unknown[] {
  const { geometries = geometry } = geometry as Geometry;
  return [geometries].flat().flatMap((member) => {
    const { type, coordinates } = (member ?? {}) as Geometry;
    if (type === `Multi${kind}`) return asNumbers(coordinates);
    return [type === kind ? asNumbers(coordinates) : undefined];
  });
}

function refusePosition([longitude, latitude]: Coordinate, advice: Localised): never {
  const given = `[${longitude}, ${latitude}]`;
  throw new ReadError({
    en: `has the position ${given}, outside Dubai: ${advice.en}`,
    ar: `فيه الموضع ${leftToRight(given)} وهو خارج دبي: ${advice.ar}`,
  });
}

/** A third number, the height, is dropped. */
export function readCoordinate(position: number[]): Coordinate {
  const [longitude, latitude] = position as Coordinate;
  if (isNearCity({ longitude, latitude })) return [longitude, latitude];
  return refusePosition(
    [longitude, latitude],
    isNearCity({ longitude: latitude, latitude: longitude })
      ? { en: 'longitude and latitude are swapped', ar: 'خط الطول وخط العرض معكوسان' }
      : { en: 'coordinates must be WGS 84 degrees', ar: 'يجب أن تكون الإحداثيات بدرجات WGS 84' },
  );
}

export function checkInEmirate(position: Coordinate): void {
  if (!isInEmirate(toPoint(position)))
    refusePosition(position, {
      en: 'it is over the border, or at sea',
      ar: 'يقع خلف حدود الإمارة أو في البحر',
    });
}

/** To about ten centimetres, so that a spreadsheet's rounding errors are not changes. */
export const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));
