import type { Routes } from '../../platform/http/routes.ts';
import type { RegistryContext } from '../registry/index.ts';
import { addVehicle, listOffers } from './add-vehicle.ts';
import { removeVehicle, updateVehicle } from './change-vehicle.ts';
import type { VehicleParts } from './parts.ts';
import { listVehicles } from './read-vehicles.ts';

export const routes = (context: RegistryContext & VehicleParts): Partial<Routes> => ({
  'GET /v1/vehicles': ({ userId }) => listVehicles(context.db, { userId }),
  'GET /v1/vehicles/offers': ({ userId }) => listOffers(context, userId),
  'POST /v1/vehicles': ({ userId, body }) => addVehicle(context, userId, body),
  'PATCH /v1/vehicles/:id': ({ userId, params, body }) =>
    updateVehicle(context, userId, params.id, body),
  'DELETE /v1/vehicles/:id': ({ userId, params }) => removeVehicle(context, userId, params.id),
});
