import { LOCATION_CATEGORIES, WEEKDAYS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { importingPlaces } from '../imports.ts';
import { Day, edit, Localised, Nullable, Point, Text } from '../shapes.ts';
import { TimeOfDay } from './zones.ts';

export const LocationId = Text(40);
export const ByLocation = Type.Object({ id: LocationId });

const Category = Type.Enum(LOCATION_CATEGORIES);
const Periods = Type.Array(Type.Object({ from: TimeOfDay, to: TimeOfDay }));

export const Place = Type.Object({
  id: Type.String(),
  name: Localised,
  point: Point,
});
export type Place = Static<typeof Place>;

const Location = Type.Object({
  ...Place.properties,
  category: Category,
  /** As they were written. */
  hours: Nullable(Type.String()),
  /** Null when the hours are not given, or could not be understood. */
  schedule: Nullable(Type.Record(Type.Enum(WEEKDAYS), Periods)),
  closures: Type.Array(Day),
  /** How many vehicles a test centre takes at once. Zero anywhere else. */
  lanes: Type.Integer(),
  isSample: Type.Boolean(),
});
export type Location = Static<typeof Location>;

const endpoints = defineEndpoints({
  'GET /v1/locations': {
    audience: 'public',
    summary: 'List every location; answers 304 to a current If-None-Match',
    response: Type.Array(Location),
  },
  'POST /v1/staff/locations/import': {
    ...importingPlaces,
    summary: 'Import a file of locations, all or none, or see what it would change',
    query: Type.Object({ ...importingPlaces.query.properties, category: Type.Optional(Category) }),
  },
  'DELETE /v1/staff/locations/:id': {
    ...edit,
    summary: 'Remove a location; tests that are booked there are cancelled and refunded',
    params: ByLocation,
  },
});

export const locations = { endpoints };
