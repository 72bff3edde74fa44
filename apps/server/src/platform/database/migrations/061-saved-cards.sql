create table saved_cards (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The acquirer's token, with the details that must accompany it.
  encrypted_card bytea not null,
  fingerprint text not null,
  scheme text not null,
  last_digits text not null,
  expiry_month text not null,
  last_used_at timestamptz not null,
  unique (user_id, fingerprint)
);
