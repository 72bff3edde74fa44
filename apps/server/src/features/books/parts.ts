import type { Statement } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';

export interface BookParts {
  /** What a service has cost in a period. No card paid for it, so it is on no invoice. */
  costs: {
    [Name in keyof Statement['costs']]: (
      db: Database,
      period: { from: Date; until: Date },
    ) => Promise<Statement['costs'][Name]>;
  };
}
