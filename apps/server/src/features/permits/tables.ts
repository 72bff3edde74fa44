import type { PermitStatus, PermitType } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    permits: {
      id: Generated<string>;
      position: Generated<number>;
      user_id: string;
      type: PermitType;
      status: Generated<PermitStatus>;
      vehicle_id: string | null;
      zone_id: string | null;
      copied_from_id: string | null;
      renews_id: string | null;
      term_months: number | null;
      line_id: string | null;
      held_until: Date | null;
      valid_from: string | null;
      valid_to: string | null;
      cancelled_at: Date | null;
      due_on: string | null;
      vehicle_since: Date | null;
      awaits_renewal: Generated<boolean>;
      extended_to: string | null;
      was_confirmed: Generated<boolean>;
      amendments: Generated<number>;
    };
    permit_spare_vehicles: { permit_id: string; vehicle_id: string; user_id: string };
    permit_former_vehicles: {
      id: Generated<number>;
      permit_id: string;
      vehicle_id: string;
      user_id: string;
      since: Date | null;
      until: Date;
    };
  }
}
