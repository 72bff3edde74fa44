import type { PlateIssuer, Plate } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    vehicles: {
      id: Generated<string>;
      user_id: string;
      plate_emirate: PlateIssuer;
      plate_code: string;
      plate_number: string;
      is_motorcycle: Generated<boolean>;
      nickname: string | null;
      is_default: boolean;
      made_default_at: Date | null;
      added_at: Date;
      removed_at: Date | null;
    };
    registrations: {
      user_id: string;
      plate: Plate;
      position: number;
      make: string;
      expiry: string;
      reminded_of_expiry: string | null;
      owned_since: Date;
      owned_as_of: Date;
    };
  }
}
