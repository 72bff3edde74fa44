-- A row is one user's plate for good. Removing hides it and adding it again brings it back, so
-- history keeps the plate, and a rule about a vehicle is a rule about that user and plate.
create table vehicles (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  plate_emirate text not null,
  plate_code text not null,
  plate_number text not null,
  nickname text,
  make text,
  registration_expiry date,
  reminded_of_expiry date,
  -- When the registry first, and last, listed it as this user's. Null while it does not.
  owned_since timestamptz,
  owned_as_of timestamptz,
  is_default boolean not null,
  added_at timestamptz not null,
  removed_at timestamptz,
  unique (user_id, plate_emirate, plate_code, plate_number),
  -- Lets other tables insist that a vehicle belongs to their row's user.
  unique (id, user_id),
  check (not (is_default and removed_at is not null))
);
create unique index vehicles_one_default on vehicles (user_id) where is_default;
create index on vehicles (registration_expiry)
  where reminded_of_expiry is distinct from registration_expiry;
