import type { Plate } from '@city/domain';
import type { Generated, JSONColumnType } from 'kysely';
import type { Finding } from './cover.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    machine_keys: {
      id: Generated<string>;
      name: string;
      key_hash: string;
      scope: 'checks' | 'tickets';
      created_at: Date;
      revoked_at: Date | null;
    };
    plate_checks: {
      id: Generated<string>;
      checker_id: string;
      plate: Plate;
      zone_id: string;
      checked_at: Date;
      covers: JSONColumnType<Finding[]>;
      reference: Generated<string>;
      is_payment_under_way: Generated<boolean>;
    };
    parking_tickets: {
      operator: string;
      id: string;
      plate: Plate;
      zone_id: string;
      starts_at: Date;
      ends_at: Date;
      received_at: Date;
    };
  }
}
