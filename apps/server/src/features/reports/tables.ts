import type { Plate } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    reports: {
      id: string;
      latitude: number;
      longitude: number;
      description: string;
      made_at: Date;
      seen_at: Date | null;
      plate: Plate | null;
    };
  }
}
