import type { DeletionObstacle } from '@city/domain';
import type { Expression, RawBuilder } from 'kysely';
import type { Database, Tables } from '../../platform/database/connection.ts';
import type { OwnerAsOf } from '../../platform/database/owners.ts';
import type { Settings } from '../../platform/settings.ts';

type Fragment = RawBuilder<unknown>;

export interface PersonalTable<Column = string> {
  /** Picks out one user's rows. */
  rows: (userId: string) => Fragment;
  /** Left out of the export: secrets, ciphertext, and who on the staff did what. */
  withheld?: Column[];
  /** The rows go with the account, unless this keeps them or gives the assignments that detach them. */
  onDeletion?: 'kept' | ((now: Date) => Fragment);
  /** Anyone's rows go once they are as old as the setting says. */
  retention?: { from: Column; days: keyof Settings & `${string}_RETENTION_DAYS` };
}

export interface PrivacyParts {
  /** Every table that holds something of a user's. */
  personalData: { [Name in keyof Tables]?: PersonalTable<keyof Tables[Name]> };
  /** An account cannot be deleted while one of these queries has a row. */
  blocksDeletion: Record<DeletionObstacle, (db: Database, owner: OwnerAsOf) => Expression<unknown>>;
  /** The ids of closed cases whose files are still needed. */
  keepsCaseFiles: ((db: Database) => Expression<{ id: string }>)[];
}
