create table machine_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  key_hash text not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create unique index on machine_keys (name) where revoked_at is null;

create table plate_checks (
  id uuid primary key default gen_random_uuid(),
  -- The machine key, or the person, that asked.
  checker_id uuid not null,
  plate jsonb not null,
  zone_id text not null,
  checked_at timestamptz not null,
  -- All that was current or had just ended, from which the answer follows.
  covers jsonb not null
);
create index on plate_checks (checked_at);
create index on plate_checks ((plate ->> 'number'));

-- A check starts from a plate, whoever added it.
create index on vehicles (plate_number, plate_code, plate_emirate);
create index on parking_sessions (vehicle_id, ends_at);
