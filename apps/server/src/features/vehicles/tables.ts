import type { Emirate } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    vehicles: {
      id: Generated<string>;
      user_id: string;
      plate_emirate: Emirate;
      plate_code: string;
      plate_number: string;
      nickname: string | null;
      make: string | null;
      registration_expiry: string | null;
      reminded_of_expiry: string | null;
      owned_since: Date | null;
      owned_as_of: Date | null;
      is_default: boolean;
      made_default_at: Date | null;
      added_at: Date;
      removed_at: Date | null;
    };
  }
}
