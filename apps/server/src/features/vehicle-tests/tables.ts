import type { BookingStatus } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    test_bookings: {
      id: string;
      user_id: string;
      vehicle_id: string;
      centre_id: string;
      slot: Date;
      lane: number;
      status: BookingStatus | 'held';
      held_until: Date;
      qr_code: string;
      remind_at: Date | null;
      has_centre_moved: Generated<boolean>;
    };
  }
}
