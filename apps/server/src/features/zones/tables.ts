import type {
  Localised,
  Outline,
  PaidPeriod,
  PriceStep,
  Weekday,
  WeeklySchedule,
  ZoneType,
} from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    zones: {
      id: string;
      name: Localised;
      other_names: Generated<string[]>;
      type: ZoneType;
      rate_fils_per_hour: number;
      max_minutes: number;
      capacity: number;
      schedule: WeeklySchedule | null;
      polygon: Outline;
      retired_at: Date | null;
      tariff_id: string | null;
    };
    tariff_versions: {
      id: Generated<number>;
      tariff_id: string;
      first_day: string;
      name: Localised;
      prices: PriceStep[];
      first_hour_fils: number;
      schedule: WeeklySchedule | null;
      max_minutes: number;
      cap_fils: number | null;
      is_withdrawn: Generated<boolean>;
    };
    tariff_exceptions: {
      id: string;
      name: Localised;
      first_day: string;
      last_day: string;
      days: Weekday[] | null;
      periods: PaidPeriod[] | null;
      events: Required<PaidPeriod>[];
      zone_ids: string[] | null;
      tariff_ids: string[] | null;
    };
    zones_revision: { revision: string };
    tariffs_revision: { revision: string };
  }
}
