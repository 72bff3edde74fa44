import type { Registry } from '../../integrations/registry/index.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Context } from '../../platform/feature.ts';

/** How a higher feature says that it still needs a vehicle. */
export type VehicleUsageCheck = (tx: Database, vehicleId: string, now: Date) => Promise<boolean>;

export interface VehiclesContext extends Context {
  registry: Registry;
  usageChecks: VehicleUsageCheck[];
}
