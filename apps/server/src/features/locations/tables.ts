import type { Localised, LocationCategory, Point, WeeklySchedule } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    locations: {
      id: string;
      source_id: string | null;
      category: LocationCategory;
      name: Localised;
      point: Point;
      hours: string | null;
      schedule: WeeklySchedule | null;
      closures: string[];
      lanes: number;
      is_sample: boolean;
      removed_at: Date | null;
    };
    locations_revision: { revision: string };
  }
}
