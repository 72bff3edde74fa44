alter table vehicles
  add column is_motorcycle boolean not null default false,
  drop constraint vehicles_user_id_plate_emirate_plate_code_plate_number_key,
  add constraint one_row_for_a_plate unique (user_id, plate_emirate, plate_code, plate_number, is_motorcycle);

alter table machine_keys
  add column scope text not null default 'checks' check (scope in ('checks', 'tickets'));

create sequence plate_check_numbers start 1000001;
alter table plate_checks
  add column reference text not null unique default 'K-' || nextval('plate_check_numbers'),
  add column is_payment_under_way boolean not null default false;

create table parking_tickets (
  -- The key's name, which outlives the key itself.
  operator text not null,
  id text not null,
  plate jsonb not null,
  zone_id text not null references zones,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- When it last said something new.
  received_at timestamptz not null,
  primary key (operator, id),
  check (ends_at >= starts_at)
);
create index on parking_tickets (plate, ends_at);
create index on parking_tickets (ends_at);
