create extension if not exists pg_trgm;

create table cases (
  -- The same as the id of the record that the case is about.
  id uuid primary key,
  -- Breaks ties between cases of the same moment.
  position bigint generated always as identity,
  kind text not null,
  category text not null,
  user_id uuid not null references users,
  reference text not null unique,
  -- That of the latest step.
  status text not null,
  version integer not null default 0,
  assignee_id uuid references staff,
  search_text text not null,
  opened_at timestamptz not null,
  closed_at timestamptz
);
create index on cases (kind, opened_at, position);
create index on cases (kind, opened_at, position) where closed_at is null;
create index on cases (kind, closed_at, position) where closed_at is not null;
create index on cases (user_id, position);
create index on cases (assignee_id, kind) where closed_at is null;
create index on cases using gin (search_text gin_trgm_ops) with (fastupdate = off);

create table case_steps (
  id bigint generated always as identity,
  case_id uuid not null references cases on delete cascade,
  status text not null,
  at timestamptz not null,
  staff_id uuid references staff,
  note jsonb,
  primary key (case_id, id)
);
