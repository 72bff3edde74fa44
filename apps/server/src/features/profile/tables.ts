import type { AccountLevel, Locale, Localised, Persona } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      uae_pass_uuid: string | null;
      account_level: AccountLevel;
      encrypted_national_id: Buffer | null;
      national_id_fingerprint: string | null;
      search_name: Generated<string>;
      name: Localised;
      first_name: Localised;
      last_name_en: string;
      identity_email: string | null;
      dob: string | null;
      is_determination: Generated<boolean>;
      is_senior_citizen: Generated<boolean>;
      persona: Persona | null;
      locale: Locale;
      created_at: Date;
      records_due_at: Date | null;
      records_read_at: Date | null;
    };
  }
}
