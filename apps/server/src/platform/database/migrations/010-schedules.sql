create table schedules (
  name text primary key,
  next_run_at timestamptz not null
);
