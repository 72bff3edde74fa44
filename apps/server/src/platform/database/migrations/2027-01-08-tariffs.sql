-- A version's terms never change, so that a session can name those that it began under. Saving
-- another for the same day withdraws it.
create table tariff_versions (
  id integer primary key generated always as identity,
  tariff_id text not null,
  first_day date not null,
  name jsonb not null,
  prices jsonb not null,
  first_hour_fils integer not null check (first_hour_fils > 0),
  schedule jsonb,
  max_minutes integer not null check (max_minutes > 0),
  cap_fils integer check (cap_fils > 0),
  is_withdrawn boolean not null default false
);
create unique index on tariff_versions (tariff_id, first_day) where not is_withdrawn;

-- While a zone follows a tariff, its own rate and hours price only the sessions begun under them.
alter table zones add tariff_id text;
alter table parking_sessions add tariff_version_id integer;
-- Every row is null, so the table need not be read.
alter table parking_sessions add foreign key (tariff_version_id) references tariff_versions not valid;

alter table tariff_exceptions
  alter periods drop not null,
  add days text[],
  add events jsonb not null default '[]',
  add tariff_ids text[];

create table tariffs_revision (revision uuid not null);
insert into tariffs_revision values (gen_random_uuid());

create trigger revise_zones after insert or update on tariff_versions
  for each statement execute function revise('zones_revision');
create trigger revise_tariffs after insert or update on tariff_versions
  for each statement execute function revise('tariffs_revision');
create trigger revise_tariffs after insert or update or delete on tariff_exceptions
  for each statement execute function revise('tariffs_revision');
