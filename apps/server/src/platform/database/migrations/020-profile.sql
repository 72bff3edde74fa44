create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null only for the user who takes over what deleted accounts leave.
  uae_pass_uuid text unique,
  account_level text not null check (account_level in ('verified', 'basic', 'visitor')),
  encrypted_national_id bytea,
  name jsonb not null,
  first_name jsonb not null,
  last_name_en text not null,
  -- As UAE PASS reports it. We have not confirmed it, so only the acquirer is given it.
  identity_email text,
  dob date,
  is_determination boolean not null default false,
  is_senior_citizen boolean not null default false,
  persona text check (persona in ('driver', 'rider', 'permit')),
  locale text not null check (locale in ('en', 'ar')),
  created_at timestamptz not null,
  -- When to ask the registry again for the licence and registrations.
  records_due_at timestamptz,
  check ((account_level = 'verified') = (encrypted_national_id is not null))
);
create index on users (records_due_at) where records_due_at is not null;
