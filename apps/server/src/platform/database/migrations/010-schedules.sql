create table schedules (
  name text primary key,
  next_run_at timestamptz not null
);

create table workers (
  id text primary key,
  seen_at timestamptz not null
);
