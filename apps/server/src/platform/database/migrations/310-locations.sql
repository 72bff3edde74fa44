create table locations (
  id text primary key,
  category text not null check (category in
    ('serviceCentre', 'tollGate', 'kiosk', 'eyeTest', 'drivingSchool', 'testCentre')),
  name jsonb not null,
  point jsonb not null,
  hours text,
  schedule jsonb,
  closures jsonb not null,
  lanes integer not null,
  is_sample boolean not null,
  -- A removed location keeps its row for the bookings that name it.
  removed_at timestamptz,
  check ((category = 'testCentre') = (lanes > 0))
);

-- The list's ETag, as zones_revision is for zones.
create table locations_revision (revision uuid not null);
insert into locations_revision values (gen_random_uuid());

create trigger revise_locations after insert or update or delete on locations
  for each statement execute function revise('locations_revision');
