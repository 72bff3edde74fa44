import type { Localised, Outline, PaidPeriod, WeeklySchedule, ZoneType } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    zones: {
      id: string;
      name: Localised;
      type: ZoneType;
      rate_fils_per_hour: number;
      max_minutes: number;
      capacity: number;
      schedule: WeeklySchedule | null;
      polygon: Outline;
      retired_at: Date | null;
    };
    tariff_exceptions: {
      id: string;
      name: Localised;
      first_day: string;
      last_day: string;
      periods: PaidPeriod[];
      zone_ids: string[] | null;
    };
    zones_revision: { revision: string };
  }
}
