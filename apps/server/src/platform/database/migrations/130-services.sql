-- Spare room on each page lets a count go up without touching the index.
create table service_usage (
  user_id uuid not null references users,
  service text not null,
  count integer not null default 1,
  last_used_at timestamptz not null,
  primary key (user_id, service)
) with (fillfactor = 80);
