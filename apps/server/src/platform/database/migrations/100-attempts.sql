create table attempts (
  key text primary key,
  count integer not null check (count >= 0),
  resets_at timestamptz not null
);
create index on attempts (resets_at);
