import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Id, Nullable, Plate, Text } from '../shapes.ts';

export const Vehicle = Type.Object({
  id: Id,
  plate: Plate,
  nickname: Nullable(Type.String()),
  isDefault: Type.Boolean(),
  /** This and the expiry are known only for a vehicle that the registry lists as the user's. */
  make: Nullable(Type.String()),
  registrationExpiry: Nullable(Day),
});
export type Vehicle = Static<typeof Vehicle>;

const RegisteredVehicle = Type.Object({
  plate: Plate,
  make: Type.String(),
  registrationExpiry: Day,
});
export type RegisteredVehicle = Static<typeof RegisteredVehicle>;

const Nickname = Type.Optional(Text(500));

const endpoints = defineEndpoints({
  'GET /v1/vehicles': {
    audience: 'user',
    summary: 'List the user’s vehicles, the default one first',
    response: Type.Array(Vehicle),
  },
  'GET /v1/vehicles/offers': {
    audience: 'user',
    summary: 'List vehicles registered to the user that they have not added',
    response: Type.Array(RegisteredVehicle),
  },
  'POST /v1/vehicles': {
    audience: 'user',
    summary: 'Add a vehicle by its plate',
    body: Exact({ plate: Plate, nickname: Nickname }),
    response: Vehicle,
  },
  'PATCH /v1/vehicles/:id': {
    audience: 'user',
    summary: 'Rename a vehicle or make it the default',
    params: ById,
    body: Exact({ nickname: Nickname, isDefault: Type.Optional(Type.Literal(true)) }),
    response: Vehicle,
  },
  'DELETE /v1/vehicles/:id': {
    audience: 'user',
    summary: 'Remove a vehicle that is not in use',
    params: ById,
  },
});

export const vehicles = {
  endpoints,
  home: {
    vehicles: Type.Array(Vehicle),
    /** Registered to the user and due for renewal, but not on their list. */
    unlistedDueVehicles: Type.Array(RegisteredVehicle),
  },
  refusals: {
    invalidPlate: refusal(422, 'That emirate issues no such plate'),
    nicknameTooLong: refusal<{ maxLength: number }>(422, 'The nickname is too long'),
    vehicleAlreadyAdded: refusal(409, 'The vehicle is already on the list'),
    tooManyVehicles: refusal<{ maxVehicles: number }>(409, 'The list of vehicles is full'),
    vehicleInUse: refusal(409, 'The vehicle is in use'),
  },
};
