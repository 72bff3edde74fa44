import type { Cover } from '@city/contract';
import type { Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

interface CoverQuestion {
  /** Equals the id of each vehicle that bears the plate, whoever added or has since removed it. */
  anyVehicleId: Expression<string>;
  zoneId: Expression<string>;
  since: Expression<Date>;
  now: Expression<Date>;
}

/**
 * How a feature says what it covers: a query for all that has begun by `now` and had not ended
 * before `since`. It becomes part of the check's one statement.
 */
export type CoverSource = (db: Database, question: CoverQuestion) => Expression<Cover>;

export interface EnforcementParts {
  covers: CoverSource[];
}
