import { ZONE_TYPES, type Coordinate } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Fils, Localised, Text } from '../shapes.ts';

export const TypedZoneCode = Text(40);

const Position = Type.Unsafe<Coordinate>(Type.Array(Type.Number(), { minItems: 2, maxItems: 2 }));

export const ZoneSummary = Type.Object({
  id: Type.String(),
  name: Localised,
  type: Type.Enum(ZONE_TYPES),
  rateFilsPerHour: Fils,
  maxMinutes: Type.Integer(),
});
export type ZoneSummary = Static<typeof ZoneSummary>;

const Zone = Type.Object({
  ...ZoneSummary.properties,
  capacity: Type.Integer(),
  polygon: Type.Object({
    type: Type.Literal('MultiPolygon'),
    coordinates: Type.Array(Type.Array(Type.Array(Position))),
  }),
});
export type Zone = Static<typeof Zone>;

export const zoneEndpoints = defineEndpoints({
  'GET /v1/zones': {
    audience: 'public',
    summary: 'List every zone with its outline; answers 304 to a current If-None-Match',
    response: Type.Array(Zone),
  },
  'GET /v1/zones/:id': {
    audience: 'public',
    summary: 'Read one zone by its code',
    params: Type.Object({ id: TypedZoneCode }),
    response: Zone,
  },
});
