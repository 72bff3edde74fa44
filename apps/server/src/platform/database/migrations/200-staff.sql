-- Someone who leaves keeps their row, with no roles, because the audit log names them.
create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  -- The provider's id, fixed at the first sign-in, so that a reissued address inherits nothing.
  subject text unique,
  name text not null,
  roles text[] not null check (roles <@ '{officer,inspector,administrator}'),
  last_signed_in_at timestamptz
);

create table staff_sign_ins (
  token_hash text primary key,
  staff_id uuid not null references staff,
  expires_at timestamptz not null
);
