import type { Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';

/** Selects points that a service has recorded, and that cannot be spent yet. */
export type PendingPoints = (db: Database, owner: OwnerAsOf) => Expression<{ points: number }>;

export interface RewardParts {
  pendingPoints: PendingPoints[];
}
