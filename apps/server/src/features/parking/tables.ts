import type { Meter, SessionStatus } from '@city/domain';
import type { ColumnType, Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    parking_sessions: {
      id: Generated<string>;
      user_id: string;
      vehicle_id: string;
      zone_id: string;
      tariff_version_id: number | null;
      status: Generated<SessionStatus>;
      starts_at: Date;
      ends_at: Date;
      ended_at: Date | null;
      reminded_of_end: Date | null;
      needs_permit_until: ColumnType<Date | null, string | null | undefined, string | null>;
      fee_fils: number;
      points_earned: Generated<number>;
      meter: Meter | null;
      held_line_id: string | null;
      meter_due_at: Date | null;
    };
    parking_corrections: {
      session_id: string;
      former_vehicle_id: string;
      former_zone_id: string;
      corrected_at: Date;
      was_refunding: boolean;
    };
    outage_covers: {
      id: Generated<string>;
      user_id: string;
      vehicle_id: string;
      zone_id: string;
      granted_at: Date;
      stay_began_at: Date;
      starts_at: Date;
      ends_at: Date;
      is_reminded: Generated<boolean>;
    };
    parking_extensions: { session_id: string; extended_at: Date; former_ends_at: Date };
    parking_holds: {
      vehicle_id: string;
      user_id: string;
      transaction_id: string;
      held_until: Date;
    };
  }
}
