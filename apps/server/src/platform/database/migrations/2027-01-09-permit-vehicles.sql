alter table permits
  -- Null while the vehicle is the one that it was granted for.
  add vehicle_since timestamptz,
  -- Its renewal is undecided, so it goes on past valid_to.
  add awaits_renewal boolean not null default false,
  -- The day on which such a wait ended, if that was after valid_to.
  add extended_to date,
  add was_confirmed boolean not null default false,
  -- Counts the changes that the back office hears of and that are no step of the case.
  add amendments integer not null default 0;
create index on permits (valid_to) where awaits_renewal;

-- A permit covers only its vehicle_id. These are the others that its holder switches between.
create table permit_spare_vehicles (
  permit_id uuid not null references permits,
  vehicle_id uuid not null,
  user_id uuid not null,
  primary key (permit_id, vehicle_id),
  foreign key (vehicle_id, user_id) references vehicles (id, user_id)
);
create index on permit_spare_vehicles (vehicle_id);

create table permit_former_vehicles (
  id bigint generated always as identity primary key,
  permit_id uuid not null references permits,
  vehicle_id uuid not null,
  user_id uuid not null,
  since timestamptz,
  until timestamptz not null,
  foreign key (vehicle_id, user_id) references vehicles (id, user_id),
  exclude using gist (permit_id with =, tstzrange(since, until) with &&)
);
create index on permit_former_vehicles (vehicle_id, until);

-- These fees no longer have initial values, and a city that is already running keeps them.
insert into fees (key, value)
select * from (values ('residentPermitFeeFils', 30000), ('commercialPermitFeeFils', 240000)) former
where exists (select from zones) or exists (select from users)
on conflict do nothing;

-- Renewals that are waiting already, some of them for a permit that has expired meanwhile.
update cases set category = category || 'Renewal'
where id in (select id from permits where renews_id is not null);

with waiting as (
  update permits set awaits_renewal = true, status = 'active', amendments = 1
  where status in ('active', 'expired')
    and id in (select renews_id from permits where status in ('submitted', 'underReview'))
  returning id, user_id),
revived as (
  update cases set status = 'active' where status = 'expired' and id in (select id from waiting)
  returning id),
steps as (
  insert into case_steps (case_id, status, at) select id, 'active', now() from revived)
insert into outbox (kind, id, user_id, queued_at, next_try_at)
select 'permit-reports', id, user_id, now(), '-infinity' from waiting
on conflict do nothing;
