import type { Licence } from '@city/contract';
import type { Localised, RenewalStatus } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    licences: {
      user_id: string;
      number: string;
      class: Localised;
      expiry: string;
      eye_test_valid_until: string | null;
      renewal: Licence['renewal'];
      read_at: Date;
      reminded_of_expiry: string | null;
    };
    licence_renewals: {
      id: string;
      user_id: string;
      status: RenewalStatus;
      new_expiry: string | null;
    };
  }
}
