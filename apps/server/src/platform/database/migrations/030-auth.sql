create table sign_in_attempts (
  state text primary key,
  code_challenge text not null,
  -- Unique, so that a stolen code cannot be attached to a second attempt with another challenge.
  code_hash text unique,
  is_spent boolean not null default false,
  return_url text not null,
  locale text not null,
  expires_at timestamptz not null
);
create index on sign_in_attempts (expires_at);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- As the app described it.
  device jsonb,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  ended_at timestamptz
);
create index on sign_ins (user_id);
create index on sign_ins (ended_at) where ended_at is not null;

create table refresh_tokens (
  token_hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  used_at timestamptz
);
create index on refresh_tokens (sign_in_id);
