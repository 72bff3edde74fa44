import type { RegisteredVehicle } from '@city/contract';
import type { JSONColumnType } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    registrations: {
      user_id: string;
      vehicles: JSONColumnType<RegisteredVehicle[]>;
      read_at: Date;
    };
  }
}
