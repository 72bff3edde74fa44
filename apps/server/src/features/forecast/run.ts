import type { Database } from '../../platform/database/connection.ts';

/** What one round of training or predicting works with. */
export interface Run {
  db: Database;
  now: Date;
  /** The share of parked cars that pay through this app, where a zone has none of its own. */
  cityShare: number;
}
