create extension if not exists btree_gist;

create table parking_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  vehicle_id uuid not null,
  zone_id text not null references zones,
  status text not null default 'active' check (status in ('active', 'ended', 'expired')),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  ended_at timestamptz,
  reminded_of_end timestamptz,
  fee_fils integer not null check (fee_fils >= 0),
  points_earned integer not null default 0 check (points_earned >= 0),
  foreign key (vehicle_id, user_id) references vehicles (id, user_id),
  check (ends_at >= starts_at),
  check ((status = 'ended') = (ended_at is not null)),
  -- By time range, so that a session which ran out blocks nothing before the job marks it.
  constraint one_session_at_a_time
    exclude using gist (vehicle_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status = 'active')
);
create index on parking_sessions (user_id, starts_at desc, id desc);
create index on parking_sessions (user_id) where status = 'active';
create index on parking_sessions (ends_at) where status = 'active';
create index on parking_sessions (ends_at, starts_at);

-- Lets the forecast see each session's end as it was known at the time.
create table parking_extensions (
  session_id uuid not null references parking_sessions on delete cascade,
  extended_at timestamptz not null,
  former_ends_at timestamptz not null
);
create index on parking_extensions (session_id);

-- A vehicle has at most one parking payment under way.
create table parking_holds (
  vehicle_id uuid primary key,
  user_id uuid not null,
  transaction_id uuid not null unique references transactions,
  held_until timestamptz not null,
  foreign key (vehicle_id, user_id) references vehicles (id, user_id)
);
