import type { JSONColumnType } from 'kysely';
import type { Model } from './model/model.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    zone_app_shares: { zone_id: string; share: number };
    occupancy_days: { day: string; zone_id: string; cars: Buffer };
    forecast_model: { version: number; trained_at: Date; model: JSONColumnType<Model> };
    occupancy_forecasts: {
      first_hour: Date;
      zone_id: string;
      made_at: Date;
      percents: (number | null)[];
      confidences: (number | null)[];
    };
    forecast_scores: {
      hour_start: Date;
      horizon_hours: number;
      count: number;
      error_sum: number;
      colours_right: number;
      confidence_sum: number;
    };
  }
}
