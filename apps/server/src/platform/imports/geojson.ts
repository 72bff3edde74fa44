import { isInCity, leftToRight, type Coordinate } from '@city/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import { ReadError } from './fields.ts';

const Collection = Type.Object({
  type: Type.Literal('FeatureCollection'),
  features: Type.Array(Type.Unknown()),
});

interface Feature {
  id?: unknown;
  properties?: object | null;
  geometry?: unknown;
}

export const FEATURE = { en: 'Feature', ar: 'العنصر' };

const flatten = ({ id, properties, geometry }: Feature) => ({ id, ...properties, geometry });

/** Each feature's id, properties and geometry as one set of fields. Undefined for any other JSON. */
export const featuresOf = (json: unknown) =>
  Value.Check(Collection, json)
    ? json.features.map((feature) => flatten(feature ?? {}))
    : undefined;

/** A third number, the height, is dropped. */
export function readCoordinate(position: number[]): Coordinate {
  const [longitude, latitude] = position as Coordinate;
  if (isInCity({ longitude, latitude })) return [longitude, latitude];

  const isSwapped = isInCity({ longitude: latitude, latitude: longitude });
  const advice = isSwapped
    ? { en: 'longitude and latitude are swapped', ar: 'خط الطول وخط العرض معكوسان' }
    : { en: 'coordinates must be WGS 84 degrees', ar: 'يجب أن تكون الإحداثيات بدرجات WGS 84' };
  const given = `[${longitude}, ${latitude}]`;
  throw new ReadError({
    en: `has the position ${given}, outside Dubai: ${advice.en}`,
    ar: `فيه الموضع ${leftToRight(given)} وهو خارج دبي: ${advice.ar}`,
  });
}
