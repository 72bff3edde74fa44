import type { Feature } from '../../platform/feature.ts';
import { addVehicle, listOffers } from './add-vehicle.ts';
import { removeVehicle, updateVehicle } from './change-vehicle.ts';
import type { VehiclesContext } from './context.ts';
import { listVehicles } from './read-vehicles.ts';

export function vehiclesFeature(context: VehiclesContext): Feature {
  return {
    routes: {
      'GET /v1/vehicles': ({ userId }) => listVehicles(context.db, { userId }),
      'GET /v1/vehicles/offers': ({ userId }) => listOffers(context, userId),
      'POST /v1/vehicles': ({ userId, body }) => addVehicle(context, userId, body),
      'PATCH /v1/vehicles/:id': ({ userId, params, body }) =>
        updateVehicle(context, userId, params.id, body),
      'DELETE /v1/vehicles/:id': ({ userId, params }) => removeVehicle(context, userId, params.id),
    },
  };
}
