import type { Localised, Outline, ZoneType } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    zones: {
      id: string;
      name: Localised;
      type: ZoneType;
      rate_fils_per_hour: number;
      max_minutes: number;
      capacity: number;
      polygon: Outline;
    };
    zones_revision: { revision: string };
  }
}
