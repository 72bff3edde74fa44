import type { Database } from '../../platform/database/connection.ts';

/** How a feature says that it still needs a vehicle, which then cannot be removed. */
export type VehicleUsageCheck = (tx: Database, vehicleId: string, now: Date) => Promise<boolean>;

export interface VehicleParts {
  usesVehicle: VehicleUsageCheck[];
}
