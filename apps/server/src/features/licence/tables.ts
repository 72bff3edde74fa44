import type { Licence } from '@city/contract';
import type { Localised } from '@city/domain';
import type { RenewalRow } from '../renewals/index.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    licences: {
      user_id: string;
      number: string;
      class: Localised;
      expiry: string;
      eye_test_valid_until: string | null;
      is_eye_test_waived: boolean;
      renewal: Licence['renewal'];
      read_at: Date;
      reminded_of_expiry: string | null;
    };
    licence_renewals: RenewalRow;
  }
}
