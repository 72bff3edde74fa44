import type { FeeKey, Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';

/** Counts those who hold what a fee or term was set for. It gives nothing for another service's. */
export type FeeEffect = (db: Database, key: FeeKey, now: Date) => Promise<Localised[]>;

export interface FeeParts {
  feeEffects: FeeEffect[];
}
