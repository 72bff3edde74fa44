create table encryption_secret (
  is_only boolean primary key default true check (is_only),
  fingerprint text not null,
  -- While a rotation is under way: the new secret's, and the last id done for each kind of data.
  next_fingerprint text,
  progress jsonb not null default '{}'
);
