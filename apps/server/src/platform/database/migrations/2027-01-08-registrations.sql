alter table users add column records_read_at timestamptz;
update users set records_read_at = read_at from registrations where user_id = users.id;

alter table registrations rename to listed_registrations;
alter index registrations_pkey rename to listed_registrations_pkey;
alter table listed_registrations drop constraint registrations_user_id_fkey;

-- The registry's last word on which vehicles are a user's own, added to the app or not.
create table registrations (
  user_id uuid not null references users,
  plate jsonb not null,
  position integer not null,
  make text not null,
  expiry date not null,
  reminded_of_expiry date,
  -- When the registry first, and last, listed it as this user's.
  owned_since timestamptz not null,
  owned_as_of timestamptz not null,
  primary key (user_id, plate)
);
create index on registrations (expiry) where reminded_of_expiry is distinct from expiry;

with added as (
  select *, jsonb_build_object('emirate', plate_emirate, 'code', plate_code, 'number', plate_number) as plate
  from vehicles where registration_expiry is not null
), listed as (
  select user_id, vehicle -> 'plate' as plate, vehicle, position, read_at
  from listed_registrations, jsonb_array_elements(vehicles) with ordinality as each (vehicle, position)
)
insert into registrations
select user_id, plate, coalesce(position, 0),
  case when vehicle is null or owned_as_of > read_at then make else vehicle ->> 'make' end,
  case when vehicle is null or owned_as_of > read_at then registration_expiry else (vehicle ->> 'registrationExpiry')::date end,
  reminded_of_expiry, coalesce(owned_since, read_at, added_at), coalesce(greatest(owned_as_of, read_at), added_at)
from added full join listed using (user_id, plate)
on conflict do nothing;

drop table listed_registrations;
alter table vehicles
  drop column make, drop column registration_expiry, drop column reminded_of_expiry,
  drop column owned_since, drop column owned_as_of;
