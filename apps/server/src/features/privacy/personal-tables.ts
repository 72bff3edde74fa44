import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../../platform/database/connection.ts';
import { NOBODY } from './nobody.ts';

type Fragment = RawBuilder<unknown>;

interface PersonalTable<Column = string> {
  /** Picks out one user's rows. */
  rows: (userId: string) => Fragment;
  /** Left out of the export: secrets, ciphertext, and who on the staff did what. */
  withheld?: Column[];
  /** The rows go with the account, unless this keeps them or gives the assignments that detach them. */
  onDeletion?: 'kept' | ((now: Date) => Fragment);
}

const own = (userId: string) => sql`user_id = ${userId}`;

const through = (column: string, parent: keyof Tables) => (userId: string) =>
  sql`${sql.ref(column)} in (select id from ${sql.table(parent)} where ${own(userId)})`;

/** Anyone can add any plate, and cars are sold, so only the registry's word shows whose movements these are. */
const ofRegisteredPlates = (userId: string) => sql`exists (
  select from vehicles where ${own(userId)} and removed_at is null
    and plate_number = plate ->> 'number' and plate_code = plate ->> 'code'
    and plate_emirate = plate ->> 'emirate' and checked_at between owned_since and owned_as_of)`;

/** An exact time would lead back to the payment, whose payer the acquirer knows. */
const toTheMinute = (...columns: string[]) =>
  sql.join(columns.map((name) => sql`${sql.ref(name)} = date_trunc('minute', ${sql.ref(name)})`));

const tables: { [Name in keyof Tables]?: PersonalTable<keyof Tables[Name]> } = {
  chat_turns: { rows: own },
  service_usage: { rows: own },
  attempts: { rows: (userId) => sql`key like ${`%${userId}`}` },

  deliveries: { rows: through('notification_id', 'notifications'), withheld: ['address'] },
  push_tickets: { rows: through('notification_id', 'notifications'), withheld: ['token'] },
  notifications: { rows: own },
  notification_channels: { rows: own },
  email_confirmations: { rows: own, withheld: ['code_hash'] },

  push_tokens: { rows: through('sign_in_id', 'sign_ins'), withheld: ['token'] },
  refresh_tokens: { rows: through('sign_in_id', 'sign_ins'), withheld: ['token_hash'] },
  sign_ins: {
    rows: own,
    // Access tokens are refused by their ended sign-in, so that stays until it is purged.
    onDeletion: (now) => sql`user_id = ${NOBODY}, device = null, ended_at = ${now}`,
  },

  attachments: { rows: through('file_id', 'files') },
  files: {
    rows: own,
    // The sweep deletes each row with its bytes.
    onDeletion: (now) => sql`user_id = ${NOBODY}, name = '', is_stored = false, sweep_at = ${now}`,
  },

  reports: { rows: through('id', 'cases') },
  case_steps: { rows: through('case_id', 'cases'), withheld: ['staff_id'] },
  cases: { rows: own, withheld: ['assignee_id'] },
  permits: { rows: own },
  test_bookings: { rows: own },
  licence_renewals: { rows: own },
  licences: { rows: own },
  registrations: { rows: own },

  taps: { rows: own },
  loads: { rows: own },
  linked_accounts: { rows: own },
  reward_entries: { rows: own },
  closed_purchase_keys: { rows: own },
  saved_cards: { rows: own, withheld: ['encrypted_card', 'fingerprint'] },
  transactions: {
    rows: own,
    withheld: ['pay_url'],
    onDeletion: () => sql`user_id = ${NOBODY}, idempotency_key = id, delivered_id = null,
      "order" = null, item = null,
      saved_card_id = null, saves_card = false, pay_url = null, is_refund_acknowledged = true, is_failure_unseen = false`,
  },

  parking_holds: { rows: own },
  parking_corrections: { rows: through('session_id', 'parking_sessions') },
  // The forecast counts the cars that stood in each zone.
  parking_extensions: {
    rows: through('session_id', 'parking_sessions'),
    onDeletion: () => toTheMinute('extended_at', 'former_ends_at'),
  },
  parking_sessions: {
    rows: own,
    onDeletion:
      () => sql`user_id = ${NOBODY}, vehicle_id = ${NOBODY}, fee_fils = 0, points_earned = 0,
      status = case status when 'active' then 'expired' else status end, reminded_of_end = null,
      ${toTheMinute('starts_at', 'ends_at', 'ended_at')}`,
  },

  // A check is evidence for or against a fine. It is made of any plate, and names no account.
  plate_checks: { rows: ofRegisteredPlates, withheld: ['checker_id'], onDeletion: 'kept' },
  vehicles: { rows: own },
  users: { rows: (userId) => sql`id = ${userId}`, withheld: ['encrypted_national_id'] },
};

/** Every table that holds something of a user's, each before those that it refers to. */
export const PERSONAL_TABLES = Object.entries<PersonalTable>(tables);
