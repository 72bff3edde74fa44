import type { Location } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import type { Effect } from '../../platform/imports/importer.ts';

export interface LocationChange {
  before: Location;
  /** Undefined when it is being removed. */
  after: Location | undefined;
}

/** A service that sells something at locations. */
export interface LocationUser {
  /** What the changes would do to what it has sold. */
  effectsOf: (db: Database, changes: LocationChange[], now: Date) => Promise<Effect[]>;
  /** Does that, in the transaction that saves them. */
  follow: (tx: Database, changes: LocationChange[], now: Date) => Promise<void>;
}

export interface LocationParts {
  locationUsers: LocationUser[];
}
