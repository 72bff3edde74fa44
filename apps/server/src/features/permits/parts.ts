import type { Database } from '../../platform/database/connection.ts';

/** Throws a refusal while a feature needs the vehicle to keep its permit. */
export type PermitMoveCheck = (tx: Database, vehicleId: string, now: Date) => Promise<void>;

export interface PermitParts {
  permitMoveChecks: PermitMoveCheck[];
}
