import type { Cover } from '@city/contract';
import type { Plate } from '@city/domain';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    machine_keys: {
      id: Generated<string>;
      name: string;
      key_hash: string;
      created_at: Date;
      revoked_at: Date | null;
    };
    plate_checks: {
      id: Generated<string>;
      checker_id: string;
      plate: Plate;
      zone_id: string;
      checked_at: Date;
      covers: JSONColumnType<Cover[]>;
    };
  }
}
