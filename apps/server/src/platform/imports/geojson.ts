import { isInCity, type Coordinate } from '@city/domain';
import { Type } from 'typebox';
import { Value } from 'typebox/value';
import { FieldError } from './fields.ts';

const Collection = Type.Object({
  type: Type.Literal('FeatureCollection'),
  features: Type.Array(Type.Unknown()),
});

interface Feature {
  id?: unknown;
  properties?: object | null;
  geometry?: unknown;
}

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
    ? 'longitude and latitude are swapped'
    : 'coordinates must be WGS 84 degrees';
  throw new FieldError(`has the position [${longitude}, ${latitude}], outside Dubai: ${advice}`);
}
