create table zones (
  id text primary key,
  name jsonb not null,
  type text not null check (type in ('street', 'offStreet')),
  rate_fils_per_hour integer not null check (rate_fils_per_hour > 0),
  max_minutes integer not null check (max_minutes > 0),
  capacity integer not null check (capacity > 0),
  schedule jsonb,
  polygon jsonb not null,
  -- A retired zone keeps its row for the sessions and permits that name it.
  retired_at timestamptz
);

-- One row that changes with any zone. It is the list's ETag, and tells each API process when the
-- reply that it has prepared is out of date.
create table zones_revision (revision uuid not null);
insert into zones_revision values (gen_random_uuid());

create function revise() returns trigger language plpgsql as $$
begin
  execute format('update %I set revision = gen_random_uuid()', tg_argv[0]);
  return null;
end $$;

create trigger revise_zones after insert or update or delete on zones
  for each statement execute function revise('zones_revision');
